import { setTimeout } from 'node:timers/promises';

import { getDatabaseName, runMaintenanceStatement } from '@tankside/dev/server';
import {
  connectApiClient,
  dumpDatabase,
  restoreDatabase,
  runQuery,
  startTestServer,
} from '@tankside/dev/serverTesting';
import { logDeath } from '@tankside/domain/health';
import { createLabState } from '@tankside/domain/state';
import { TestLab } from '@tankside/domain/testing';

const lab = new TestLab({ now: '2026-06-08T09:00:00.000Z' });
const { tank, stock } = lab.addStockedTank({ count: 30 });
let server, client;

beforeEach(async () => {
  server = await startTestServer(lab, { logLevel: 'silent' });
  client = await connectApiClient(server.url, lab.member.email);
  await client.pullState();
});

afterEach(() => server.stop());

const buildDeath = (count) =>
  lab.prepareCommand(logDeath, { tankId: tank.id, count }).changeSets[0];
const getFishCount = ({ records }) => createLabState(records).stock.get(stock.id).currentCount;
const getPullStatus = async (since) =>
  (await client.http.get('/sync/pull', { params: { since } })).status;

describe('when the database goes down', () => {
  const allowConnections = (isAllowed) =>
    runMaintenanceStatement(
      server.databaseUrl,
      (name) => `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`,
    );

  beforeEach(async () => {
    await allowConnections(false);
    const databaseName = getDatabaseName(server.databaseUrl);
    await runMaintenanceStatement(
      server.databaseUrl,
      () =>
        `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${databaseName}' AND application_name = 'tankside'`,
    );
  });

  it('answers 503', async () => {
    const expectedResponse = { status: 503, data: { code: 'unavailable' } };

    expect(await client.http.get('/health')).toMatchObject(expectedResponse);
    expect(await client.http.post('/sync/push', { changeSets: [] })).toMatchObject(
      expectedResponse,
    );
  });

  it('wakes waiting pulls again once it is back', async () => {
    await allowConnections(true);
    const statement = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`;
    while ((await runQuery(server.databaseUrl, statement)).length === 0) await setTimeout(50);
    client.http.defaults.timeout = 9_000;

    const waitingPull = client.pullPage({ timeoutSeconds: 10 });
    await setTimeout(100);
    await client.pushChangeSets([buildDeath(1)]);

    expect(getFishCount(await waitingPull)).toBe(29);
  });
});

it('rejects only the change set that violates a database constraint', async () => {
  await runQuery(server.databaseUrl, 'ALTER TABLE health_events ADD CHECK (count <> 13)');

  const response = await client.pushChangeSets([buildDeath(1), buildDeath(13), buildDeath(2)]);

  expect(response.results).toMatchObject([{ status: 200 }, { status: 422 }, { status: 200 }]);
  expect(getFishCount(response)).toBe(27);
});

describe('after a restore from pg_dump', () => {
  let dump;

  beforeEach(async () => {
    dump = await dumpDatabase(server.databaseUrl);
  });

  const restoreDump = () => restoreDatabase(server.databaseUrl, dump);

  it('keeps a cursor from before the dump valid', async () => {
    await restoreDump();

    expect(await getPullStatus(client.cursor)).toBe(200);
  });

  it('refuses a later cursor, even after another device has repeated the lost change set', async () => {
    const death = buildDeath(1);
    await client.pushChangeSets([death]);
    await client.pullState();

    await restoreDump();
    await client.pushChangeSets([death]);

    expect(await getPullStatus(client.cursor)).toBe(410);
  });

  it('tells a device that pushed but did not pull', async () => {
    const { data } = await client.http.post('/sync/push', {
      changeSets: [buildDeath(1)],
      cursor: client.cursor,
    });

    await restoreDump();

    expect(await getPullStatus(data.cursor)).toBe(410);
  });

  it('applies a repeated change set to the restored rows, not to its cache', async () => {
    const [repeatedDeath, lostDeath] = [buildDeath(1), buildDeath(5)];
    await client.pushChangeSets([repeatedDeath, lostDeath]);

    await restoreDump();

    expect(getFishCount(await client.pushChangeSets([repeatedDeath]))).toBe(29);
  });
});
