import fc from 'fast-check';

import { applyChangeSet, listRequiredEvents } from '..';
import { voidEvents } from '../../commands';
import { logDeath } from '../../health';
import { isEventEntry } from '../../model';
import { createLabState, listEntries } from '../../state';
import { deleteStock } from '../../stocks';
import { TestLab } from '../../testing';
import { simulateReplicas, stepsArbitrary } from './replicaSimulation';
import { addDistributedStock, buildEvent, pushEntries } from './syncFixtures';

let lab, tank, stock;

beforeEach(() => {
  lab = new TestLab();
  ({ tank, stock } = lab.addStockedTank());
});

function unloadEvents(state, keptStockIds = []) {
  return createLabState(
    listEntries(state).filter(
      (entry) => !isEventEntry(entry) || keptStockIds.includes(entry.data.stockId),
    ),
  );
}

/** Returns the rejection code, or the changed rows by type and ID. Generated IDs are sequential. */
function getApplyOutcome(state, changeSet, context) {
  let idCount = 0;
  const generateId = () => `${changeSet.id.slice(0, -12)}${String(idCount++).padStart(12, '0')}`;
  const { code, entries } = applyChangeSet(state, changeSet, { ...context, generateId });
  return code ?? Object.fromEntries(entries.map(({ type, data }) => [`${type}/${data.id}`, data]));
}

it('names the stock of an event that is not later than its last one', () => {
  const { changeSets } = lab.prepareCommand(logDeath, { tankId: tank.id, count: 1 });
  expect(listRequiredEvents(unloadEvents(lab.state), changeSets)).toEqual({
    stockIds: [stock.id],
    events: [],
  });
});

describe('a death later than every event of its stock', () => {
  const prepareDeath = (count) => {
    lab.advanceClock(1);
    return lab.prepareCommand(logDeath, { tankId: tank.id, count }).changeSets[0];
  };

  it('needs no events', () => {
    const changeSets = [prepareDeath(1), prepareDeath(9)];
    expect(listRequiredEvents(unloadEvents(lab.state), changeSets).stockIds).toEqual([]);
  });

  it('names the stock if an earlier death in the batch empties the tank', () => {
    const changeSets = [prepareDeath(10), prepareDeath(1)];
    expect(listRequiredEvents(unloadEvents(lab.state), changeSets).stockIds).toEqual([stock.id]);
  });

  it('names the stock if maxEventTime dates it back', () => {
    const required = listRequiredEvents(
      unloadEvents(lab.state),
      [prepareDeath(1)],
      stock.lastEventAt,
    );
    expect(required.stockIds).toEqual([stock.id]);
  });
});

it('names nothing that is loaded', () => {
  const { changeSets } = lab.prepareCommand(logDeath, { tankId: tank.id, count: 1 });
  expect(listRequiredEvents(lab.state, changeSets)).toEqual({ stockIds: [], events: [] });
});

it('names the source of a distributed stock that is deleted', () => {
  const stockId = addDistributedStock(lab, { stock, tank }).id;
  const { changeSets } = lab.prepareCommand(deleteStock, { stockId });
  expect(listRequiredEvents(unloadEvents(lab.state), changeSets).stockIds).toEqual([
    stockId,
    stock.id,
  ]);
});

it('names a reading that is voided', () => {
  const reading = buildEvent(lab, 'waterReading', { rackId: tank.rackId, param: 'pH', value: 7 });
  pushEntries(lab, { events: [reading] });
  const { changeSets } = lab.prepareCommand(voidEvents, {
    eventType: 'waterReading',
    eventIds: [reading.data.id],
  });
  expect(listRequiredEvents(unloadEvents(lab.state), changeSets).events).toEqual([
    { type: 'waterReading', id: reading.data.id, at: lab.now },
  ]);
});

it('makes applyChangeSet throw, not miscount, if the events are not loaded', () => {
  const { changeSets } = lab.prepareCommand(logDeath, { tankId: tank.id, count: 1 });
  expect(() => applyChangeSet(unloadEvents(lab.state), changeSets[0], lab.getContext())).toThrow(
    `events of stock ${stock.id}`,
  );
});

it('names enough for the same result as with every event loaded', () => {
  const checkPush = ({ previousState, changeSet, context }) => {
    const { stockIds } = listRequiredEvents(
      unloadEvents(previousState),
      [changeSet],
      context.maxEventTime,
    );
    expect(getApplyOutcome(unloadEvents(previousState, stockIds), changeSet, context)).toEqual(
      getApplyOutcome(previousState, changeSet, context),
    );
  };
  fc.assert(
    fc.property(stepsArbitrary, (steps) => simulateReplicas(steps, checkPush)),
    { numRuns: 25 },
  );
});

it('names enough for a whole batch', () => {
  const checkBatch = (steps, batchSize) => {
    const pushes = [];
    simulateReplicas(steps, (push) => pushes.push(push));
    const batch = pushes.slice(-batchSize);
    fc.pre(batch.length > 0);

    const { previousState, context } = batch[0];
    const { stockIds } = listRequiredEvents(
      unloadEvents(previousState),
      batch.map((push) => push.changeSet),
      context.maxEventTime,
    );
    let state = unloadEvents(previousState, stockIds);
    let completeState = previousState;
    for (const { changeSet } of batch) {
      const result = applyChangeSet(state, changeSet, context);
      const expected = applyChangeSet(completeState, changeSet, context);
      expect(result.code).toBe(expected.code);
      completeState = expected.state ?? completeState;
      state = result.state ?? state;
    }
  };
  fc.assert(fc.property(stepsArbitrary, fc.integer({ min: 2, max: 8 }), checkBatch), {
    numRuns: 25,
  });
});
