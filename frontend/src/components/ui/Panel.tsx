import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Column, Row, type FlexProps } from './Flex';
import { Typography } from './Typography';

interface PanelProps extends FlexProps {
  title?: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  /** A text or icon button opposite the title. Its touch target extends into the padding. */
  button?: ReactNode;
  /** `rows` suits `ListRow` and `PropertyRow` children, which have their own vertical padding. */
  padding?: 'default' | 'rows' | 'none';
}

/** A white outlined card. */
export function Panel({
  title,
  accessory,
  button,
  padding = 'default',
  style,
  children,
  ...flexProps
}: PanelProps) {
  return (
    <Column {...flexProps} style={[panelStyle, paddingStyles[padding], style]}>
      {title !== undefined && (
        <Row justify="space-between" wrap style={button ? styles.headerWithButton : undefined}>
          <Typography variant="heading" role="heading" style={styles.title}>
            {title}
          </Typography>
          {accessory}
          {button}
        </Row>
      )}
      {children}
    </Column>
  );
}

/** The outline of a card, for a pressable one. */
export const panelStyle = {
  backgroundColor: colors.card,
  borderColor: colors.border,
  borderRadius: radii.card,
  borderWidth: 1,
} as const;

const styles = StyleSheet.create({
  headerWithButton: { marginTop: -11, marginRight: -spacing.sm },
  title: { maxWidth: '100%' },
});

const paddingStyles = StyleSheet.create({
  default: { padding: spacing.lg },
  rows: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  none: { overflow: 'hidden' },
});
