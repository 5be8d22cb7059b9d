export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 20_000;
export const MAX_IMPORT_COLUMN_COUNT = 200;

export interface SheetRow {
  /** 1-based: the row number in a workbook, or the line on which the row starts in a text file. */
  lineNumber: number;
  cells: string[];
}

export interface Sheet {
  /** Empty for a text file. */
  name: string;
  rows: SheetRow[];
}

const READ_ERROR_MESSAGES = {
  fileTooLarge: 'The file is larger than 10 MB. Split it, and import the parts one by one.',
  tooManyRows: 'The file has more than 20,000 rows. Split it, and import the parts one by one.',
  tooManyColumns: 'The file has more than 200 columns. Remove the ones that you do not need.',
  fileEmpty:
    'The file has no rows to import. It needs a header row, and one row per tank below it.',
  fileUnreadable:
    'The file is damaged, has a password or is not a spreadsheet. Save it again as .xlsx or CSV.',
  unbalancedQuote: 'A quotation mark is not closed. Close it or remove it.',
};

export interface ReadFailure {
  ok: false;
  errorCode: keyof typeof READ_ERROR_MESSAGES;
  lineNumber?: number;
}

export type ReadResult<Value> = { ok: true; value: Value } | ReadFailure;

export function describeReadFailure({ errorCode, lineNumber }: ReadFailure): string {
  const message = READ_ERROR_MESSAGES[errorCode];
  return lineNumber === undefined ? message : `Line ${lineNumber}: ${message}`;
}
