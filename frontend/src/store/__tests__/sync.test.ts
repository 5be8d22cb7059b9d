import { createAxiosAdapter, MemoryServer } from '@tankside/dev/memoryServer';
import { createTestDevice } from '@tankside/dev/testing/headless';
import { createChangeSet, createRecord, createSuccess } from '@tankside/domain/commands';
import { logDeath, logSickness } from '@tankside/domain/health';
import { AxiosError } from 'axios';

import {
  selectFirstSyncProgress,
  selectPullCount,
  selectSessionStatus,
  selectSyncSummary,
} from '..';
import {
  createLabFixture,
  createLargeStrains,
  createServerFixture,
  flushPromises,
  listRequests,
  listSortedEntries,
} from './fixtures';

function listBatchSizes(server) {
  return listRequests(server, '/sync/push').map((request) => request.body.changeSets.length);
}

async function reconnect(server, device) {
  await flushPromises();
  server.requests.length = 0;
  server.setFailure(null);
  await device.syncNow();
}

/** `intercept(config, send)` stands between the device and the server. */
async function createInterceptedFixture(intercept) {
  const fixture = createLabFixture();
  const server = new MemoryServer(fixture.lab);
  const httpAdapter = async (config) => intercept(config, createAxiosAdapter(server));
  const device = await createTestDevice({ user: fixture.lab.manager, adapters: { httpAdapter } });
  return { ...fixture, server, device };
}

it('shows a save on a second device without a manual sync', async () => {
  const { lab, server, device, death, getFishCount } = await createServerFixture();
  const otherDevice = await createTestDevice({ server, user: lab.otherMember });
  await flushPromises();

  await device.runCommand(logDeath, death);
  await flushPromises();

  expect(getFishCount(otherDevice)).toBe(9);
});

it('never shows the former count between a push and its pull', async () => {
  const { device, death, getFishCount } = await createServerFixture();
  await device.runCommand(logDeath, death);
  const shownCounts = new Set();
  device.store.subscribe(() => shownCounts.add(getFishCount(device)));

  await device.syncNow();

  expect([...shownCounts]).toEqual([9]);
});

it('counts a finished pull', async () => {
  const { lab, server, device, death } = await createServerFixture();
  const initialPullCount = device.select(selectPullCount);

  server.runCommand(logDeath, death, lab.manager);
  await flushPromises();

  expect(device.select(selectPullCount)).toBe(initialPullCount + 1);
});

it('keeps a pending change across a restart while offline', async () => {
  const { server, device, death, getFishCount } = await createServerFixture();
  server.setFailure('unreachable');
  await device.runCommand(logDeath, death);

  await device.restart();
  await device.syncNow();

  expect(getFishCount(device)).toBe(9);
  expect(device.select(selectSyncSummary)).toEqual({
    connection: 'offline',
    pendingCount: 1,
    rejectedCount: 0,
    lastSyncedAt: expect.any(String),
  });
});

it('counts the change sets of one action as one pending change', async () => {
  const { server, device, death } = await createServerFixture();
  const logDeathAndSickness = (...args) =>
    createSuccess([...logDeath(...args).changeSets, ...logSickness(...args).changeSets]);
  server.setFailure('unreachable');

  await device.runCommand(logDeathAndSickness, death);

  expect(device.select(selectSyncSummary).pendingCount).toBe(1);
});

it('applies a change once when the response to its push is lost', async () => {
  const { server, device, death, getFishCount } = await createServerFixture();
  server.failNextRequest('lostResponse', '/sync/push');
  await device.runCommand(logDeath, death);
  await flushPromises();

  await device.syncNow();

  expect(listBatchSizes(server)).toEqual([1, 1]);
  expect([getFishCount(server), getFishCount(device)]).toEqual([9, 9]);
  expect(device.select(selectSyncSummary)).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
});

it('retries a batch unchanged after a 5xx', async () => {
  const { server, device, death } = await createServerFixture();
  server.failNextRequest('serverError', '/sync/push');
  await device.runCommand(logDeath, death);
  await flushPromises();

  await device.syncNow();

  const [failedPush, retriedPush] = listRequests(server, '/sync/push');
  expect(retriedPush.body).toEqual(failedPush.body);
});

it('converges after storage failed during a sync', async () => {
  const { server, device, death } = await createServerFixture();
  device.adapters.storage.failAfterWrites(2);
  await device.runCommand(logDeath, death);
  await flushPromises();

  device.adapters.storage.clearFailures();
  await device.syncNow();

  expect(listSortedEntries(device)).toEqual(listSortedEntries(server));
});

it('pushes at most 1,000 change sets in one batch', async () => {
  const { server, device } = await createServerFixture('manager');
  const createRooms = (_state, count, context) =>
    createSuccess(
      Array.from({ length: count }, (_, gridX) => {
        const room = { id: context.generateId(), name: 'Room', gridX, gridY: 0 };
        return createChangeSet(context, { records: [createRecord('room', room)] });
      }),
    );

  await device.runCommand(createRooms, 1_001);
  await device.syncNow();

  expect(listBatchSizes(server)).toEqual([1_000, 1]);
});

it('ends a batch at about 1 MB', async () => {
  const { server, device } = await createServerFixture('manager');
  server.setFailure('unreachable');
  for (const count of [50, 50, 50]) await device.runCommand(createLargeStrains, { count });

  await reconnect(server, device);

  expect(listBatchSizes(server)).toEqual([2, 1]);
});

it('pushes the other changes when a proxy refuses one as too large', async () => {
  const { server, device, death, getFishCount } = await createInterceptedFixture((config, send) => {
    if (config.data?.length > 100_000) throw new AxiosError('', '', config, {}, { status: 413 });
    return send(config);
  });
  server.setFailure('unreachable');
  await device.syncNow();
  await device.runCommand(createLargeStrains, { count: 50 });
  await device.runCommand(logDeath, death);

  await reconnect(server, device);

  expect(getFishCount(server)).toBe(9);
  expect(device.select(selectSyncSummary)).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
});

it('keeps a change pending when a captive portal answers its push', async () => {
  const { device, death } = await createInterceptedFixture((config, send) =>
    config.url === '/sync/push' ? { status: 200, data: '<html></html>', config } : send(config),
  );

  await device.runCommand(logDeath, death);
  await device.syncNow();

  expect(device.select(selectSyncSummary)).toMatchObject({
    connection: 'offline',
    pendingCount: 1,
  });
});

describe('a first sync whose second page fails', () => {
  async function interruptFirstSync() {
    const network = { isFailing: true };
    const fixture = await createInterceptedFixture((config, send) => {
      if (network.isFailing && config.params?.since) throw new AxiosError('Network Error');
      return send({ ...config, params: { ...config.params, pageSize: 6 } });
    });
    return { ...fixture, network };
  }

  it('reports its progress and shows no partial lab', async () => {
    const { device } = await interruptFirstSync();

    expect(device.select(selectSessionStatus)).toBe('firstSync');
    expect(device.select(selectFirstSyncProgress)).toEqual({ phase: 'downloading', fraction: 0.5 });
  });

  it('continues with that page', async () => {
    const { server, device, network } = await interruptFirstSync();

    network.isFailing = false;
    await device.syncNow();

    expect(listRequests(server, '/sync/pull').filter(({ query }) => !query.since)).toHaveLength(1);
    expect(listSortedEntries(device)).toEqual(listSortedEntries(server));
  });
});
