/** Pass a number as a number and a calendar date as `YYYY-MM-DD`. Null is an empty cell. */
export type ExportCell = string | number | null;

export interface ExportColumn {
  header: string;
  /**
   * How a PDF shows the cells: `number` is right-aligned, `date` reads `8 Jun 2026` and `name` is
   * bold. The default is `text`. CSV holds the values unformatted.
   */
  type?: 'text' | 'name' | 'number' | 'date';
  /** Leaves the column out of a PDF, which has less room. */
  isCsvOnly?: boolean;
}

export interface ExportTable {
  /** Needed when a document has several tables. */
  title?: string;
  columns: readonly ExportColumn[];
  /** Each row has one cell per column. */
  rows: readonly (readonly ExportCell[])[];
  /** A last, bold row. PDF only, so that a spreadsheet does not count it twice. */
  totals?: readonly ExportCell[];
  /** A line under the table. PDF only. */
  note?: string;
}

/** The content of one export, independent of its file format. */
export interface ExportDocument {
  /** Also the start of the file name. */
  title: string;
  /** The period and the filters, such as `{ label: 'Owner', value: 'Everyone' }`. PDF only. */
  details: readonly { label: string; value: string }[];
  tables: readonly ExportTable[];
  isLandscape?: boolean;
}

/** What a PDF takes from the open lab and from the app's look. */
export interface ExportContext {
  labName: string;
  timeZone: string;
  /** The calendar date of the export. */
  today: string;
  colors: Record<'primary' | 'tint' | 'text' | 'muted' | 'border', string>;
  formatDate: (date: string) => string;
  formatNumber: (value: number) => string;
}
