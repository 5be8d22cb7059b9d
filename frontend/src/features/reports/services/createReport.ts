import type { Checkpoint } from '@tankside/domain/collections';
import type { ExportDocument } from '@tankside/domain/exports';
import {
  createReportTable,
  getReportTotals,
  sortReportRows,
  type ReportFilter,
  type ReportRow,
  type ReportSort,
  type ReportType,
} from '@tankside/domain/reports';
import type { LabState } from '@tankside/domain/state';

import { formatCount, formatFishCount, formatNumber } from '@/utils';

import { formatAgeRange } from './reportText';
import { REPORT_TYPE_LABELS } from './reportViews';

export interface Report {
  rows: ReportRow[];
  /** Such as `9 stocks`. */
  heading: string;
  /** Such as `334 fish, aged 30 to 120 days`. */
  summary: string;
  createDocument: (checkpoint: Checkpoint) => Promise<ExportDocument>;
}

/** `unsortedRows` are the rows of `type` that match `filter`. */
export function createReport(
  state: LabState,
  { type, filter, sort }: { type: ReportType; filter: ReportFilter; sort: ReportSort },
  unsortedRows: readonly ReportRow[],
): Report {
  const rows = sortReportRows(state, unsortedRows, sort);
  const { fishCount, unassignedCount, tankCount } = getReportTotals(rows);
  const typeLabel = REPORT_TYPE_LABELS[type];
  const heading = formatCount(type === 'tank' ? tankCount : rows.length, typeLabel.toLowerCase());
  const unassignedText =
    unassignedCount > 0 ? ` (${formatNumber(unassignedCount)} without a tank)` : '';
  const fishText = formatFishCount(fishCount) + unassignedText;
  const ageRange = formatAgeRange(filter);

  return {
    rows,
    heading,
    summary: ageRange ? `${fishText}, aged ${ageRange}` : fishText,
    createDocument: async (checkpoint) => ({
      title: `${typeLabel} report`,
      details: [
        { label: 'Age', value: ageRange ?? 'Any' },
        { label: 'Owner', value: state.user.get(filter.ownerId)?.displayName ?? 'Everyone' },
        { label: 'Total', value: `${heading}, ${fishText}` },
      ],
      tables: [await createReportTable(state, type, rows, checkpoint)],
      isLandscape: true,
    }),
  };
}
