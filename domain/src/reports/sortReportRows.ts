import { memoizeByText, sortByNumberKey, sortByStringKey } from '../collections';
import { getSortKey } from '../search';
import type { LabState } from '../state';
import { getReportColumn, type ReportColumnId } from './reportColumns';
import type { ReportRow } from './reportRows';

export interface ReportSort {
  columnId: ReportColumnId;
  isDescending: boolean;
}

/** Sorts numbers by value and text in natural order. Ties keep the order of `rows`. */
export function sortReportRows(
  state: LabState,
  rows: readonly ReportRow[],
  { columnId, isDescending }: ReportSort,
): ReportRow[] {
  const { type, getValue, getOrder } = getReportColumn(columnId);
  if (getOrder) return sortByNumberKey(rows, getOrder, isDescending);
  if (type === 'number')
    return sortByNumberKey(rows, (row) => Number(getValue(row, state) ?? 0), isDescending);

  // Strain and owner names repeat, and their keys are slow to compute.
  const getTextKey = memoizeByText(getSortKey);
  return sortByStringKey(
    rows,
    (row) => getTextKey(String(getValue(row, state) ?? '')),
    isDescending,
  );
}
