import { MemoryServer } from '@tankside/dev/memoryServer';
import { createTestDevice } from '@tankside/dev/testing/headless';
import { voidEvents } from '@tankside/domain/commands';
import { listOpenAssignments } from '@tankside/domain/counts';
import { logDeath } from '@tankside/domain/health';
import { createStrain } from '@tankside/domain/strains';
import { recountFish } from '@tankside/domain/tanks';

import { loadEventRange, loadStockEvents, selectIsEventRangeLoaded } from '..';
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

it('leaves the other event types of a time range in storage', async () => {
  const { device } = await createSoloHistory();

  await device.dispatch(loadEventRange(OLD_TIME_RANGE, ['healthEvent']));

  expect(device.state.countEvent.getAll()).toEqual([]);
});

it.each([
  ['healthEvent', true],
  ['countEvent', false],
])('after a load of health events, reports %s as loaded: %s', async (eventType, expected) => {
  const { device } = await createSoloHistory();

  await device.dispatch(loadEventRange(OLD_TIME_RANGE, ['healthEvent']));

  const state = device.store.getState();
  expect(selectIsEventRangeLoaded(state, OLD_TIME_RANGE, [eventType])).toBe(expected);
});

it('counts the older events of a stock in a save', async () => {
  const { device, death } = await createSoloHistory();

  const { eventId } = await device.runCommand(recountFish, { tankId: death.tankId, count: 7 });

  expect(device.state.countEvent.get(eventId).recountDifference).toBe(-1);
});

it('counts the older events of a stock when a pending change is replayed', async () => {
  const { lab, death } = createHistoryFixture('server');
  const server = new MemoryServer(lab);
  const device = await createTestDevice({ server, user: lab.member });
  server.setFailure('unreachable');
  const { eventId } = await device.runCommand(recountFish, { tankId: death.tankId, count: 7 });

  await device.restart();

  expect(device.state.countEvent.get(eventId).recountDifference).toBe(-1);
});

it('does not replace a voided event with its older stored version', async () => {
  const { device, stock, oldEventId } = await createSoloHistory();
  await device.dispatch(loadStockEvents([stock.id]));
  await device.runCommand(voidEvents, { eventType: 'healthEvent', eventIds: [oldEventId] });
  await device.restart();

  await device.dispatch(loadEventRange(OLD_TIME_RANGE));

  expect(device.state.healthEvent.get(oldEventId).voidedAt).not.toBeNull();
});

describe('an assignment that closed after it was stored', () => {
  async function createClosedAssignment() {
    const { device, stock, death, getFishCount } = await createSoloHistory();
    const [{ id: assignmentId }] = listOpenAssignments(device.state, stock.id);
    const { eventId } = await device.runCommand(logDeath, {
      ...death,
      count: getFishCount(device),
    });
    // Enough saves for a compaction.
    for (let index = 0; index < 200; index++)
      await device.runCommand(createStrain, { name: `Line ${index}` });
    await device.restart();
    return { device, stock, assignmentId, eventId };
  }

  it('is not loaded at start-up', async () => {
    const { device, assignmentId } = await createClosedAssignment();

    expect(device.state.tankAssignment.get(assignmentId)).toBeUndefined();
  });

  it('is loaded with the events of its stock', async () => {
    const { device, stock, assignmentId } = await createClosedAssignment();

    await device.dispatch(loadStockEvents([stock.id]));

    expect(device.state.tankAssignment.get(assignmentId).count).toBe(0);
  });

  it('is loaded with the count events of its time range', async () => {
    const { device, assignmentId } = await createClosedAssignment();

    await device.dispatch(loadEventRange(OLD_TIME_RANGE, ['countEvent']));

    expect(device.state.tankAssignment.get(assignmentId).count).toBe(0);
  });

  it('opens again when its last death is voided', async () => {
    const { device, assignmentId, eventId } = await createClosedAssignment();

    await device.runCommand(voidEvents, { eventType: 'healthEvent', eventIds: [eventId] });

    expect(device.state.tankAssignment.get(assignmentId)).toMatchObject({ count: 8, to: null });
  });
});
