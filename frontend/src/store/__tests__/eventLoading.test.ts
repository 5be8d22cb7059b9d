import { MemoryServer } from '@tankside/dev/memoryServer';
import { createTestDevice } from '@tankside/dev/testing/headless';
import { voidEvents } from '@tankside/domain/commands';
import { logDeath } from '@tankside/domain/health';

import { loadEventRange, loadStockEvents } from '..';
import { createHistoryFixture, OLD_TIME_RANGE } from './fixtures';

async function createSoloHistory() {
  const fixture = createHistoryFixture();
  return { ...fixture, device: await createTestDevice({ soloLab: fixture.lab }) };
}

it('loads the events of the last 35 days at start-up, but not older ones', async () => {
  const { device, recentEventId } = await createSoloHistory();

  await device.restart();

  expect(device.state.healthEvent.getAll().map((event) => event.id)).toEqual([recentEventId]);
});

it('loads the older events of a stock on demand', async () => {
  const { device, stock, oldEventId } = await createSoloHistory();

  await device.dispatch(loadStockEvents([stock.id]));

  expect(device.state.healthEvent.get(oldEventId)).toBeDefined();
});

it('loads the events of a time range on demand', async () => {
  const { device, oldEventId } = await createSoloHistory();

  await device.dispatch(loadEventRange(OLD_TIME_RANGE));

  expect(device.state.healthEvent.get(oldEventId)).toBeDefined();
});

it('counts the older events of a stock in a save', async () => {
  const { device, death, getFishCount } = await createSoloHistory();

  await device.runCommand(logDeath, death);

  expect(getFishCount(device)).toBe(7);
});

it('counts the older events of a stock when a pending change is replayed', async () => {
  const { lab, death, getFishCount } = createHistoryFixture('server');
  const server = new MemoryServer(lab);
  const device = await createTestDevice({ server, user: lab.member });
  server.setFailure('unreachable');
  await device.runCommand(logDeath, death);

  await device.restart();

  expect(getFishCount(device)).toBe(7);
});

it('does not replace a voided event with its older stored version', async () => {
  const { device, stock, oldEventId } = await createSoloHistory();
  await device.dispatch(loadStockEvents([stock.id]));
  await device.runCommand(voidEvents, { eventType: 'healthEvent', eventIds: [oldEventId] });
  await device.restart();

  await device.dispatch(loadEventRange(OLD_TIME_RANGE));

  expect(device.state.healthEvent.get(oldEventId).voidedAt).not.toBeNull();
});
