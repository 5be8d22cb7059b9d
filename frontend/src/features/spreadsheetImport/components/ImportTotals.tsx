import { useState } from 'react';

import { Grid, StatTile } from '@/components/ui';
import { useLayout } from '@/theme';
import { formatNumber } from '@/utils';

import type { ImportReview } from '../services/importReview';
import { LIST_TITLES, ReviewListSheet, type ListName } from './ReviewListSheet';

/** What the import adds. Each total opens the rows behind it. */
export function ImportTotals(props: Pick<ImportReview, 'plan' | 'summary'>) {
  const { plan, summary } = props;
  const { isPortraitPhone } = useLayout();
  const [openListName, setOpenListName] = useState<ListName>();
  const totals = [
    { listName: 'tanks', count: summary.tanks.length, tone: 'success' },
    { listName: 'liveRows', count: summary.liveFishCount, tone: 'success' },
    { listName: 'strains', count: plan.strains.length, tone: 'info' },
    { listName: 'archivedRows', count: summary.archivedRows.length, tone: 'neutral' },
  ] as const;

  return (
    <>
      <Grid columnCount={isPortraitPhone ? 2 : totals.length} gap="sm">
        {totals.map(({ listName, count, tone }) => (
          <StatTile
            key={listName}
            label={LIST_TITLES[listName]}
            value={formatNumber(count)}
            tone={tone}
            onPress={() => setOpenListName(listName)}
          />
        ))}
      </Grid>
      <ReviewListSheet
        {...props}
        listName={openListName}
        onClose={() => setOpenListName(undefined)}
      />
    </>
  );
}
