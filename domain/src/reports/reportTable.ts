import { mapInBatches, type Checkpoint } from '../collections';
import type { ExportTable } from '../exports';
import type { LabState } from '../state';
import { getReportColumn, type ReportColumnId } from './reportColumns';
import type { ReportRow, ReportType } from './reportRows';

/** The spreadsheet import recognizes the headers of the tank columns. */
const EXPORTED_COLUMN_IDS: Record<ReportType, readonly ReportColumnId[]> = {
  tank: [
    'label',
    'room',
    'rack',
    'position',
    'strain',
    'stock',
    'genotype',
    'birthDate',
    'age',
    'fishCount',
    'femaleCount',
    'maleCount',
    'volume',
    'owner',
    'protocol',
    'state',
    'notes',
  ],
  stock: [
    'stock',
    'strain',
    'genotype',
    'birthDate',
    'age',
    'fishCount',
    'tanks',
    'owner',
    'protocol',
    'notes',
  ],
  strain: [
    'strain',
    'alleles',
    'stockCount',
    'tankCount',
    'fishCount',
    'youngestAge',
    'oldestAge',
    'owners',
  ],
};

const CSV_ONLY_COLUMN_IDS: Record<ReportType, readonly ReportColumnId[]> = {
  tank: ['genotype', 'femaleCount', 'maleCount', 'volume', 'protocol', 'notes'],
  stock: ['notes'],
  strain: [],
};

/** Resolves to the table that a report exports, with `rows` in the given order. */
export async function createReportTable(
  state: LabState,
  type: ReportType,
  rows: readonly ReportRow[],
  checkpoint?: Checkpoint,
): Promise<ExportTable> {
  const columns = EXPORTED_COLUMN_IDS[type].map((columnId) => ({
    ...getReportColumn(columnId),
    isCsvOnly: CSV_ONLY_COLUMN_IDS[type].includes(columnId),
  }));
  const sums = columns.map(({ hasTotal, getValue }) =>
    hasTotal ? rows.reduce((sum, row) => sum + Number(getValue(row, state)), 0) : null,
  );
  const listCells = (row: ReportRow) => columns.map(({ getValue }) => getValue(row, state) ?? null);
  return {
    columns,
    rows: await mapInBatches(rows, listCells, checkpoint),
    totals: ['Total', ...sums.slice(1)],
  };
}
