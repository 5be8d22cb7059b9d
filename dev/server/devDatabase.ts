import {
  connectClient,
  ConnectionError,
  Database,
  hashPassword,
  insertLab,
  upsertPassword,
} from '@tankside/backend';
import { createLabState, getLab } from '@tankside/domain/state';
import { DatabaseError, escapeIdentifier, type QueryResultRow } from 'pg';

import { createSeedCommit, TEST_PASSWORD, type LabSeed } from '../labSeed';

/** The SQLSTATE of a connection to a database that does not exist. */
const MISSING_DATABASE_CODE = '3D000';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs `statement` on a connection of its own. */
export async function runQuery<Row extends QueryResultRow>(
  databaseUrl: string,
  statement: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = await connectClient(databaseUrl);
  try {
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** Runs a statement about the database at `databaseUrl` from the same server's `postgres` database. */
export async function runMaintenanceStatement(
  databaseUrl: string,
  buildStatement: (quotedName: string) => string,
): Promise<void> {
  const statement = buildStatement(escapeIdentifier(getDatabaseName(databaseUrl)));
  await runQuery(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

export function createDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    (name) => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

export async function doesDatabaseExist(databaseUrl: string): Promise<boolean> {
  try {
    await runQuery(databaseUrl, 'SELECT 1');
    return true;
  } catch (error) {
    const cause = error instanceof ConnectionError && error.cause;
    if (cause instanceof DatabaseError && cause.code === MISSING_DATABASE_CODE) return false;
    throw error;
  }
}

/** Adds a lab to a migrated database. Each of its users gets `TEST_PASSWORD`. */
export async function seedLab(databaseUrl: string, seed: LabSeed): Promise<void> {
  const commit = createSeedCommit(seed);
  const state = createLabState(commit.writtenEntries);
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const database = new Database(databaseUrl);
  try {
    await database.runTransaction(async (transaction) => {
      await insertLab(transaction, getLab(state).id, commit);
      for (const user of state.user.getAll()) await upsertPassword(transaction, user, passwordHash);
    });
  } finally {
    await database.close();
  }
}
