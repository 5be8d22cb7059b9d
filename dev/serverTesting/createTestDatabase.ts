import { randomBytes } from 'node:crypto';

import { migrateDatabase } from '@tankside/backend';

import type { LabSeed } from '../labSeed';
import {
  createDatabase,
  loadDevConfig,
  replaceDatabaseName,
  runMaintenanceStatement,
  seedLab,
} from '../server';

interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates a database without tables on the PostgreSQL server that `DATABASE_URL` names. */
export async function createEmptyDatabase(): Promise<TestDatabase> {
  const databaseName = `tankside_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(loadDevConfig().DATABASE_URL, databaseName);
  await createDatabase(url);
  return {
    url,
    drop: () => runMaintenanceStatement(url, (name) => `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

/** Creates a migrated database that holds `seed`, or no lab. */
export async function createTestDatabase(seed?: LabSeed): Promise<TestDatabase> {
  const database = await createEmptyDatabase();
  try {
    await migrateDatabase(database.url);
    if (seed) await seedLab(database.url, seed);
    return database;
  } catch (error) {
    await database.drop();
    throw error;
  }
}
