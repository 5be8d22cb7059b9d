import { REVISION_ACTIONS, type FieldChange } from '@tankside/domain/api';
import type { EntryKey } from '@tankside/domain/server';
import { bigint, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { defineReferences, isoTimestamp } from './columns';
import { defineLabIdColumn, users } from './labTables';

/** One row per write transaction. A cursor or a cached state is valid while its commit exists. */
export const commits = pgTable(
  'commits',
  {
    labId: defineLabIdColumn(),
    id: uuid().notNull(),
    /** The lab's sequence number after the commit. */
    sequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.labId, table.id] })],
);

/** The audit log: every accepted change set. Its ID is the idempotency key of a push. */
export const changeSets = pgTable(
  'change_sets',
  {
    labId: uuid().notNull(),
    id: uuid().notNull(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid().notNull(),
    createdAt: isoTimestamp().notNull(),
    receivedAt: isoTimestamp().notNull(),
    records: json().notNull(),
    events: json().notNull(),
    writtenKeys: json().$type<EntryKey[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.labId, table.id] }),
    ...defineReferences(table, { userId: users }),
  ],
);

/** What each change set did to each record. */
export const revisions = pgTable(
  'revisions',
  {
    labId: uuid().notNull(),
    recordType: text().notNull(),
    recordId: uuid().notNull(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    changeSetId: uuid().notNull(),
    userId: uuid().notNull(),
    at: isoTimestamp().notNull(),
    receivedAt: isoTimestamp().notNull(),
    action: text({ enum: REVISION_ACTIONS }).notNull(),
    changes: json().$type<FieldChange[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.labId, table.recordId, table.sequence] }),
    ...defineReferences(table, { changeSetId: changeSets }),
  ],
);
