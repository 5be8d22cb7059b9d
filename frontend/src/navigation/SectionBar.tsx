import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import { useLab } from '@/hooks';
import { useLayout } from '@/theme';

import { PhoneRail } from './PhoneRail';
import { PhoneTabBar } from './PhoneTabBar';
import type { RouteName } from './routes';
import { hasPhoneTabBar, isFullWidthRoute, SECTION_ROUTE_NAMES } from './sections';
import { Sidebar } from './Sidebar';

/** In a narrower window, the sidebar leaves too little width beside a detail pane. */
const MIN_SIDEBAR_WINDOW_WIDTH = 1_170;

/** Chooses between the phone's tabs, the sidebar and the icon rail. */
export function SectionBar({ state, navigation }: BottomTabBarProps) {
  const { isPhone, isLandscapePhone } = useLayout();
  const { width } = useWindowDimensions();
  const lab = useLab();
  const selectedRouteName = SECTION_ROUTE_NAMES[state.index];
  const selectedTab = state.routes[state.index];
  const screenName =
    (selectedTab && getFocusedRouteNameFromRoute(selectedTab)) ?? selectedRouteName ?? '';

  function selectSection(routeName: RouteName) {
    const tab = state.routes[SECTION_ROUTE_NAMES.indexOf(routeName)];
    if (!tab) return;
    // The stack of the selected tab returns to its first screen on this event.
    navigation.emit({ type: 'tabPress', target: tab.key, canPreventDefault: true });
    if (routeName !== selectedRouteName) navigation.navigate(tab.name);
  }

  const barProps = { selectedRouteName, onSelect: selectSection };
  if (isPhone && !hasPhoneTabBar(screenName)) return null;
  if (isLandscapePhone) return <PhoneRail {...barProps} />;
  if (isPhone) return <PhoneTabBar {...barProps} />;
  const isRail =
    width < MIN_SIDEBAR_WINDOW_WIDTH || isFullWidthRoute(screenName, lab.mode === 'solo');
  return <Sidebar {...barProps} isRail={isRail} />;
}
