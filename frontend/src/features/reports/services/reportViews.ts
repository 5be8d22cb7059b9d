import type { ReportColumnId, ReportType } from '@tankside/domain/reports';

export interface ColumnView {
  columnId: ReportColumnId;
  /** The column's share of the table's width. */
  flex: number;
  /** Shown only on a landscape tablet. */
  isWideOnly?: boolean;
}

interface ReportView {
  columns: readonly ColumnView[];
  defaultSortColumnId: ReportColumnId;
}

export const REPORT_TYPE_LABELS: Record<ReportType, string> = {
  tank: 'Tank',
  stock: 'Stock',
  strain: 'Strain',
};

/** What the screen shows of each report. The exports have more columns. */
export const REPORT_VIEWS: Record<ReportType, ReportView> = {
  tank: {
    defaultSortColumnId: 'location',
    columns: [
      { columnId: 'label', flex: 11 },
      { columnId: 'location', flex: 15 },
      { columnId: 'strain', flex: 22 },
      { columnId: 'stock', flex: 13, isWideOnly: true },
      { columnId: 'age', flex: 10 },
      { columnId: 'fishCount', flex: 6 },
      { columnId: 'owner', flex: 16 },
    ],
  },
  stock: {
    defaultSortColumnId: 'age',
    columns: [
      { columnId: 'stock', flex: 16 },
      { columnId: 'strain', flex: 25 },
      { columnId: 'age', flex: 10 },
      { columnId: 'fishCount', flex: 7 },
      { columnId: 'tanks', flex: 19 },
      { columnId: 'owner', flex: 20 },
    ],
  },
  strain: {
    defaultSortColumnId: 'strain',
    columns: [
      { columnId: 'strain', flex: 27 },
      { columnId: 'stockCount', flex: 8 },
      { columnId: 'tankCount', flex: 7 },
      { columnId: 'fishCount', flex: 7 },
      { columnId: 'youngestAge', flex: 15 },
      { columnId: 'oldestAge', flex: 13 },
      { columnId: 'owners', flex: 24, isWideOnly: true },
    ],
  },
};
