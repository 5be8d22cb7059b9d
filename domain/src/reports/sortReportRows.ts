import { compareStrings, getSortKey } from '../search';
import type { LabState } from '../state';
import { getReportColumn, type ReportColumnId } from './reportColumns';
import type { ReportRow } from './reportRows';

export interface ReportSort {
  columnId: ReportColumnId;
  isDescending: boolean;
}

/** Sorts numbers by value and text in natural order. Ties are in order of stock code. */
export function sortReportRows(
  state: LabState,
  rows: readonly ReportRow[],
  { columnId, isDescending }: ReportSort,
): ReportRow[] {
  const column = getReportColumn(columnId);
  const getSortValue = column.getOrder ?? column.getValue;

  // Strain and owner names repeat, and their keys are slow to compute.
  const keysByText = new Map<string, string>();
  function getRowKey(row: ReportRow): string | number {
    const value = getSortValue(row, state) ?? '';
    if (typeof value === 'number') return value;
    const key = keysByText.get(value) ?? getSortKey(value);
    keysByText.set(value, key);
    return key;
  }

  const direction = isDescending ? -1 : 1;
  return rows
    .map((row) => ({ row, key: getRowKey(row), stockCode: row.stock.code }))
    .sort((first, second) => {
      if (first.key === second.key) return compareStrings(first.stockCode, second.stockCode);
      return first.key < second.key ? -direction : direction;
    })
    .map(({ row }) => row);
}
