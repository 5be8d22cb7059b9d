import { ROLES } from '@tankside/domain/model';
import { index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { defineReferences, isoTimestamp } from './columns';
import { defineLabIdColumn, users } from './labTables';

const userColumns = { labId: uuid().notNull(), userId: uuid().notNull() };

export const passwords = pgTable(
  'passwords',
  { ...userColumns, passwordHash: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId] }),
    ...defineReferences(table, { userId: users }),
  ],
);

export const passwordResets = pgTable(
  'password_resets',
  { ...userColumns, codeHash: text().primaryKey(), expiresAt: isoTimestamp().notNull() },
  (table) => defineReferences(table, { userId: users }),
);

export const sessions = pgTable(
  'sessions',
  { id: uuid().primaryKey(), ...userColumns, expiresAt: isoTimestamp().notNull() },
  (table) => [index().on(table.userId), ...defineReferences(table, { userId: users })],
);

export const sessionTokens = pgTable(
  'session_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    kind: text({ enum: ['access', 'refresh'] }).notNull(),
    /** How many refreshes lie between the sign-in and this token. */
    generation: integer().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.sessionId)],
);

export const invitations = pgTable(
  'invitations',
  {
    id: uuid().primaryKey(),
    labId: defineLabIdColumn(),
    email: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    codeHash: text().notNull(),
    createdAt: isoTimestamp().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [uniqueIndex().on(table.labId, table.email), uniqueIndex().on(table.codeHash)],
);

/** Fixed-window counters, shared by all server processes. */
export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});
