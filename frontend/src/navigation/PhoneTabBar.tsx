import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Row, Touchable, Typography } from '@/components/ui';
import { colors } from '@/theme';

import { getSectionIcon, PHONE_SECTIONS } from './sections';
import type { SectionBarProps } from './Sidebar';

export function PhoneTabBar({ selectedRouteName, onSelect }: SectionBarProps) {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <Row
      role="tablist"
      gap="none"
      style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      {PHONE_SECTIONS.map((section) => {
        const isSelected = section.routeName === selectedRouteName;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={section.routeName}
            role="tab"
            aria-label={section.label}
            aria-selected={isSelected}
            onPress={() => onSelect(section.routeName)}
            style={styles.tab}
          >
            <Icon name={getSectionIcon(section, isSelected)} size={24} color={colors[color]} />
            <Typography variant={isSelected ? 'tag' : 'small'} color={color} numberOfLines={1}>
              {section.label}
            </Typography>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 58 },
});
