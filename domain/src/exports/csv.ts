import Papa from 'papaparse';

import { splitIntoBatches, type Checkpoint } from '../collections';
import type { ExportCell, ExportTable } from './exportDocument';

/** Excel reads a file as UTF-8 only if it starts with this. */
export const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Text that a spreadsheet would evaluate; papaparse prefixes it with an apostrophe. Text that
 * already has that form gets one more, which makes the escaping reversible.
 */
const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;

const ROWS_PER_BATCH = 100;

function listTableRows({ columns, rows }: ExportTable): (readonly ExportCell[])[] {
  return [columns.map((column) => column.header), ...rows];
}

/** Returns one or more `rows` as lines of a CSV file. */
export function renderCsvRows(rows: (readonly ExportCell[])[]): string {
  return `${Papa.unparse(rows, { newline: '\r\n', escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/**
 * Resolves to a CSV file's text. One table is a header row and its rows. Several tables each start
 * with their title, and have an empty row between them.
 */
export async function renderCsv(
  tables: readonly ExportTable[],
  checkpoint?: Checkpoint,
): Promise<string> {
  const rows =
    tables.length === 1
      ? tables.flatMap(listTableRows)
      : tables.flatMap((table) => [[], [table.title ?? null], ...listTableRows(table)]).slice(1);
  let text = BYTE_ORDER_MARK;
  for (const batch of splitIntoBatches(rows, ROWS_PER_BATCH)) {
    text += renderCsvRows(batch);
    await checkpoint?.();
  }
  return text;
}

/** Returns the original text of a cell that `renderCsv` escaped, and any other text unchanged. */
export function unescapeCsvText(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
