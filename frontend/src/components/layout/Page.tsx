import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui';
import { colors, sizes, spacing } from '@/theme';

import { PageHeader, type PageHeaderProps } from './PageHeader';
import { SyncBanner } from './SyncBanner';
import { usePageInsets } from './usePageInsets';

export interface PageProps extends PageHeaderProps {
  /** `fixed` is for children that scroll themselves. `bare` also has no padding or insets. */
  layout?: 'scroll' | 'fixed' | 'bare';
  /** Keeps the content at a readable width on a tablet. */
  isNarrow?: boolean;
  /** Stays at the bottom, within reach of a thumb and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen of an open lab. */
export function Page({ layout = 'scroll', isNarrow, footer, children, ...headerProps }: PageProps) {
  const { bottom, horizontalPadding } = usePageInsets();
  const padding = [
    horizontalPadding,
    { paddingTop: spacing.lg, paddingBottom: spacing.lg + (footer ? 0 : bottom) },
  ];
  const widthStyle = isNarrow && styles.narrow;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <PageHeader {...headerProps} />
      <SyncBanner />
      {layout === 'scroll' && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.grow, padding]}
        >
          <Column style={[styles.grow, widthStyle]}>{children}</Column>
        </ScrollView>
      )}
      {layout === 'fixed' && (
        <Column fill style={padding}>
          <Column fill style={widthStyle}>
            {children}
          </Column>
        </Column>
      )}
      {layout === 'bare' && (
        <Column fill gap="none">
          {children}
        </Column>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            horizontalPadding,
            { paddingBottom: Math.max(bottom, spacing.md) },
          ]}
        >
          <Column gap="sm" style={styles.narrow}>
            {footer}
          </Column>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  grow: { flexGrow: 1 },
  narrow: { alignSelf: 'center', width: '100%', maxWidth: sizes.readableWidth },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
