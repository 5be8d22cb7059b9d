import type { IconName } from '@/components/ui';

import type { RouteName } from './routes';

type FilledIconName<Name = IconName> = Name extends `${infer Filled}-outline` ? Filled : never;

/** A navigation entry. Each has its own stack, which starts at `routeName`. */
export interface Section {
  routeName: RouteName;
  label: string;
  icon: FilledIconName;
}

export const SIDEBAR_SECTIONS: readonly Section[] = [
  { routeName: 'Facility', label: 'Facility', icon: 'grid' },
  { routeName: 'NeedsAttention', label: 'Needs attention', icon: 'notifications' },
  { routeName: 'DailyRound', label: 'Daily round', icon: 'checkmark-done-circle' },
  { routeName: 'Stocks', label: 'Stocks', icon: 'fish' },
  { routeName: 'Crosses', label: 'Crosses', icon: 'male-female' },
  { routeName: 'Strains', label: 'Strains', icon: 'git-branch' },
  { routeName: 'WaterQuality', label: 'Water quality', icon: 'water' },
  { routeName: 'HealthLog', label: 'Health log', icon: 'medkit' },
  { routeName: 'AnimalCare', label: 'Animal care', icon: 'shield-checkmark' },
  { routeName: 'Reports', label: 'Reports', icon: 'document-text' },
  { routeName: 'Transfers', label: 'Transfers', icon: 'swap-horizontal' },
  { routeName: 'Experiments', label: 'Experiments', icon: 'flask' },
  { routeName: 'Protocols', label: 'Protocols & SOPs', icon: 'book' },
  { routeName: 'BioTools', label: 'Biological tools', icon: 'beaker' },
  { routeName: 'Settings', label: 'Settings', icon: 'settings' },
];

export const PHONE_SECTIONS: readonly Section[] = [
  { routeName: 'Facility', label: 'Facility', icon: 'grid' },
  { routeName: 'Stocks', label: 'Stocks', icon: 'fish' },
  { routeName: 'Scan', label: 'Scan', icon: 'scan' },
  { routeName: 'WaterQuality', label: 'Water', icon: 'water' },
  { routeName: 'More', label: 'More', icon: 'ellipsis-horizontal' },
];

export const SECTION_ROUTE_NAMES = [
  ...new Set([...SIDEBAR_SECTIONS, ...PHONE_SECTIONS].map((section) => section.routeName)),
];

const FULL_WIDTH_ROUTE_NAMES: readonly RouteName[] = [
  'DailyRound',
  'Rack',
  'StockDetail',
  'PlaceTanks',
];

/** Details and forms hide the tabs, which leaves the bottom of the screen to their own buttons. */
export function hasPhoneTabBar(routeName: string): boolean {
  return routeName === 'Rack' || SECTION_ROUTE_NAMES.some((name) => name === routeName);
}

/** Whether the sidebar narrows to an icon rail. In solo mode, Facility is the rack. */
export function isFullWidthRoute(routeName: string, isSoloMode: boolean): boolean {
  return (
    (isSoloMode && routeName === 'Facility') ||
    FULL_WIDTH_ROUTE_NAMES.some((name) => name === routeName)
  );
}

export function getSectionIcon(section: Section, isSelected: boolean): IconName {
  return isSelected ? section.icon : `${section.icon}-outline`;
}
