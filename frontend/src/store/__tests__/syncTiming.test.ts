import { logDeath } from '@tankside/domain/health';

import { selectSyncSummary } from '..';
import { createServerFixture, listRequests, updateRecord } from './fixtures';

beforeEach(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

async function createOfflineFixture() {
  const fixture = await createServerFixture();
  fixture.server.setFailure('unreachable');
  await jest.advanceTimersByTimeAsync(0);
  await fixture.device.runCommand(logDeath, fixture.death);
  return fixture;
}

it('backs off from 5 seconds to 5 minutes', async () => {
  const { server } = await createOfflineFixture();

  const delaysInSeconds = [];
  while (delaysInSeconds.length < 8) {
    const startTime = Date.now();
    const requestCount = server.requests.length;
    while (server.requests.length === requestCount) await jest.advanceTimersToNextTimerAsync();
    delaysInSeconds.push((Date.now() - startTime) / 1_000);
  }

  expect(delaysInSeconds).toEqual([5, 10, 20, 40, 80, 160, 300, 300]);
});

it('pushes at once when the network returns', async () => {
  const { server, device, getFishCount } = await createOfflineFixture();

  server.setFailure(null);
  device.adapters.network.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getFishCount(server)).toBe(9);
  expect(device.select(selectSyncSummary)).toMatchObject({ connection: 'online', pendingCount: 0 });
});

it.each(['/sync/push', '/auth/refresh'])(
  'pushes after the backoff if %s gets 429',
  async (path) => {
    const { server, device, death, getFishCount } = await createServerFixture();
    await jest.advanceTimersByTimeAsync(0);
    server.sessions.expireAccessTokens();
    server.failNextRequest('rateLimited', path);

    await device.runCommand(logDeath, death);
    await jest.advanceTimersByTimeAsync(4_999);
    expect(getFishCount(server)).toBe(10);
    await jest.advanceTimersByTimeAsync(1);

    expect(getFishCount(server)).toBe(9);
  },
);

it('does not pull while its push fails', async () => {
  const { server } = await createOfflineFixture();
  server.requests.length = 0;

  await jest.advanceTimersByTimeAsync(15_000);

  expect(server.requests.map((request) => request.path)).toEqual(['/sync/push', '/sync/push']);
});

it('goes offline when a push takes more than 15 seconds', async () => {
  const { server, device, death } = await createServerFixture();
  server.delayMs = 20_000;
  await device.runCommand(logDeath, death);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(device.select(selectSyncSummary).connection).toBe('syncing');
  await jest.advanceTimersByTimeAsync(1);

  expect(device.select(selectSyncSummary)).toMatchObject({
    connection: 'offline',
    pendingCount: 1,
  });
});

it('keeps an edit that is made during a slow push of the same record', async () => {
  const { server, device, stock } = await createServerFixture();
  server.delayMs = 3_000;
  await device.runCommand(updateRecord, { type: 'stock', id: stock.id, notes: 'first' });
  await jest.advanceTimersByTimeAsync(1_000);

  await device.runCommand(updateRecord, { type: 'stock', id: stock.id, notes: 'second' });
  const shownNotes = new Set();
  device.store.subscribe(() => shownNotes.add(device.state.stock.get(stock.id).notes));
  await jest.advanceTimersByTimeAsync(9_000);

  expect([...shownNotes]).toEqual(['second']);
  expect(server.state.stock.get(stock.id).notes).toBe('second');
});

it('shows a pulled change together with an edit that is still pending', async () => {
  const { lab, server, device, stock, death } = await createServerFixture();
  server.delayMs = 3_000;
  server.runCommand(logDeath, death, lab.manager);
  void device.syncNow();
  await jest.advanceTimersByTimeAsync(1_000);

  await device.runCommand(updateRecord, { type: 'stock', id: stock.id, notes: 'het' });
  await jest.advanceTimersByTimeAsync(2_000);

  expect(device.select(selectSyncSummary).pendingCount).toBe(1);
  expect(device.state.stock.get(stock.id)).toMatchObject({ currentCount: 9, notes: 'het' });
});

it('holds one pull open per 10 seconds while idle, and writes nothing', async () => {
  const { server, device } = await createServerFixture();
  await jest.advanceTimersByTimeAsync(0);
  const initialWriteCount = device.adapters.storage.writeCount;
  server.requests.length = 0;

  await jest.advanceTimersByTimeAsync(60_000);

  expect(listRequests(server, '/sync/pull')).toHaveLength(6);
  expect(device.adapters.storage.writeCount).toBe(initialWriteCount);
});

it('leaves no timer after a stop', async () => {
  const { device } = await createOfflineFixture();

  await device.stop();

  expect(jest.getTimerCount()).toBe(0);
});
