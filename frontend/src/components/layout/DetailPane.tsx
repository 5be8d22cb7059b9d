import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IconAction, MenuSheet, Row, Typography } from '@/components/ui';
import { colors, spacing } from '@/theme';

import type { PageProps } from './Page';

type DetailPaneProps = Pick<
  PageProps,
  'title' | 'subtitle' | 'actions' | 'menuActions' | 'footer' | 'children'
>;

/** The frame of a record in the pane of a `SplitView`. It takes the props of that record's fixed `Page`. */
export function DetailPane({
  title,
  subtitle,
  actions = [],
  menuActions = [],
  footer,
  children,
}: DetailPaneProps) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <Column fill gap="none">
      <Row gap="none" style={styles.header}>
        <Column gap="none" fill>
          <Typography variant="title" role="heading" numberOfLines={4}>
            {title}
          </Typography>
          {subtitle ? (
            <Typography variant="detail" color="muted">
              {subtitle}
            </Typography>
          ) : null}
        </Column>
        {actions.map((action) => action && <IconAction key={action.label} {...action} />)}
        {menuActions.some(Boolean) && (
          <IconAction
            label="More actions"
            icon="ellipsis-horizontal"
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </Row>
      <Column fill style={styles.body}>
        {children}
      </Column>
      {footer ? <Column style={styles.footer}>{footer}</Column> : null}
      {isMenuOpen && (
        <MenuSheet title={title} actions={menuActions} onClose={() => setIsMenuOpen(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg, paddingRight: spacing.sm },
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { padding: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
});
