import { StyleSheet } from 'react-native';

import { Column, InitialsDisc, Logo, Row, Touchable, Typography } from '@/components/ui';
import { useCurrentUser, useLab } from '@/hooks';
import { sizes, spacing } from '@/theme';

import { SIDEBAR_SECTIONS } from './sections';
import { SectionTabs, type SectionBarProps } from './SectionTabs';
import { SideFrame } from './SideFrame';

/** A tablet's navigation: a sidebar, or an icon rail. */
export function Sidebar({ isRail, ...barProps }: SectionBarProps & { isRail: boolean }) {
  const user = useCurrentUser();
  const lab = useLab();

  return (
    <SideFrame width={isRail ? sizes.rail : sizes.sidebar}>
      <Row gap="md" style={styles.brand}>
        <Logo size={40} />
        {!isRail && (
          <Typography variant="title" numberOfLines={1}>
            Tankside
          </Typography>
        )}
      </Row>
      <SectionTabs {...barProps} sections={SIDEBAR_SECTIONS} hasLabels={!isRail} />
      <Touchable
        aria-label={`Account: ${user.displayName}`}
        onPress={() => barProps.onSelect('Settings')}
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
    </SideFrame>
  );
}

const styles = StyleSheet.create({
  brand: { height: 72, paddingHorizontal: spacing.lg },
  account: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 18,
    paddingVertical: spacing.md,
  },
});
