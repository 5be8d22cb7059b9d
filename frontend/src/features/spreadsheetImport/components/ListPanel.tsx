import { Fragment, useState, type ReactElement } from 'react';

import { ActionButton, Grid, Panel, RecordList, Sheet, Typography } from '@/components/ui';
import { formatNumber } from '@/utils';

const MAX_INLINE_ITEM_COUNT = 8;

interface ListPanelProps<Item> {
  title: string;
  description?: string;
  columnCount?: number;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
}

/** Shows the first items, and all of them in a virtualized sheet. Without items it shows nothing. */
export function ListPanel<Item>({
  title,
  description,
  columnCount = 1,
  items,
  renderItem,
}: ListPanelProps<Item>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (items.length === 0) return null;
  return (
    <Panel title={title}>
      <Grid columnCount={columnCount}>
        {items.slice(0, MAX_INLINE_ITEM_COUNT).map((item, index) => (
          <Fragment key={index}>{renderItem(item)}</Fragment>
        ))}
      </Grid>
      {items.length > MAX_INLINE_ITEM_COUNT && (
        <ActionButton
          variant="secondary"
          label={`Show all ${formatNumber(items.length)}`}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {description !== undefined && (
        <Typography variant="detail" color="muted">
          {description}
        </Typography>
      )}
      {isSheetOpen && (
        <Sheet title={title} size="tall" onClose={() => setIsSheetOpen(false)}>
          <RecordList data={items} renderItem={({ item }) => renderItem(item)} />
        </Sheet>
      )}
    </Panel>
  );
}
