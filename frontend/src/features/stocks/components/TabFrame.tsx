import type { Stock } from '@tankside/domain/model';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePageInsets } from '@/components/layout';
import { spacing, useLayout } from '@/theme';

import { StockTiles } from './StockTiles';

interface TabFrameProps {
  stock: Stock;
  /** `fixed` is for children that scroll themselves. */
  layout?: 'scroll' | 'fixed';
  /** A tablet shows the tiles on every tab. */
  hasTilesOnPhone?: boolean;
  children: ReactNode;
}

/** The padding and the summary tiles of a tab of Stock Detail. */
export function TabFrame({ stock, layout = 'scroll', hasTilesOnPhone, children }: TabFrameProps) {
  const { isPhone } = useLayout();
  const { horizontalPadding } = usePageInsets();
  const content = (
    <>
      {(!isPhone || hasTilesOnPhone) && <StockTiles stock={stock} />}
      {children}
    </>
  );
  const contentStyle = [styles.content, horizontalPadding];
  if (layout === 'fixed') return <View style={[contentStyle, styles.fixed]}>{content}</View>;
  return <ScrollView contentContainerStyle={contentStyle}>{content}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingVertical: spacing.lg },
  fixed: { flex: 1 },
});
