import { useState } from 'react';

import { Notice } from '@/components/ui';
import { useLayout } from '@/theme';
import { formatCount } from '@/utils';

import type { ImportReview } from '../services/importReview';
import { ReviewListSheet, type ListName } from './ReviewListSheet';

/** Accounts for the rows that the totals leave out or that need a second look. */
export function ReviewNotices(props: Pick<ImportReview, 'plan' | 'summary'>) {
  const { plan, summary } = props;
  const { isWide } = useLayout();
  const [openListName, setOpenListName] = useState<ListName>();
  const { errorCount } = summary;
  const warningCount = plan.problems.length - errorCount;
  // A landscape tablet has the problems beside the review.
  const problemsAction = isWide
    ? undefined
    : { label: 'Show problems', onPress: () => setOpenListName('problems') };

  return (
    <>
      {errorCount > 0 && (
        <Notice
          tone="error"
          title={`${formatCount(errorCount, 'row')} will be left out.`}
          message="You can import the rest now, and the corrected file later."
          action={problemsAction}
        />
      )}
      {errorCount === 0 && warningCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(warningCount, 'value')} cannot be used as written.`}
          message="Every row is still imported."
          action={problemsAction}
        />
      )}
      {plan.existingRows.length > 0 && (
        <Notice
          tone="info"
          title={`${formatCount(plan.existingRows.length, 'row is', 'rows are')} already in the lab.`}
          message="Nothing is created twice."
          action={{ label: 'Show rows', onPress: () => setOpenListName('existingRows') }}
        />
      )}
      <ReviewListSheet
        {...props}
        listName={openListName}
        onClose={() => setOpenListName(undefined)}
      />
    </>
  );
}
