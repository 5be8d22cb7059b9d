import { useState, type ReactElement, type ReactNode } from 'react';

import { formatNumber } from '@/utils';

import { ActionButton, type Action } from './ActionButton';
import { DividedRows } from './DividedRows';
import { Panel } from './Panel';
import { Typography } from './Typography';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 20;

interface RelatedRecordsPanelProps<Item> {
  title: string;
  items: readonly Item[];
  /** Returns a row with a key. */
  renderRow: (item: Item) => ReactElement;
  emptyMessage?: string;
  /** The button reads "Add"; `label` is for screen readers. */
  addAction?: Action;
  /** Shown below the rows. */
  footer?: ReactNode;
}

/** The first few records that belong to another, on its detail screen. */
export function RelatedRecordsPanel<Item>({
  title,
  items,
  renderRow,
  emptyMessage,
  addAction,
  footer,
}: RelatedRecordsPanelProps<Item>) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const addButton = addAction && (
    <ActionButton
      variant="text"
      icon="add"
      label="Add"
      accessibilityLabel={addAction.label}
      onPress={addAction.onPress}
    />
  );
  return (
    <Panel title={title} accessory={addButton} gap="xs">
      {items.length === 0 ? (
        <Typography color="muted">{emptyMessage}</Typography>
      ) : (
        <DividedRows>{items.slice(0, rowCount).map(renderRow)}</DividedRows>
      )}
      {items.length > rowCount && (
        <ActionButton
          variant="text"
          label={`Show more (${formatNumber(items.length - rowCount)})`}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
      {footer}
    </Panel>
  );
}
