import { read, SSF, type CellObject, type WorkSheet } from '@e965/xlsx';

import {
  convertSerialDate,
  MAX_IMPORT_COLUMN_COUNT,
  type ReadResult,
  type Sheet,
  type SheetRow,
} from '../spreadsheetImport';
import { MAX_SHEET_ROW_COUNT } from './maxSheetRowCount';

/** Leaves room for empty rows. */
const FIRST_PASS_ROW_COUNT = MAX_SHEET_ROW_COUNT + 1_000;

/** ZIP, for .xlsx, and the compound file format, for .xls and for encrypted workbooks. */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

/** The days between Excel's 1900 and 1904 date systems. */
const DATE_1904_OFFSET = 1_462;

/** A format such as `000` or `"T-"0000`, which makes a number a label. */
const PADDED_FORMAT_PATTERN = /^[^.,]*00[^.,]*$/;

export function isWorkbook(bytes: Uint8Array): boolean {
  return WORKBOOK_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
}

/** Returns a date as `YYYY-MM-DD`, so that its display format causes no ambiguity. */
function getCellText(cell: CellObject | undefined, dateOffset: number): string {
  if (cell?.t === 'e') return '#ERROR';
  if (typeof cell?.v !== 'number' || typeof cell.z !== 'string') return String(cell?.v ?? '');
  if (SSF.is_date(cell.z)) return convertSerialDate(cell.v + dateOffset) ?? String(cell.v);
  return PADDED_FORMAT_PATTERN.test(cell.z) ? SSF.format(cell.z, cell.v) : String(cell.v);
}

function readRows(worksheet: WorkSheet, dateOffset: number): SheetRow[] {
  // Both dimensions are sparse arrays: `map` keeps the holes, and `flatMap` skips them.
  const grid = (worksheet['!data'] ?? []).map((cells) =>
    Array.from(cells, (cell) => getCellText(cell, dateOffset)),
  );

  // A value merged over several rows belongs to each of them, but a count would be multiplied.
  for (const { s: start, e: end } of worksheet['!merges'] ?? []) {
    const text = grid[start.r]?.[start.c] ?? '';
    if (Number.isFinite(Number(text))) continue;
    grid.slice(start.r, end.r + 1).forEach((cells) => (cells[start.c] = text));
  }

  // Equal widths, so that a value without a header above it is a column and not an excess cell.
  const width = grid.reduce((maximum, cells) => Math.max(maximum, cells.length), 0);
  const length = Math.min(width, MAX_IMPORT_COLUMN_COUNT + 1);
  return grid.flatMap((cells, rowIndex) => ({
    lineNumber: rowIndex + 1,
    cells: Array.from({ length }, (_, columnIndex) => cells[columnIndex] ?? ''),
  }));
}

/** Parses `sheetRows` rows of each sheet (0 is all), and the rest only if those are within the limit. */
export function readWorkbook(
  bytes: Uint8Array,
  sheetRows = FIRST_PASS_ROW_COUNT,
): ReadResult<Sheet[]> {
  const workbook = read(bytes, {
    type: 'array',
    dense: true,
    sheetRows,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    cellFormula: false,
  });
  const dateOffset = workbook.Workbook?.WBProps?.date1904 ? DATE_1904_OFFSET : 0;
  const sheets = Object.entries(workbook.Sheets).map(([name, worksheet]) => ({
    name,
    rows: readRows(worksheet, dateOffset),
  }));

  const countFilledRows = (sheet: Sheet) =>
    sheet.rows.filter((row) => row.cells.some(Boolean)).length;
  if (sheets.some((sheet) => countFilledRows(sheet) > MAX_SHEET_ROW_COUNT))
    return { ok: false, errorCode: 'tooManyRows' };
  // `!fullref` is missing if the file does not state its dimensions.
  const isTruncated = Object.values(workbook.Sheets).some(
    (worksheet) =>
      '!fullref' in worksheet || (worksheet['!data']?.length ?? 0) > MAX_SHEET_ROW_COUNT,
  );
  return sheetRows > 0 && isTruncated ? readWorkbook(bytes, 0) : { ok: true, value: sheets };
}
