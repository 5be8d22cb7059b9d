import type { AcceptedChangeSet } from '@tankside/domain/server';
import axios, { type AxiosAdapter } from 'axios';

import { SeededRandom } from '../demoLab/SeededRandom';
import { createAxiosAdapter, MemoryServer } from '../memoryServer';
import {
  dumpDatabase,
  restoreDatabase,
  runQuery,
  seedLab,
  type TestServer,
} from '../serverTesting';
import { TEST_SERVER_ADDRESS } from '../testing/device';
import { INITIAL_LAB } from './initialLab';

/** Most runs cross into the next quarter, and so into other storage chunks. */
const START_TIME = Date.parse('2026-09-30T23:45:00.000Z');
const STEP_DURATION_MS = 60_000;

export type AuditLogEntry = Omit<AcceptedChangeSet, 'writtenKeys'>;

/** A server that holds `INITIAL_LAB` when a run starts. */
export interface SimulatedServer {
  url: string;
  httpAdapter: AxiosAdapter;
  getTime(): number;
  advanceClock?(): void;
  expireAccessTokens(): Promise<unknown>;
  /** Resolves to a function that restores the backup. */
  createBackup(): Promise<() => Promise<void>>;
  readAuditLog(): Promise<AuditLogEntry[]>;
}

export function createMemoryServer(): SimulatedServer {
  const random = new SeededRandom(1);
  let time = START_TIME;
  const server = new MemoryServer(INITIAL_LAB.entries, {
    getNow: () => new Date(time).toISOString(),
    generateId: () => random.generateId(),
  });
  return {
    url: TEST_SERVER_ADDRESS,
    httpAdapter: createAxiosAdapter(server),
    getTime: () => time,
    advanceClock() {
      time += STEP_DURATION_MS;
    },
    expireAccessTokens: async () => server.sessions.expireAccessTokens(),
    async createBackup() {
      const snapshot = server.createSnapshot();
      return async () => server.restoreSnapshot(snapshot);
    },
    readAuditLog: async () =>
      [...server.createSnapshot().commitsById.values()].flatMap(
        (commit) => commit.acceptedChangeSets,
      ),
  };
}

export function wrapRealServer({ url, databaseUrl }: TestServer): SimulatedServer {
  return {
    url,
    httpAdapter: axios.getAdapter('http'),
    getTime: Date.now,
    expireAccessTokens: () =>
      runQuery(databaseUrl, `UPDATE session_tokens SET expires_at = now() WHERE kind = 'access'`),
    async createBackup() {
      const dump = await dumpDatabase(databaseUrl);
      return () => restoreDatabase(databaseUrl, dump);
    },
    readAuditLog: () => selectAuditLog(databaseUrl),
  };
}

/** Leaves only `INITIAL_LAB`. One statement empties all tables, so no foreign key is violated. */
export async function resetDatabase(databaseUrl: string): Promise<void> {
  const tables = await runQuery(
    databaseUrl,
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const deletions = tables.map(
    ({ tablename }) => `emptied_${tablename} AS (DELETE FROM ${tablename})`,
  );
  await runQuery(databaseUrl, `WITH ${deletions.join(', ')} SELECT`);
  await seedLab(databaseUrl, INITIAL_LAB.entries);
}

export async function selectAuditLog(databaseUrl: string): Promise<AuditLogEntry[]> {
  const rows = await runQuery(databaseUrl, 'SELECT * FROM change_sets ORDER BY sequence');
  return rows.map(({ id, records, events, ...row }) => ({
    changeSet: { id, records, events, createdAt: row.created_at.toISOString() },
    userId: row.user_id,
    receivedAt: row.received_at.toISOString(),
  }));
}
