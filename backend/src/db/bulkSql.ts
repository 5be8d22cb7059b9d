import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';

// Rows cross the connection as JSON, so that a statement has the same few parameters for any
// number of rows. Only names and types from the table definitions are interpolated as raw SQL.

const ISO_TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

function quoteColumnName(field: string): string {
  return `"${toSnakeCase(field)}"`;
}

function listWritableColumns(table: PgTable): { field: string; sqlType: string }[] {
  return Object.entries(getTableColumns(table))
    .filter(([field, column]) => field !== 'labId' && !column.generatedIdentity)
    .map(([field, column]) => ({ field, sqlType: column.getSQLType() }));
}

/** Builds one INSERT of `rows`, whose properties are named like the fields of `table`. */
export function buildBulkInsert(table: PgTable, labId: string, rows: readonly object[]): SQL {
  const columns = listWritableColumns(table);
  const names = columns.map(({ field }) => quoteColumnName(field));
  const definitions = columns.map(({ field, sqlType }) => `"${field}" ${sqlType}`);
  return sql`
    INSERT INTO ${table} (lab_id, ${sql.raw(names.join())})
    SELECT ${labId}, *
    FROM json_to_recordset(${JSON.stringify(rows)}) AS (${sql.raw(definitions.join())})`;
}

/** Like `buildBulkInsert`, but a row replaces the stored row with its `id`. */
export function buildBulkUpsert(table: PgTable, labId: string, rows: readonly object[]): SQL {
  const assignments = listWritableColumns(table)
    .filter(({ field }) => field !== 'id')
    .map(({ field }) => `${quoteColumnName(field)} = excluded.${quoteColumnName(field)}`);
  return sql`${buildBulkInsert(table, labId, rows)}
    ON CONFLICT (lab_id, id) DO UPDATE SET ${sql.raw(assignments.join())}`;
}

/** Builds a select list that gives `fields` their model names and formats. */
export function buildSelectList(table: PgTable, fields: readonly string[]): SQL {
  const columns = getTableColumns(table);
  const expressions = fields.map((field) => {
    const name = quoteColumnName(field);
    return columns[field]?.getSQLType().startsWith('timestamp')
      ? `to_char(${name} AT TIME ZONE 'UTC', '${ISO_TIMESTAMP_FORMAT}') AS "${field}"`
      : `${name} AS "${field}"`;
  });
  return sql.raw(expressions.join());
}

/**
 * Like Drizzle's `inArray`, with one parameter for all of `ids`. The subquery hides their number
 * from the planner, which otherwise scans the whole lab while a table has no statistics.
 */
export function buildIdCondition(column: AnyPgColumn, ids: readonly string[]): SQL {
  if (ids.length === 0) return sql`false`;
  return sql`${column} = ANY(ARRAY(SELECT unnest(${sql.param(ids)}::uuid[])))`;
}
