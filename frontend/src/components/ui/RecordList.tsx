import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { spacing } from '@/theme';

interface RecordListProps<Item> extends FlashListProps<Item> {
  /** `gap` between card rows, `line` between plain rows. */
  separator?: 'gap' | 'line' | 'none';
  /** The list returns to its top when this changes, as after a new search. */
  scrollResetKey?: string;
  /** The list scrolls to this row when the value changes. -1 is no row. */
  revealedIndex?: number;
}

const SEPARATORS = {
  gap: () => <View style={styles.gap} />,
  line: () => <Divider bold />,
  none: null,
};

/** A virtualized list that fills its parent. */
export function RecordList<Item>({
  separator = 'gap',
  scrollResetKey,
  revealedIndex = -1,
  ...listProps
}: RecordListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);
  useEffect(() => {
    if (revealedIndex < 0) return;
    void listRef.current?.scrollToIndex({
      index: revealedIndex,
      viewPosition: 0.5,
      animated: true,
    });
  }, [revealedIndex]);

  return (
    <FlashList
      ref={listRef}
      ItemSeparatorComponent={SEPARATORS[separator]}
      keyboardShouldPersistTaps="handled"
      // Anchoring would scroll away from the first results when a search or a filter changes.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: spacing.sm },
});
