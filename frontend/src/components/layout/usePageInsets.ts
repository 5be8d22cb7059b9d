import { useRoute } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hasPhoneTabBar } from '@/navigation/sections';
import { spacing, useLayout } from '@/theme';

/** Returns the safe-area insets that the navigation bar does not already cover. */
export function usePageInsets() {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { isPhone, isLandscapePhone, pagePadding } = useLayout();
  const route = useRoute();
  const hasPhoneTabs = isPhone && hasPhoneTabBar(route.name);
  const hasLeftBar = !isPhone || (hasPhoneTabs && isLandscapePhone);
  const hasBottomBar = hasPhoneTabs && !isLandscapePhone;
  return {
    top,
    bottom: hasBottomBar ? 0 : bottom,
    verticalPadding: isLandscapePhone ? spacing.sm : spacing.lg,
    horizontalPadding: {
      paddingLeft: pagePadding + (hasLeftBar ? 0 : left),
      paddingRight: pagePadding + right,
    },
  };
}
