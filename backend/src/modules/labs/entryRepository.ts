import {
  ENTRY_TYPES,
  eventSchemas,
  recordSchemas,
  type Entry,
  type EntryType,
} from '@tankside/domain/model';
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

import { buildIdCondition, buildIdSelect, buildSelectList } from '../../db/bulkSql';
import type { Executor } from '../../db/Database';
import { entryTables, type EntryTable } from '../../db/entryTables';

const rowSchemas = { ...recordSchemas, ...eventSchemas };

/** Builds one statement that reads the lab's rows of `types` that meet the condition. */
function buildEntrySelect<Type extends EntryType>(
  labId: string,
  types: readonly Type[],
  buildCondition?: (table: EntryTable<Type>) => SQL | undefined,
): SQL {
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
  return sql.join(selects, sql` UNION ALL `);
}

export async function selectEntries(
  executor: Executor,
  labId: string,
  types: readonly EntryType[],
): Promise<Entry[]> {
  const { rows } = await executor.execute<Entry>(buildEntrySelect(labId, types));
  return rows;
}

/** Reads the rows whose last write is after `afterSequence` and not after `lastSequence`. */
export async function selectEntryRange(
  executor: Executor,
  labId: string,
  afterSequence: number,
  lastSequence: number,
): Promise<Entry[]> {
  const { rows } = await executor.execute<Entry>(
    buildEntrySelect(labId, ENTRY_TYPES, ({ sequence }) =>
      and(gt(sequence, afterSequence), lte(sequence, lastSequence)),
    ),
  );
  return rows;
}

/** Reads the rows of `types` that have one of `ids` in the column that `getColumn` returns. */
export async function selectEntriesByIds<Type extends EntryType>(
  executor: Executor,
  labId: string,
  types: readonly Type[],
  getColumn: (table: EntryTable<Type>) => AnyPgColumn,
  ids: readonly string[],
): Promise<Entry[]> {
  if (ids.length === 0) return [];
  // The tables share one parameter, which PostgreSQL then parses only once.
  const { rows } = await executor.execute<Entry>(sql`
    WITH requested AS (${buildIdSelect(ids)})
    ${buildEntrySelect(labId, types, (table) => buildIdCondition(getColumn(table), sql`TABLE requested`))}`);
  return rows;
}
