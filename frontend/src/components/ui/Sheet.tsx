import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Modal } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing, useLayout } from '@/theme';

import { useAnnouncement } from './announcements';
import { Column, Row } from './Flex';
import { IconAction } from './IconAction';
import { InputScrollView } from './InputScrollView';
import { useIsKeyboardDominant } from './keyboardHooks';
import { Overlay } from './Overlay';
import { Typography } from './Typography';

const SHEET_PADDING = 20;
const ENTERING_ANIMATION = FadeInDown.duration(160);

const SHEET_SIZES = {
  content: { maxWidth: sizes.dialog, height: undefined },
  tall: { maxWidth: sizes.dialog, height: 660 },
  large: { maxWidth: 920, height: 780 },
};

/** On a portrait tablet, this height gives a rack's cells a third line of text. */
const DIALOG_SIZES = { ...SHEET_SIZES, large: { ...SHEET_SIZES.large, height: 880 } };

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** `content` scrolls its children. `tall` and `large` have a fixed height, for a list or a rack. */
  size?: keyof typeof SHEET_SIZES;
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
  const { width: windowWidth } = useWindowDimensions();
  const isKeyboardDominant = useIsKeyboardDominant();
  useAnnouncement(title);
  const { maxWidth, height } = (isPhone ? SHEET_SIZES : DIALOG_SIZES)[size];
  const margin = Math.max(insets.left, insets.right, isPhone ? 0 : spacing.xl);
  // On iOS, Paper centres an outer view but applies `maxWidth` to an inner one.
  const width = Math.min(maxWidth, windowWidth - 2 * margin);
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
        contentContainerStyle={[styles.frame, { width, height }]}
      >
        <Animated.View
          entering={ENTERING_ANIMATION}
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.surface, size !== 'content' && styles.fixedSurface, shapeStyle]}
        >
          <Row style={[styles.header, isKeyboardDominant && styles.hidden]}>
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
            <InputScrollView contentContainerStyle={styles.body} alwaysBounceVertical={false}>
              {children}
            </InputScrollView>
          ) : (
            <Column fill style={styles.body}>
              {children}
            </Column>
          )}
          {footer ? (
            <Column style={[styles.footer, isKeyboardDominant && styles.hidden]}>{footer}</Column>
          ) : null}
        </Animated.View>
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  phoneWindow: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: spacing.lg },
  tabletWindow: { paddingVertical: spacing.xl },
  frame: { alignSelf: 'center', flexShrink: 1, maxHeight: '100%', borderRadius: radii.sheet },
  surface: { flexShrink: 1, backgroundColor: colors.card },
  fixedSurface: { flexGrow: 1 },
  hidden: { display: 'none' },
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
