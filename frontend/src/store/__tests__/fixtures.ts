import { MemoryServer } from '@tankside/dev/memoryServer';
import { createTestDevice } from '@tankside/dev/testing/headless';
import {
  createChangeSet,
  createRecord,
  createSuccess,
  editRecord,
} from '@tankside/domain/commands';
import { logDeath } from '@tankside/domain/health';
import { listEntries } from '@tankside/domain/state';
import { TestLab } from '@tankside/domain/testing';
import { subDays } from 'date-fns/subDays';

export const OLD_TIME_RANGE = {
  start: '2024-02-01T00:00:00.000Z',
  end: '2024-03-01T00:00:00.000Z',
};

/** A lab with one tank of 10 fish that `lab.member` owns. `death` is the input for one death. */
export function createLabFixture(options = {}) {
  const lab = new TestLab({ now: new Date().toISOString(), ...options });
  const { tank, stock } = lab.addStockedTank();
  return {
    lab,
    tank,
    stock,
    death: { tankId: tank.id, stockId: stock.id, count: 1 },
    getFishCount: ({ state }) => state.stock.get(stock.id)?.currentCount,
  };
}

/** Adds one death in `OLD_TIME_RANGE` and one 34 days ago. */
export function createHistoryFixture(mode = 'solo') {
  const fixture = createLabFixture({ mode, now: OLD_TIME_RANGE.start });
  const { lab, death } = fixture;
  const oldEventId = lab.runCommand(logDeath, death).eventId;
  lab.now = subDays(new Date(), 34).toISOString();
  return { ...fixture, oldEventId, recentEventId: lab.runCommand(logDeath, death).eventId };
}

export async function createSoloFixture() {
  const fixture = createLabFixture({ mode: 'solo' });
  return { ...fixture, device: await createTestDevice({ soloLab: fixture.lab }) };
}

export async function createServerFixture(role = 'member') {
  const fixture = createLabFixture();
  const server = new MemoryServer(fixture.lab);
  const device = await createTestDevice({ server, user: fixture.lab[role] });
  return { ...fixture, server, device };
}

/** A command that edits any record. */
export function updateRecord(state, { type, id, ...changes }, context) {
  const records = [editRecord(type, state[type].get(id), changes)];
  return createSuccess([createChangeSet(context, { records })]);
}

/** A command whose one change set creates `count` strains of about 8 KB each. */
export function createLargeStrains(_state, { count }, context) {
  const records = Array.from({ length: count }, () => {
    const id = context.generateId();
    return createRecord('strain', { id, name: id, description: '🐟'.repeat(2_000) });
  });
  return createSuccess([createChangeSet(context, { records })]);
}

export function listSortedEntries({ state }) {
  const getKey = ({ type, data }) => type + data.id;
  return listEntries(state).sort((first, second) => (getKey(first) < getKey(second) ? -1 : 1));
}

export function listRequests(server, path) {
  return server.requests.filter((request) => request.path === path);
}

/** Lets all work that needs no timer finish. */
export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
