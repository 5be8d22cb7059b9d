import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
  findTable,
  suggestColumns,
  type ImportTable,
  type ReadResult,
  type Sheet,
} from '../spreadsheetImport';
import { readDelimitedText } from './readDelimitedText';
import { isWorkbook, readWorkbook } from './readWorkbook';

function readSheets(bytes: Uint8Array): ReadResult<Sheet[]> {
  try {
    return isWorkbook(bytes) ? readWorkbook(bytes) : readDelimitedText(bytes);
  } catch {
    return { ok: false, errorCode: 'fileUnreadable' };
  }
}

function countRecognizedColumns(table: ImportTable): number {
  return Object.keys(suggestColumns(table.headers)).length;
}

/** Returns the table of each sheet that has rows, the one with the most recognized columns first. */
export function readSpreadsheet(bytes: Uint8Array): ReadResult<[ImportTable, ...ImportTable[]]> {
  if (bytes.length > MAX_IMPORT_BYTES) return { ok: false, errorCode: 'fileTooLarge' };
  const sheets = readSheets(bytes);
  if (!sheets.ok) return sheets;

  const tables = sheets.value
    .map(findTable)
    .filter((table) => table.rows.length > 0)
    .sort((first, second) => countRecognizedColumns(second) - countRecognizedColumns(first));
  if (tables.some((table) => table.rows.length > MAX_IMPORT_ROW_COUNT))
    return { ok: false, errorCode: 'tooManyRows' };
  if (tables.some((table) => table.headers.length > MAX_IMPORT_COLUMN_COUNT))
    return { ok: false, errorCode: 'tooManyColumns' };

  const [firstTable, ...otherTables] = tables;
  if (!firstTable) return { ok: false, errorCode: 'fileEmpty' };
  return { ok: true, value: [firstTable, ...otherTables] };
}
