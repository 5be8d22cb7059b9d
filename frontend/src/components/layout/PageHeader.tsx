import { useNavigationState, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  ActionButton,
  Column,
  IconAction,
  MenuSheet,
  Row,
  Typography,
  type Action,
  type MenuAction,
} from '@/components/ui';
import { useLabNavigation } from '@/navigation/routes';
import { colors, spacing, useLayout } from '@/theme';

import { SyncIndicator } from './SyncIndicator';
import { usePageInsets } from './usePageInsets';

/** The window width at which a phone fits two labelled actions beside the title. */
const MIN_LABELLED_ACTIONS_WIDTH = 700;

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** At most two: labelled buttons, or icons where a phone has no room for them. `false` entries are skipped. */
  actions?: readonly (Required<Action> | false)[];
  /** Less frequent actions, behind a "More actions" button. */
  menuActions?: readonly (MenuAction | false)[];
  /** Whether a tablet shows Scan, which a phone has as a tab. */
  hasScanButton?: boolean;
}

export function PageHeader({
  title,
  subtitle,
  actions = [],
  menuActions = [],
  hasScanButton = true,
}: PageHeaderProps) {
  const navigation = useLabNavigation();
  const route = useRoute();
  const isFirstScreen = useNavigationState((state) => state.routes[0]?.key === route.key);
  const { isPhone, isLandscapePhone } = useLayout();
  const { width, fontScale } = useWindowDimensions();
  const hasIconActions = isPhone && width < MIN_LABELLED_ACTIONS_WIDTH * Math.max(1, fontScale);
  const { top, horizontalPadding } = usePageInsets();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <View style={[styles.header, horizontalPadding, { paddingTop: top }]}>
      <Row
        gap={hasIconActions ? 'none' : 'md'}
        style={[
          styles.content,
          hasIconActions && styles.phoneContent,
          isLandscapePhone && styles.lowContent,
        ]}
      >
        <Row gap="xs" fill style={!isFirstScreen && styles.titleWithBackButton}>
          {!isFirstScreen && (
            <IconAction
              label="Back"
              icon="arrow-back"
              color="onPrimary"
              onPress={() => navigation.goBack()}
            />
          )}
          <Column gap="none" fill>
            <Typography
              variant="title"
              color="onPrimary"
              role="heading"
              numberOfLines={1}
              adjustsFontSizeToFit
              minimumFontScale={0.75}
            >
              {title}
            </Typography>
            {subtitle ? (
              <Typography variant="detail" color="onPrimaryMuted" numberOfLines={1}>
                {subtitle}
              </Typography>
            ) : null}
          </Column>
        </Row>
        <SyncIndicator />
        {actions
          .filter((action) => action !== false)
          .map((action) =>
            hasIconActions ? (
              <IconAction key={action.label} color="onPrimary" {...action} />
            ) : (
              <ActionButton key={action.label} variant="headerSecondary" {...action} />
            ),
          )}
        {menuActions.some(Boolean) && (
          <IconAction
            label="More actions"
            icon="ellipsis-horizontal"
            color="onPrimary"
            onPress={() => setIsMenuOpen(true)}
          />
        )}
        {!isPhone && hasScanButton && (
          <ActionButton
            variant="headerPrimary"
            label="Scan"
            icon="scan-outline"
            onPress={() => navigation.navigate('Scan', undefined, { pop: true })}
          />
        )}
      </Row>
      {isMenuOpen && (
        <MenuSheet title={title} actions={menuActions} onClose={() => setIsMenuOpen(false)} />
      )}
    </View>
  );
}

// The negative margins align an icon, rather than its touch target, with the page's edge.
const styles = StyleSheet.create({
  header: { backgroundColor: colors.primary },
  content: { minHeight: 72, paddingVertical: spacing.sm },
  phoneContent: { minHeight: 64, marginRight: -10 },
  lowContent: { minHeight: 56, paddingVertical: spacing.xs },
  titleWithBackButton: { marginLeft: -10 },
});
