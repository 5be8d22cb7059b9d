import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

interface GridProps {
  columnCount: number;
  gap?: keyof typeof spacing;
  children: ReactNode;
}

/** Lays its children out in columns of equal width. */
export function Grid({ columnCount, gap = 'md', children }: GridProps) {
  const cellPadding = spacing[gap] / 2;
  // Rounded down, so that rounding never wraps the last cell of a row.
  const cellStyle = {
    width: `${Math.floor(10_000 / columnCount) / 100}%`,
    padding: cellPadding,
  } as const;
  return (
    <View style={[styles.grid, { margin: -cellPadding }]}>
      {Children.map(children, (child) => (child ? <View style={cellStyle}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
