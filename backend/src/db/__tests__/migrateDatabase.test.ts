import { readFileSync } from 'node:fs';

import { createEmptyDatabase, runQuery } from '@tankside/dev/serverTesting';
import { pullResponseSchema } from '@tankside/domain/api';
import { ENTRY_TYPES } from '@tankside/domain/model';
import { createLabState } from '@tankside/domain/state';

import { selectEntries } from '../../modules/labs/entryRepository';
import { Database } from '../Database';
import { migrateDatabase } from '../migrateDatabase';

let url, drop;

beforeEach(async () => {
  ({ url, drop } = await createEmptyDatabase());
});

afterEach(() => drop());

it('reads valid rows of every type from a database of format version 2', async () => {
  await runQuery(url, readFileSync(`${__dirname}/fixtures/formatVersion2.sql`, 'utf8'));

  await migrateDatabase(url);

  const [{ id }] = await runQuery(url, 'SELECT id FROM labs');
  const database = new Database(url);
  const entries = await selectEntries(database.executor, id, ENTRY_TYPES).finally(() =>
    database.close(),
  );
  expect(new Set(entries.map((entry) => entry.type))).toEqual(new Set(ENTRY_TYPES));
  expect(pullResponseSchema.shape.records.parse(entries)).toEqual(entries);
  expect(createLabState(entries).stock.getAll()).toMatchObject([
    { birthDate: '2025-11-20', currentCount: 10 },
  ]);
});

it('refuses a database of a newer format version', async () => {
  await migrateDatabase(url);
  await runQuery(
    url,
    `INSERT INTO drizzle.__drizzle_migrations (hash, created_at) VALUES ('newer', 9e15)`,
  );

  await expect(migrateDatabase(url)).rejects.toThrow(/format version \d+.*Upgrade the server/);
});
