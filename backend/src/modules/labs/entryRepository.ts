import {
  ENTRY_TYPES,
  eventSchemas,
  recordSchemas,
  type Entry,
  type EntryType,
} from '@tankside/domain/model';
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';

import { buildBulkUpsert, buildSelectList } from '../../db/bulkSql';
import type { Executor } from '../../db/Database';
import { entryTables, type EntryTable } from '../../db/entryTables';

const rowSchemas = { ...recordSchemas, ...eventSchemas };

/** Reads the lab's rows of `types` that meet the condition, in one statement. */
export async function selectEntries<Type extends EntryType>(
  executor: Executor,
  labId: string,
  types: readonly Type[],
  buildCondition?: (table: EntryTable<Type>) => SQL | undefined,
): Promise<Entry[]> {
  const selects = types.map((type) => {
    const table = entryTables[type];
    return sql`
      SELECT ${type}::text AS type, row_to_json(model) AS data
      FROM (
        SELECT ${buildSelectList(table, Object.keys(rowSchemas[type].shape))}
        FROM ${table}
        WHERE ${and(eq(table.labId, labId), buildCondition?.(table))}
      ) AS model`;
  });
  const { rows } = await executor.execute<Entry>(sql.join(selects, sql` UNION ALL `));
  return rows;
}

/** Reads the rows whose last write is after `afterSequence` and not after `lastSequence`. */
export function selectEntryRange(
  executor: Executor,
  labId: string,
  afterSequence: number,
  lastSequence: number,
): Promise<Entry[]> {
  return selectEntries(executor, labId, ENTRY_TYPES, ({ sequence }) =>
    and(gt(sequence, afterSequence), lte(sequence, lastSequence)),
  );
}

/** Writes `entries` with the sequence numbers that follow `afterSequence`. */
export async function upsertEntries(
  transaction: Executor,
  labId: string,
  entries: readonly Entry[],
  afterSequence: number,
): Promise<void> {
  let nextSequence = afterSequence + 1;
  // `ENTRY_TYPES` lists each type after those that it references.
  for (const type of ENTRY_TYPES) {
    const rows = entries
      .filter((entry) => entry.type === type)
      .map(({ data }, index) => ({ ...data, sequence: nextSequence + index }));
    if (rows.length > 0) await transaction.execute(buildBulkUpsert(entryTables[type], labId, rows));
    nextSequence += rows.length;
  }
}
