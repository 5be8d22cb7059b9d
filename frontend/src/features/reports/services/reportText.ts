import {
  getReportColumn,
  type ReportColumnId,
  type ReportFilter,
  type ReportRow,
  type ReportType,
} from '@tankside/domain/reports';
import type { LabState } from '@tankside/domain/state';

import { formatCount, formatNumber, joinDetails } from '@/utils';

/** Returns `30 to 120 days`, or undefined if neither limit is set. */
export function formatAgeRange({
  minAgeDays,
  maxAgeDays,
}: Omit<ReportFilter, 'ownerId'>): string | undefined {
  if (maxAgeDays === null) {
    return minAgeDays === null ? undefined : `${formatCount(minAgeDays, 'day')} or more`;
  }
  const maxAge = formatCount(maxAgeDays, 'day');
  if (minAgeDays === null) return `up to ${maxAge}`;
  return minAgeDays === maxAgeDays ? maxAge : `${formatNumber(minAgeDays)} to ${maxAge}`;
}

export function formatCell(state: LabState, row: ReportRow, columnId: ReportColumnId): string {
  const value = getReportColumn(columnId).getValue(row, state) ?? '';
  return typeof value === 'number' ? formatNumber(value) : value;
}

/** Returns the two lines under the strain name in a phone's row. */
export function describeRow(state: LabState, type: ReportType, row: ReportRow): [string, string] {
  const getText = (columnId: ReportColumnId) => formatCell(state, row, columnId);
  const age = formatAgeRange({ minAgeDays: row.ageDays, maxAgeDays: row.oldestAgeDays });
  const secondLine = joinDetails(age, getText('owners'));
  switch (type) {
    case 'tank':
      return [joinDetails(getText('label'), getText('location')), secondLine];
    case 'stock':
      return [joinDetails(getText('stock'), getText('tanks')), secondLine];
    case 'strain':
      return [
        joinDetails(formatCount(row.stocks.length, 'stock'), formatCount(row.tanks.length, 'tank')),
        secondLine,
      ];
  }
}
