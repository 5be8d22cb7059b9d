import { getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import {
  bigint,
  boolean,
  customType,
  foreignKey,
  integer,
  primaryKey,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';

/** A `timestamptz` whose values are `Date.toISOString()` strings, like the model's. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (text) => new Date(text).toISOString(),
});

const entryColumns = {
  labId: uuid().notNull(),
  id: uuid().notNull(),
  /** The lab's sequence number at the row's last write. Pulls page by it. */
  sequence: bigint({ mode: 'number' }).notNull(),
};

export const recordColumns = {
  ...entryColumns,
  version: integer().notNull(),
  deleted: boolean().notNull(),
  updatedAt: isoTimestamp().notNull(),
  updatedBy: uuid().notNull(),
};

export const eventColumns = {
  ...entryColumns,
  at: isoTimestamp().notNull(),
  userId: uuid().notNull(),
};

export const voidableEventColumns = { ...eventColumns, voidedAt: isoTimestamp(), voidedBy: uuid() };

/** Returns the primary key and the pull index of a record or event table. */
export function defineEntryKeys(table: Record<keyof typeof entryColumns, ExtraConfigColumn>) {
  return [
    primaryKey({ columns: [table.labId, table.id] }),
    uniqueIndex().on(table.labId, table.sequence),
  ];
}

/** Returns a foreign key per entry of `targets`. Each includes `labId`, so it cannot leave the lab. */
export function defineReferences<Field extends string>(
  table: Record<NoInfer<Field> | 'labId', ExtraConfigColumn>,
  targets: Record<Field, { labId: AnyPgColumn; id: AnyPgColumn }>,
) {
  return (Object.keys(targets) as Field[]).map((field) =>
    foreignKey({
      name: `${getTableName(table.labId.table)}_${toSnakeCase(field)}_fk`,
      columns: [table.labId, table[field]],
      foreignColumns: [targets[field].labId, targets[field].id],
    }),
  );
}
