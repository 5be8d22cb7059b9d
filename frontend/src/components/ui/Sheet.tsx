import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing, useLayout } from '@/theme';

import { Column, Row } from './Flex';
import { IconAction } from './IconAction';
import { Overlay } from './Overlay';
import { Typography } from './Typography';

const SHEET_PADDING = 20;
const ENTERING_ANIMATION = FadeInDown.duration(160);

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** `content` scrolls its children. `tall` and `large` have a fixed height, for a list or a rack. */
  size?: 'content' | 'tall' | 'large';
  /** Stays visible below the children. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet on a phone and a dialog on a tablet; render it to open it. The state of a text box
 * must live in a child, since the portal delivers new props one render late and the cursor would jump.
 */
export function Sheet({
  title,
  subtitle,
  size = 'content',
  footer,
  onClose,
  children,
}: SheetProps) {
  const { isPhone } = useLayout();
  const insets = useSafeAreaInsets();
  const shapeStyle = isPhone
    ? [styles.bottomSheet, { paddingBottom: Math.max(insets.bottom, SHEET_PADDING) }]
    : styles.dialog;

  return (
    <Overlay>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={isPhone ? styles.phoneWindow : styles.tabletWindow}
        contentContainerStyle={[styles.frame, sizeStyles[size]]}
      >
        <Animated.View
          entering={ENTERING_ANIMATION}
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.surface, shapeStyle]}
        >
          <Row style={styles.header}>
            <Column gap="none" fill>
              <Typography variant="title" role="heading" numberOfLines={2}>
                {title}
              </Typography>
              {subtitle ? (
                <Typography variant="detail" color="muted" numberOfLines={2}>
                  {subtitle}
                </Typography>
              ) : null}
            </Column>
            <IconAction label="Close" icon="close" onPress={onClose} />
          </Row>
          {size === 'content' ? (
            <ScrollView
              contentContainerStyle={styles.body}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
            >
              {children}
            </ScrollView>
          ) : (
            <Column fill style={styles.body}>
              {children}
            </Column>
          )}
          {footer ? <Column style={styles.footer}>{footer}</Column> : null}
        </Animated.View>
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  phoneWindow: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: spacing.lg },
  tabletWindow: { padding: spacing.xl },
  frame: { alignSelf: 'center', width: '100%', maxHeight: '100%', borderRadius: radii.sheet },
  surface: { flexGrow: 1, flexShrink: 1, backgroundColor: colors.card },
  bottomSheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  dialog: { borderRadius: radii.sheet, paddingBottom: SHEET_PADDING },
  header: {
    paddingLeft: SHEET_PADDING,
    paddingRight: spacing.sm,
    paddingTop: SHEET_PADDING,
    paddingBottom: spacing.lg,
  },
  body: { gap: spacing.lg, paddingHorizontal: SHEET_PADDING },
  footer: { paddingHorizontal: SHEET_PADDING, paddingTop: spacing.lg },
});

const sizeStyles = StyleSheet.create({
  content: { maxWidth: sizes.dialog },
  tall: { maxWidth: sizes.dialog, height: 660 },
  large: { maxWidth: 920, height: 780 },
});
