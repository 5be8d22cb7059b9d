import { useState, type ReactElement } from 'react';

import { formatNumber } from '@/utils';

import { ActionButton } from './ActionButton';
import { DividedRows } from './DividedRows';
import { Typography } from './Typography';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 20;

export interface PagedRowsProps<Item> {
  items: readonly Item[];
  /** Returns a row with a key. */
  renderRow: (item: Item) => ReactElement;
  emptyMessage?: string;
}

/** The first few rows and "Show more", for a list inside a scroll view, which cannot be virtualized. */
export function PagedRows<Item>({ items, renderRow, emptyMessage }: PagedRowsProps<Item>) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return <Typography color="muted">{emptyMessage}</Typography>;

  return (
    <>
      <DividedRows>{items.slice(0, rowCount).map(renderRow)}</DividedRows>
      {items.length > rowCount && (
        <ActionButton
          variant="text"
          label={`Show more (${formatNumber(items.length - rowCount)})`}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </>
  );
}
