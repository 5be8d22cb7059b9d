import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, Touchable, Typography } from '@/components/ui';
import { colors, radii, sizes, spacing } from '@/theme';

import type { RouteName } from './routes';
import { getSectionIcon, type Section } from './sections';

export interface SectionBarProps {
  selectedRouteName: RouteName | undefined;
  onSelect: (routeName: RouteName) => void;
}

interface SectionTabsProps extends SectionBarProps {
  sections: readonly Section[];
  hasLabels: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The tabs of a sidebar or an icon rail. */
export function SectionTabs({
  sections,
  hasLabels,
  contentStyle,
  selectedRouteName,
  onSelect,
}: SectionTabsProps) {
  return (
    <ScrollView
      role="tablist"
      contentContainerStyle={[styles.content, contentStyle]}
      alwaysBounceVertical={false}
    >
      {sections.map((section) => {
        const isSelected = section.routeName === selectedRouteName;
        const color = isSelected ? 'primary' : 'secondary';
        return (
          <Touchable
            key={section.routeName}
            role="tab"
            aria-label={section.label}
            aria-selected={isSelected}
            onPress={() => onSelect(section.routeName)}
            style={[styles.section, isSelected && styles.selectedSection]}
          >
            <Icon name={getSectionIcon(section, isSelected)} size={22} color={colors[color]} />
            {hasLabels && (
              <Typography variant={isSelected ? 'strong' : 'body'} color={color}>
                {section.label}
              </Typography>
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md },
  section: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  selectedSection: { backgroundColor: colors.tint },
});
