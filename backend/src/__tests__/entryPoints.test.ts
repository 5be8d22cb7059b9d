import { execFile } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

import {
  ApiClient,
  connectApiClient,
  createTestDatabase,
  runQuery,
  startServerProcess,
} from '@tankside/dev/serverTesting';
import { getLab } from '@tankside/domain/state';
import { createStrain } from '@tankside/domain/strains';
import { TestLab } from '@tankside/domain/testing';

import { connectClient } from '../db/Database';

const lab = new TestLab();
let database, server;

beforeAll(async () => {
  database = await createTestDatabase(lab);
});

afterEach(() => server?.stop());

afterAll(() => database.drop());

function runCreateLab(...options) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', require.resolve('../createLab'), ...options],
    {
      env: { ...process.env, DATABASE_URL: database.url },
    },
  );
}

async function waitForBlockedStatement() {
  const statement = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  while ((await runQuery(database.url, statement)).length === 0) await setTimeout(20);
}

it('signs the first admin in with the code that create-lab prints', async () => {
  const { stdout } = await runCreateLab(
    '--name=New Lab',
    '--email=first@example.org',
    '--time-zone=Asia/Tokyo',
  );
  server = await startServerProcess(database.url);
  const client = new ApiClient({ baseURL: server.url });

  const { data } = await client.http.post('/auth/accept-invitation', {
    code: stdout.trim().split(' ').at(-1),
    displayName: 'First Admin',
    password: 'a first password',
  });
  client.setAccessToken(data.accessToken);

  expect(data.user).toMatchObject({ email: 'first@example.org', role: 'admin' });
  expect(getLab(await client.pullState())).toMatchObject({
    name: 'New Lab',
    timeZone: 'Asia/Tokyo',
  });
});

it('prints the usage of create-lab if an option is missing', async () => {
  await expect(runCreateLab('--name=New Lab')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Usage:'),
  });
});

it('answers a waiting pull and finishes a running push on SIGTERM, then exits', async () => {
  server = await startServerProcess(database.url);
  const client = await connectApiClient(server.url, lab.admin.email);
  await client.pullState();
  const lockHolder = await connectClient(database.url);
  await lockHolder.query('BEGIN; SELECT FROM lab_heads FOR UPDATE');
  const waitingPull = client.http.get('/sync/pull', {
    params: { since: client.cursor, timeoutSeconds: 10 },
    timeout: 9_000,
  });
  const runningPush = client.pushChangeSets(
    lab.prepareCommand(createStrain, { name: 'TU' }).changeSets,
  );
  await waitForBlockedStatement();

  const exitCode = server.stop('SIGTERM');
  const pullResponse = await waitingPull.finally(() => lockHolder.end());

  expect(pullResponse.status).toBe(200);
  expect((await runningPush).results).toMatchObject([{ status: 200 }]);
  expect(await exitCode).toBe(0);
});
