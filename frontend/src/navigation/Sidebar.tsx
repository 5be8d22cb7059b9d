import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Icon, InitialsDisc, Logo, Row, Touchable, Typography } from '@/components/ui';
import { useCurrentUser, useLab } from '@/hooks';
import { colors, radii, sizes, spacing } from '@/theme';

import type { RouteName } from './routes';
import { getSectionIcon, SIDEBAR_SECTIONS } from './sections';

export interface SectionBarProps {
  selectedRouteName: RouteName | undefined;
  onSelect: (routeName: RouteName) => void;
}

/** A tablet's navigation: a sidebar, or an icon rail. */
export function Sidebar({
  selectedRouteName,
  onSelect,
  isRail,
}: SectionBarProps & { isRail: boolean }) {
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const lab = useLab();
  const frameStyle = {
    width: (isRail ? sizes.rail : sizes.sidebar) + insets.left,
    paddingBottom: insets.bottom,
  };

  return (
    <View style={[styles.sidebar, frameStyle]}>
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <Column fill gap="none" style={[styles.content, { paddingLeft: insets.left }]}>
        <Row gap="md" style={styles.brand}>
          <Logo size={40} />
          {!isRail && (
            <Typography variant="title" numberOfLines={1}>
              Tankside
            </Typography>
          )}
        </Row>
        <ScrollView
          role="tablist"
          contentContainerStyle={styles.sections}
          alwaysBounceVertical={false}
        >
          {SIDEBAR_SECTIONS.map((section) => {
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
                {!isRail && (
                  <Typography variant={isSelected ? 'strong' : 'body'} color={color}>
                    {section.label}
                  </Typography>
                )}
              </Touchable>
            );
          })}
        </ScrollView>
        <Touchable
          aria-label={`Account: ${user.displayName}`}
          onPress={() => onSelect('Settings')}
          style={styles.account}
        >
          <InitialsDisc name={user.displayName} />
          {!isRail && (
            <Column gap="none" fill>
              <Typography variant="label" numberOfLines={1}>
                {user.displayName}
              </Typography>
              <Typography variant="small" color="muted" numberOfLines={1}>
                {lab.name}
              </Typography>
            </Column>
          )}
        </Touchable>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { backgroundColor: colors.card },
  statusBarBackground: { backgroundColor: colors.primary },
  content: { borderRightWidth: 1, borderRightColor: colors.border },
  brand: { height: 72, paddingHorizontal: spacing.lg },
  sections: { paddingHorizontal: spacing.md },
  section: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  selectedSection: { backgroundColor: colors.tint },
  account: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 18,
    paddingVertical: spacing.md,
  },
});
