import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { spacing } from '@/theme';

interface RecordListProps<Item> extends FlashListProps<Item> {
  /** `gap` between card rows, `line` between plain rows. */
  separator?: 'gap' | 'line' | 'none';
}

const SEPARATORS = {
  gap: () => <View style={styles.gap} />,
  line: () => <Divider bold />,
  none: null,
};

/** A virtualized list that fills its parent. */
export function RecordList<Item>({ separator = 'gap', ...listProps }: RecordListProps<Item>) {
  return (
    <FlashList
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
