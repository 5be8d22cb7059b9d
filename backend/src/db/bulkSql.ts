import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';

// Rows cross the connection as JSON, so that a statement has the same few parameters for any
// number of rows. Only names and types from the table definitions are interpolated as raw SQL.

const ISO_TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

interface WritableColumn {
  field: string;
  sqlType: string;
}

function quoteColumnName(field: string): string {
  return `"${toSnakeCase(field)}"`;
}

function listWritableColumns(table: PgTable): WritableColumn[] {
  return Object.entries(getTableColumns(table))
    .filter(([field, column]) => field !== 'labId' && !column.generatedIdentity)
    .map(([field, column]) => ({ field, sqlType: column.getSQLType() }));
}

/** Builds a FROM item named `input`, with the `columns` of `rows`. */
function buildInputTable(columns: readonly WritableColumn[], rows: readonly object[]): SQL {
  const definitions = columns.map(({ field, sqlType }) => `"${field}" ${sqlType}`);
  return sql`json_to_recordset(${JSON.stringify(rows)}) AS input (${sql.raw(definitions.join())})`;
}

/** Builds one INSERT of `rows`, whose properties are named like the fields of `table`. */
export function buildBulkInsert(table: PgTable, labId: string, rows: readonly object[]): SQL {
  const columns = listWritableColumns(table);
  const names = columns.map(({ field }) => quoteColumnName(field));
  return sql`
    INSERT INTO ${table} (lab_id, ${sql.raw(names.join())})
    SELECT ${labId}, * FROM ${buildInputTable(columns, rows)}`;
}

/** Builds one UPDATE. Each of `rows` has an `id`, and the same fields of `table` to write. */
export function buildBulkUpdate(table: PgTable, labId: string, rows: readonly object[]): SQL {
  const columns = listWritableColumns(table).filter(({ field }) => rows[0] && field in rows[0]);
  const assignments = columns
    .filter(({ field }) => field !== 'id')
    .map(({ field }) => `${quoteColumnName(field)} = input."${field}"`);
  return sql`
    UPDATE ${table} AS stored SET ${sql.raw(assignments.join())}
    FROM ${buildInputTable(columns, rows)}
    WHERE stored.lab_id = ${labId} AND stored.id = input.id`;
}

/** Returns SQL that formats the timestamp `expression` like `Date.toISOString`. */
export function formatIsoTimestamp(expression: string): string {
  return `to_char(${expression} AT TIME ZONE 'UTC', '${ISO_TIMESTAMP_FORMAT}')`;
}

/** Builds a select list that gives `fields` their model names and formats. */
export function buildSelectList(table: PgTable, fields: readonly string[]): SQL {
  const columns = getTableColumns(table);
  const expressions = fields.map((field) => {
    const name = quoteColumnName(field);
    return columns[field]?.getSQLType().startsWith('timestamp')
      ? `${formatIsoTimestamp(name)} AS "${field}"`
      : `${name} AS "${field}"`;
  });
  return sql.raw(expressions.join());
}

/** Builds a SELECT of `ids`, with one parameter for all of them. */
export function buildIdSelect(ids: readonly string[]): SQL {
  return sql`SELECT unnest(${sql.param(ids)}::uuid[])`;
}

/**
 * Like `column IN (idSelect)`. The array hides the number of IDs from the planner, which otherwise
 * scans the whole lab while a table has no statistics.
 */
export function buildIdCondition(column: AnyPgColumn, idSelect: SQL): SQL {
  return sql`${column} = ANY(ARRAY(${idSelect}))`;
}
