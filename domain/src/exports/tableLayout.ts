import { forEachInBatches, mapInBatches, memoizeByText, type Checkpoint } from '../collections';
import type { ExportCell, ExportColumn, ExportContext, ExportTable } from './exportDocument';
import { estimateTextWidth, wrapText } from './textLayout';

/** Lengths are in points. */
export const FONT_SIZE = 8;
export const LINE_HEIGHT = 10.5;
export const CELL_PADDING = 3;
export const RULE_WIDTH = 0.75;

/** Separates right-aligned numbers from the text of the next column. */
export const NUMBER_PADDING_RIGHT = 9;

/** A taller row is continued in the next row, so that every row fits on a page. */
const MAX_ROW_LINE_COUNT = 24;

export interface RowLayout {
  /** The lines of each cell. */
  cells: string[][];
  height: number;
}

export interface TableLayout {
  columns: (ExportColumn & { width: number })[];
  header: RowLayout;
  rows: RowLayout[];
  totals: RowLayout | undefined;
}

function formatCell(cell: ExportCell, column: ExportColumn, context: ExportContext): string {
  if (cell === null || cell === '') return '';
  if (typeof cell === 'number') return context.formatNumber(cell);
  const isDate = column.type === 'date' && /^\d{4}-\d\d-\d\d$/.test(cell);
  return isDate ? context.formatDate(cell) : cell;
}

function getPaddingWidth(column: ExportColumn): number {
  return CELL_PADDING + (column.type === 'number' ? NUMBER_PADDING_RIGHT : CELL_PADDING);
}

/** Resolves to the width at which none of `texts` wraps. */
async function getContentWidth(
  column: ExportColumn,
  texts: readonly string[],
  checkpoint?: Checkpoint,
): Promise<number> {
  const textWidths = await mapInBatches([...new Set(texts)], estimateTextWidth, checkpoint);
  // A long report has more texts than a call accepts arguments.
  const maxTextWidth = textWidths.reduce((first, second) => Math.max(first, second), 0);
  return Math.floor(maxTextWidth * FONT_SIZE + 1) + getPaddingWidth(column);
}

/** Narrow columns get their content width, wide ones share the rest, and all share any surplus. */
function distributeWidth(contentWidths: readonly number[], tableWidth: number): number[] {
  const ascendingWidths = [...contentWidths].sort((first, second) => first - second);
  let remainingWidth = tableWidth;
  for (const [index, width] of ascendingWidths.entries()) {
    const equalShare = remainingWidth / (ascendingWidths.length - index);
    if (width > equalShare) return contentWidths.map((other) => Math.min(other, equalShare));
    remainingWidth -= width;
  }
  return contentWidths.map((width) => width + remainingWidth / contentWidths.length);
}

function createRow(cells: string[][]): RowLayout {
  const lineCount = Math.max(...cells.map((lines) => lines.length));
  return { cells, height: lineCount * LINE_HEIGHT + 2 * CELL_PADDING + RULE_WIDTH };
}

function createBodyRows(cells: string[][]): RowLayout[] {
  if (cells.every((lines) => lines.length <= MAX_ROW_LINE_COUNT)) return [createRow(cells)];
  return [
    createRow(cells.map((lines) => lines.slice(0, MAX_ROW_LINE_COUNT))),
    ...createBodyRows(cells.map((lines) => lines.slice(MAX_ROW_LINE_COUNT))),
  ];
}

/** Formats the printed columns of `table`, and wraps their text to fit `tableWidth`. */
export async function layoutTable(
  table: ExportTable,
  tableWidth: number,
  context: ExportContext,
  checkpoint?: Checkpoint,
): Promise<TableLayout> {
  const printedColumns = table.columns
    .map((column, cellIndex) => ({ ...column, cellIndex }))
    .filter((column) => !column.isCsvOnly);
  const formatRow = (row: readonly ExportCell[]) =>
    printedColumns.map((column) => formatCell(row[column.cellIndex] ?? null, column, context));
  const textRows = await mapInBatches(table.rows, formatRow, checkpoint);
  const totals = formatRow(table.totals ?? []);

  const contentWidths = [];
  for (const [index, column] of printedColumns.entries()) {
    const cellTexts = [...textRows, totals].map((row) => row[index] ?? '');
    const texts = column.header.split(' ').concat(cellTexts);
    contentWidths.push(await getContentWidth(column, texts, checkpoint));
  }
  const widths = distributeWidth(contentWidths, tableWidth);
  const columns = printedColumns.map((column, index) => ({ ...column, width: widths[index] ?? 0 }));

  // Most columns repeat a few texts.
  const cellWrappers = columns.map((column) =>
    memoizeByText((text) => wrapText(text, (column.width - getPaddingWidth(column)) / FONT_SIZE)),
  );
  const wrapRow = (texts: readonly string[]) =>
    cellWrappers.map((wrapCell, index) => wrapCell(texts[index] ?? ''));
  const rows: RowLayout[] = [];
  await forEachInBatches(textRows, (row) => rows.push(...createBodyRows(wrapRow(row))), checkpoint);

  return {
    columns,
    header: createRow(wrapRow(columns.map((column) => column.header))),
    rows,
    totals: table.totals && createRow(wrapRow(totals)),
  };
}
