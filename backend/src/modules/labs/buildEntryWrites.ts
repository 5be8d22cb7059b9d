import { groupBy } from '@tankside/domain/collections';
import { ENTRY_TYPES } from '@tankside/domain/model';
import type { EntryWrite } from '@tankside/domain/sync';
import type { SQL } from 'drizzle-orm';

import { buildBulkInsert, buildBulkUpdate } from '../../db/bulkSql';
import { entryTables } from '../../db/entryTables';

type Row = Record<string, unknown>;

interface NumberedWrite {
  data: Row;
  stored?: Row;
  sequence: number;
}

/** Builds the statements that store `writes`, with the sequence numbers after `afterSequence`. */
export function buildEntryWrites(
  labId: string,
  writes: readonly EntryWrite[],
  afterSequence: number,
): SQL[] {
  const writesByType = groupBy(
    writes.map(({ type, data, stored }, index) => ({
      type,
      data,
      stored,
      sequence: afterSequence + index + 1,
    })),
    (write) => write.type,
  );
  const statements: SQL[] = [];
  // `ENTRY_TYPES` lists each type after those that it references.
  for (const type of ENTRY_TYPES) {
    const typeWrites = writesByType.get(type) ?? [];
    const newRows = listNewRows(typeWrites);
    const changedRows = listChangedRows(typeWrites);
    if (newRows.length > 0) statements.push(buildBulkInsert(entryTables[type], labId, newRows));
    if (changedRows.length > 0)
      statements.push(buildBulkUpdate(entryTables[type], labId, changedRows));
  }
  return statements;
}

function listNewRows(writes: readonly NumberedWrite[]): Row[] {
  return writes
    .filter((write) => !write.stored)
    .map(({ data, sequence }) => ({ sequence, ...data }));
}

/** Leaves out the fields that none of `writes` changes: parsing them is half of an update's time. */
function listChangedRows(writes: readonly NumberedWrite[]): Row[] {
  const updates = writes.filter((write) => write.stored);
  const changedFields = Object.keys(updates[0]?.data ?? {}).filter((field) =>
    updates.some(({ data, stored }) => data[field] !== stored?.[field]),
  );
  return updates.map(({ data, sequence }) => {
    const row: Row = { id: data.id, sequence };
    for (const field of changedFields) row[field] = data[field];
    return row;
  });
}
