import { TabBar } from '@/components/ui';

import { getSectionIcon, PHONE_SECTIONS } from './sections';
import type { SectionBarProps } from './SectionTabs';

export function PhoneTabBar({ selectedRouteName, onSelect }: SectionBarProps) {
  const tabs = PHONE_SECTIONS.map((section) => {
    const isSelected = section.routeName === selectedRouteName;
    return {
      label: section.label,
      icon: getSectionIcon(section, isSelected),
      isSelected,
      onPress: () => onSelect(section.routeName),
    };
  });
  return <TabBar tabs={tabs} />;
}
