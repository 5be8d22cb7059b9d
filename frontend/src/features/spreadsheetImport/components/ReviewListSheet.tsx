import { formatPosition } from '@tankside/domain/facility';
import type { ImportRow, PlannedTank } from '@tankside/domain/spreadsheetImport';

import { EmptyView, ListRow, RecordList, Sheet, type ListRowProps } from '@/components/ui';
import { formatDate, formatFishCount, joinDetails } from '@/utils';

import type { ImportReview } from '../services/importReview';
import { STATUS_LABELS } from '../services/importText';
import { ProblemList } from './ProblemList';

export const LIST_TITLES = {
  tanks: 'Tanks',
  liveRows: 'Live fish',
  strains: 'New strains',
  archivedRows: 'Archived rows',
  existingRows: 'Already in the lab',
  problems: 'Problems',
};

export type ListName = keyof typeof LIST_TITLES;

function describeRow(row: ImportRow): ListRowProps {
  const hasFish = row.status !== 'emptyTank';
  return {
    title: joinDetails(row.labelCode, row.strainName || STATUS_LABELS.emptyTank),
    subtitle: joinDetails(
      `Line ${row.lineNumber}`,
      hasFish && formatFishCount(row.fishCount),
      hasFish && `born ${formatDate(row.birthDate)}`,
      row.deathDate && `until ${formatDate(row.deathDate)}`,
    ),
  };
}

function describeTank({ row, position }: PlannedTank): ListRowProps {
  const location = position
    ? joinDetails(position.roomName, position.rackName, formatPosition(position))
    : 'No position';
  return {
    title: describeRow(row).title,
    subtitle: joinDetails(`Line ${row.lineNumber}`, location),
  };
}

function renderRows<Item>(items: readonly Item[], describeItem: (item: Item) => ListRowProps) {
  if (items.length === 0)
    return (
      <EmptyView
        icon="file-tray-outline"
        tone="neutral"
        title="None"
        message="This import has none of these."
      />
    );
  return (
    <RecordList
      separator="line"
      data={items}
      renderItem={({ item }) => <ListRow {...describeItem(item)} />}
    />
  );
}

interface ReviewListSheetProps extends Pick<ImportReview, 'plan' | 'summary'> {
  /** Undefined while the sheet is closed. */
  listName: ListName | undefined;
  onClose: () => void;
}

/** Lists the rows behind one of the review's totals. */
export function ReviewListSheet({ listName, plan, summary, onClose }: ReviewListSheetProps) {
  if (!listName) return null;
  const renderers = {
    tanks: () => renderRows(summary.tanks, describeTank),
    liveRows: () => renderRows(summary.liveRows, describeRow),
    strains: () => renderRows(plan.strains, ({ name }) => ({ title: name })),
    archivedRows: () => renderRows(summary.archivedRows, describeRow),
    existingRows: () => renderRows(plan.existingRows, describeRow),
    problems: () => <ProblemList problems={plan.problems} />,
  };
  return (
    <Sheet title={LIST_TITLES[listName]} size="tall" onClose={onClose}>
      {renderers[listName]()}
    </Sheet>
  );
}
