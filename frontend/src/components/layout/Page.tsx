import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Column,
  InputScrollView,
  KeyboardAvoidingScreen,
  useIsKeyboardDominant,
} from '@/components/ui';
import { colors, sizes, spacing } from '@/theme';

import { PageHeader, type PageHeaderProps } from './PageHeader';
import { SyncBanner } from './SyncBanner';
import { usePageInsets } from './usePageInsets';

/** In a lower window, such as a phone in landscape, a fixed page scrolls. Both grow with the text. */
const MIN_FIXED_WINDOW_HEIGHT = 480;
const SCROLLING_FIXED_PAGE_HEIGHT = 380;

export interface PageProps extends PageHeaderProps {
  /** `fixed` is for children that scroll themselves. `bare` also has no padding or insets. */
  layout?: 'scroll' | 'fixed' | 'bare';
  /** For `fixed` children that have a layout of their own for a low window. */
  fitsLowWindow?: boolean;
  /** Keeps the content at a readable width on a tablet. */
  isNarrow?: boolean;
  /** Stays at the bottom, within reach of a thumb and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen of an open lab. */
export function Page({
  layout = 'scroll',
  fitsLowWindow,
  isNarrow,
  footer,
  children,
  ...headerProps
}: PageProps) {
  const { bottom, horizontalPadding, verticalPadding } = usePageInsets();
  const padding = [
    horizontalPadding,
    { paddingTop: verticalPadding, paddingBottom: verticalPadding + (footer ? 0 : bottom) },
  ];
  const widthStyle = isNarrow && styles.narrow;
  const { height, fontScale } = useWindowDimensions();
  const isWindowLow = height < MIN_FIXED_WINDOW_HEIGHT * fontScale;
  const minHeight = isWindowLow && !fitsLowWindow ? SCROLLING_FIXED_PAGE_HEIGHT * fontScale : 0;

  return (
    <KeyboardAvoidingScreen style={styles.page}>
      <PageHeader {...headerProps} />
      <SyncBanner />
      {layout === 'scroll' && (
        <InputScrollView contentContainerStyle={[styles.grow, padding]}>
          <Column style={[styles.grow, widthStyle]}>{children}</Column>
        </InputScrollView>
      )}
      {layout === 'fixed' && (
        <InputScrollView
          alwaysBounceVertical={false}
          scrollsToTop={false}
          contentContainerStyle={[styles.fill, padding, { minHeight }]}
        >
          <Column fill style={widthStyle}>
            {children}
          </Column>
        </InputScrollView>
      )}
      {layout === 'bare' && (
        <Column fill gap="none">
          {children}
        </Column>
      )}
      {footer ? <PageFooter>{footer}</PageFooter> : null}
    </KeyboardAvoidingScreen>
  );
}

function PageFooter({ children }: { children: ReactNode }) {
  const { bottom, horizontalPadding } = usePageInsets();
  const isKeyboardDominant = useIsKeyboardDominant();
  const padding = [horizontalPadding, { paddingBottom: Math.max(bottom, spacing.md) }];
  return (
    <View style={[styles.footer, padding, isKeyboardDominant && styles.hidden]}>
      <Column gap="sm" style={styles.narrow}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  hidden: { display: 'none' },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  narrow: { alignSelf: 'center', width: '100%', maxWidth: sizes.readableWidth },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
