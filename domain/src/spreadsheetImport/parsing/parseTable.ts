import { forEachInBatches, groupBy, memoizeByText, type Checkpoint } from '../../collections';
import { normalizeCode } from '../../model';
import type { SheetRow } from '../importFile';
import { getCellText, getCellValue } from './cellValues';
import type { ColumnMapping } from './columns';
import { isOrderDependent, listPossibleOrders, parseDate, type DateOrder } from './dates';
import type { ImportTable } from './findTable';
import { parseRow, RowError, type ImportRow, type RowContext } from './parseRow';
import { isTankStatus, suggestStatus, type RowStatus } from './statuses';

const EUTHANASIA_HEADER_PATTERN = /euth|cull|sac|terminat/i;

export interface RowProblem {
  /** A row with an error is left out. A row with a warning is imported as `message` says. */
  severity: 'error' | 'warning';
  lineNumber: number;
  labelCode: string;
  message: string;
}

export interface ParsedTable {
  rows: ImportRow[];
  problems: RowProblem[];
  /** By normalized stock code: a line with that code that could not be read. */
  errorLineNumbersByStockCode: ReadonlyMap<string, number>;
}

interface ParseSettings {
  columns: ColumnMapping;
  dateOrder: DateOrder;
  /** The user's choices by spelling, which replace the suggestions. */
  statuses?: ReadonlyMap<string, RowStatus>;
}

export interface ColumnValue {
  spelling: string;
  rowCount: number;
  firstLineNumber: number;
}

interface DateOrderOptions {
  /** With more than one, the user must choose. */
  orders: DateOrder[];
  /** A date that shows the difference. Undefined if the order does not matter. */
  example: ColumnValue | undefined;
}

export function createProblem(
  severity: RowProblem['severity'],
  { lineNumber, labelCode }: Pick<ImportRow, 'lineNumber' | 'labelCode'>,
  message: string,
): RowProblem {
  return { severity, lineNumber, labelCode, message };
}

/** Returns the distinct values of a column, in file order. */
export function listColumnValues(
  table: Pick<ImportTable, 'rows'>,
  columnIndex: number | undefined,
): ColumnValue[] {
  if (columnIndex === undefined) return [];
  const rowsBySpelling = groupBy(table.rows, (row) => getCellValue(row, columnIndex));
  rowsBySpelling.delete('');
  return [...rowsBySpelling].map(([spelling, rows]) => ({
    spelling,
    rowCount: rows.length,
    firstLineNumber: rows[0].lineNumber,
  }));
}

export function getDateOrderOptions(
  table: ImportTable,
  columns: ColumnMapping,
  today: string,
): DateOrderOptions {
  const values = [columns.birthDate, columns.deathDate]
    .flatMap((columnIndex) => listColumnValues(table, columnIndex))
    .filter(({ spelling }) => isOrderDependent(spelling));
  if (values.length === 0) return { orders: ['dayFirst'], example: undefined };

  const orders = listPossibleOrders(
    values.map(({ spelling }) => spelling),
    today,
  );
  const example = values.find(({ spelling }) =>
    orders.every((order) => parseDate(spelling, order)),
  );
  return { orders, example: example ?? values[0] };
}

function createRowContext(
  table: ImportTable,
  { columns, dateOrder, statuses }: ParseSettings,
  today: string,
): RowContext {
  const deathHeader = table.headers.find((_, index) => index === columns.deathDate) ?? '';
  return {
    columns,
    columnCount: table.headers.length,
    today,
    defaultDeadStatus: EUTHANASIA_HEADER_PATTERN.test(deathHeader) ? 'euthanized' : 'foundDead',
    findStatus: memoizeByText((spelling) => statuses?.get(spelling) ?? suggestStatus(spelling)),
    findDate: memoizeByText((text) => parseDate(text, dateOrder)),
  };
}

/** Reads every row, without comparing it with the lab's records. */
export async function parseTable(
  table: ImportTable,
  settings: ParseSettings,
  today: string,
  checkpoint?: Checkpoint,
): Promise<ParsedTable> {
  const context = createRowContext(table, settings, today);
  const rows: ImportRow[] = [];
  const problems: RowProblem[] = [];
  const errorLineNumbersByStockCode = new Map<string, number>();
  const lineNumbersByLabel = new Map<string, number>();

  /** Dead rows claim no label, since labs reuse their tanks. */
  function claimLabel({ labelCode, lineNumber, status }: ImportRow): void {
    if (labelCode === '' || !isTankStatus(status)) return;
    const firstLineNumber = lineNumbersByLabel.get(normalizeCode(labelCode));
    if (firstLineNumber !== undefined)
      throw new RowError(`Label “${labelCode}” is already used on line ${firstLineNumber}.`);
    lineNumbersByLabel.set(normalizeCode(labelCode), lineNumber);
  }

  function addRow(sheetRow: SheetRow): void {
    try {
      const row = parseRow(sheetRow, context);
      if (!row) return;
      claimLabel(row);
      rows.push(row);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      const { lineNumber } = sheetRow;
      const labelCode = getCellText(sheetRow, settings.columns.labelCode);
      const stockCode = getCellValue(sheetRow, settings.columns.stockCode);
      problems.push(createProblem('error', { lineNumber, labelCode }, error.message));
      if (stockCode !== '') errorLineNumbersByStockCode.set(normalizeCode(stockCode), lineNumber);
    }
  }

  await forEachInBatches(table.rows, addRow, checkpoint);
  return { rows, problems, errorLineNumbersByStockCode };
}
