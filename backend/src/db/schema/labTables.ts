import { ROLES } from '@tankside/domain/model';
import {
  bigint,
  boolean,
  customType,
  doublePrecision,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineEntryKeys, defineReferences, isoTimestamp, recordColumns } from './columns';

/** Each lab's newest commit and sequence counter. Every write to a lab locks this row. */
export const labHeads = pgTable('lab_heads', {
  labId: uuid().primaryKey(),
  commitId: uuid().notNull(),
  sequence: bigint({ mode: 'number' }).notNull(),
});

export function defineLabIdColumn() {
  return uuid()
    .notNull()
    .references(() => labHeads.labId);
}

export const labs = pgTable(
  'labs',
  {
    ...recordColumns,
    labId: defineLabIdColumn(),
    name: text().notNull(),
    mode: text().notNull(),
    createdAt: isoTimestamp().notNull(),
    timeZone: text().notNull(),
    sourceLabId: uuid(),
    strainRenewalAgeDays: integer().notNull(),
    stockRetirementAgeDays: integer().notNull(),
    crossRestDays: integer().notNull(),
    parentReturnDays: integer().notNull(),
    protocolExpiryWarningDays: integer().notNull(),
    maxAdultsPerLitre: doublePrecision().notNull(),
    repeatedDeathDays: integer().notNull(),
  },
  defineEntryKeys,
);

export const USER_EMAIL_CONSTRAINT = 'users_email_unique';

/** Every column is synced to the lab's devices. Secrets belong in the account tables. */
export const users = pgTable(
  'users',
  {
    ...recordColumns,
    labId: defineLabIdColumn(),
    displayName: text().notNull(),
    /** Unique across labs, since a sign-in names no lab. */
    email: text().notNull().unique(USER_EMAIL_CONSTRAINT),
    role: text({ enum: ROLES }).notNull(),
    active: boolean().notNull(),
  },
  defineEntryKeys,
);

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const files = pgTable(
  'files',
  {
    labId: uuid().notNull(),
    id: uuid().notNull(),
    content: bytea().notNull(),
    contentHash: text().notNull(),
    uploadedBy: uuid().notNull(),
    uploadedAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.labId, table.id] }),
    ...defineReferences(table, { uploadedBy: users }),
  ],
);
