import { not, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

import type { Executor } from './Database';
import { passwordResets, rateLimitCounters, sessions, sessionTokens } from './schema';

// Expiry uses the database's clock, on which all server processes agree.

export function buildExpiry(minuteCount: number): SQL {
  return sql`now() + make_interval(mins => ${minuteCount})`;
}

export function isUnexpired(table: { expiresAt: AnyPgColumn }): SQL {
  return sql`${table.expiresAt} > now()`;
}

export async function deleteExpiredRows(executor: Executor): Promise<void> {
  for (const table of [sessions, sessionTokens, passwordResets, rateLimitCounters])
    await executor.delete(table).where(not(isUnexpired(table)));
}
