import { findMaximum } from '../../collections';
import type { Sheet, SheetRow } from '../importFile';
import { suggestColumns } from './columns';
import { DATE_ORDERS, parseDate } from './dates';

/** The header row is one of this many first rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** FileMaker exports a line break within a cell as a vertical tab. */
const LINE_BREAK_PATTERN = /\r\n?|\v/g;
/** Control characters, zero-width spaces and unpaired surrogates. */
const INVISIBLE_PATTERN = /[\0-\b\x0e-\x1f\u200b\ufeff\ud800-\udfff]/gu;
/** An empty cell, a rule such as `---`, or a unit below a header, such as `(L)`. */
const DECORATION_PATTERN = /^([-=_*`]*|\([a-z%/ .-]+\)|\[[a-z%/ .-]+\])$/i;
const TOTAL_PATTERN = /^((grand |sub-?)?totals?|sum)( fish)?:?$/i;

/** A sheet without its title, empty rows, units, comments, totals and repeated headers. */
export interface ImportTable extends Sheet {
  /** Empty texts if the sheet has no header row. */
  headers: string[];
}

function cleanCell(text: string): string {
  return text.replace(LINE_BREAK_PATTERN, '\n').replace(INVISIBLE_PATTERN, '').trim();
}

function listValues(row: SheetRow): string[] {
  return row.cells.filter((cell) => cell !== '');
}

function hasDate(row: SheetRow): boolean {
  return row.cells.some((cell) => DATE_ORDERS.some((order) => parseDate(cell, order)));
}

function hasContent(row: SheetRow): boolean {
  const firstValue = row.cells.find((cell) => !DECORATION_PATTERN.test(cell));
  if (firstValue === undefined) return false;
  const isCommentOrTotal = firstValue.startsWith('# ') || TOTAL_PATTERN.test(firstValue);
  return !isCommentOrTotal || hasDate(row);
}

/** Finds the row with the most recognized names, or else the fullest row unless it is data. */
function findHeaderRow(rows: readonly SheetRow[]): SheetRow | undefined {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const countNames = (row: SheetRow) => Object.keys(suggestColumns(row.cells)).length;
  const recognizedRow = findMaximum(firstRows, countNames);
  if (recognizedRow && countNames(recognizedRow) >= 2) return recognizedRow;

  const widestRow = findMaximum(firstRows, (row) => listValues(row).length);
  return widestRow && !hasDate(widestRow) ? widestRow : undefined;
}

export function findTable(sheet: Sheet): ImportTable {
  const rows = sheet.rows.map(({ lineNumber, cells }) => ({
    lineNumber,
    cells: cells.map(cleanCell),
  }));
  const headerRow = findHeaderRow(rows);
  if (!headerRow) {
    const width = rows.reduce((maximum, row) => Math.max(maximum, row.cells.length), 0);
    const headers = Array.from({ length: width }, () => '');
    return { name: sheet.name, headers, rows: rows.filter(hasContent) };
  }

  const headers = headerRow.cells;
  const isRepeatedHeader = (row: SheetRow) =>
    headers.every((header, index) => header === row.cells[index]);
  return {
    name: sheet.name,
    headers,
    rows: rows
      .slice(rows.indexOf(headerRow) + 1)
      .filter((row) => hasContent(row) && !isRepeatedHeader(row)),
  };
}
