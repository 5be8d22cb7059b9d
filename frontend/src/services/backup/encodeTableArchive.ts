import {
  groupBy,
  sortByStringKey,
  splitIntoBatches,
  type Checkpoint,
} from '@tankside/domain/collections';
import { BYTE_ORDER_MARK, renderCsvRows, type ExportCell } from '@tankside/domain/exports';
import {
  ENTRY_TYPES,
  eventSchemas,
  recordSchemas,
  type Entry,
  type EntryType,
} from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';

import { ZipWriter } from './ZipWriter';

const ROWS_PER_BATCH = 50;
const ROW_SCHEMAS = { ...recordSchemas, ...eventSchemas };

type Row = Record<string, unknown>;

interface Column {
  header: string;
  getCell: (row: Row) => ExportCell;
}

interface NameColumn {
  header: string;
  findName: (state: LabState, id: string) => string | null | undefined;
}

/** By ID field: the column that follows it, so that a table can be read without a join. */
const NAME_COLUMNS: Partial<Record<string, NameColumn>> = {
  stockId: { header: 'stockCode', findName: (state, id) => state.stock.get(id)?.code },
  tankId: { header: 'tankLabel', findName: (state, id) => state.tank.get(id)?.labelCode },
  rackId: { header: 'rackName', findName: (state, id) => state.rack.get(id)?.name },
  strainId: { header: 'strainName', findName: (state, id) => state.strain.get(id)?.name },
  protocolId: { header: 'protocolTitle', findName: (state, id) => state.protocol.get(id)?.title },
  ownerId: { header: 'ownerName', findName: (state, id) => state.user.get(id)?.displayName },
  userId: { header: 'userName', findName: (state, id) => state.user.get(id)?.displayName },
};

/** Returns a ZIP file with one CSV file per entry type. `onProgress` gets a ratio from 0 to 1. */
export async function encodeTableArchive(
  state: LabState,
  entries: readonly Entry[],
  checkpoint: Checkpoint,
  onProgress: (ratio: number) => void,
): Promise<Uint8Array> {
  const entriesByType = groupBy(entries, (entry) => entry.type);
  let writtenRowCount = 0;

  function* generateCsvChunks(type: EntryType): Iterable<string> {
    const columns = listColumns(state, type);
    yield BYTE_ORDER_MARK + renderCsvRows([columns.map((column) => column.header)]);
    for (const batch of generateRowBatches(entriesByType.get(type) ?? [])) {
      const rows = batch.map((row) => columns.map((column) => column.getCell(row)));
      yield renderCsvRows(rows);
      writtenRowCount += rows.length;
      onProgress(writtenRowCount / entries.length);
    }
  }

  const writer = new ZipWriter(checkpoint);
  for (const type of ENTRY_TYPES) await writer.addFile(`${type}.csv`, generateCsvChunks(type));
  return writer.finishArchive();
}

/** Events come oldest first. They are sorted a day at a time, since one sort would block the UI. */
function* generateRowBatches(entries: readonly Entry[]): Iterable<Row[]> {
  const entriesByDay = groupBy(entries, (entry) => getEventTime(entry).slice(0, 10));
  for (const day of [...entriesByDay.keys()].sort()) {
    const rows = sortByStringKey(entriesByDay.get(day) ?? [], getEventTime).map(
      (entry) => entry.data,
    );
    yield* splitIntoBatches(rows, ROWS_PER_BATCH);
  }
}

/** Returns an empty string for a record. */
function getEventTime({ data }: Entry): string {
  return 'at' in data ? data.at : '';
}

function listColumns(state: LabState, type: EntryType): Column[] {
  return Object.keys(ROW_SCHEMAS[type].shape).flatMap((field) => {
    const column: Column = { header: field, getCell: (row) => convertToCell(row[field]) };
    const nameColumn = NAME_COLUMNS[field];
    if (!nameColumn) return column;
    const getCell = (row: Row) => nameColumn.findName(state, String(row[field])) ?? null;
    return [column, { header: nameColumn.header, getCell }];
  });
}

/** Booleans and lists are written as JSON. */
function convertToCell(value: unknown): ExportCell {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  return JSON.stringify(value);
}
