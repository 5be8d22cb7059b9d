import { useRoute } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hasPhoneTabBar } from '@/navigation/sections';
import { useLayout } from '@/theme';

/** Returns the safe-area insets that the navigation bar does not already cover. */
export function usePageInsets() {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { isPhone, pagePadding } = useLayout();
  const route = useRoute();
  return {
    top,
    bottom: isPhone && hasPhoneTabBar(route.name) ? 0 : bottom,
    horizontalPadding: {
      paddingLeft: pagePadding + (isPhone ? left : 0),
      paddingRight: pagePadding + right,
    },
  };
}
