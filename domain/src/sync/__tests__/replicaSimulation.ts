import fc from 'fast-check';

import { applyChangeSet } from '..';
import { createChangeSet, createSuccess, editRecord, voidEvents } from '../../commands';
import { logDeath } from '../../health';
import { addStock, deleteStock } from '../../stocks';
import {
  createTank,
  moveFish,
  moveTank,
  recountFish,
  relabelTank,
  resizeTank,
  retireTank,
} from '../../tanks';
import { TestLab } from '../../testing';
import { distributeUnchecked } from './syncFixtures';

const REPLICA_COUNT = 3;

function editUnchecked(_state, [type, row, changes], context) {
  return createSuccess([createChangeSet(context, { records: [editRecord(type, row, changes)] })]);
}

/** Each returns a command and its input. */
const ACTIONS = {
  logDeath: ({ fish }) => [logDeath, fish],
  logEarlierDeath: ({ fish, earlierTime }) => [logDeath, { ...fish, at: earlierTime }],
  recountFish: ({ fish, count }) => [recountFish, { ...fish, count: count - 1 }],
  moveFish: ({ fish, tank }) => [moveFish, { ...fish, target: { tankId: tank.id } }],
  moveFishToSlot: ({ fish, position }) => [moveFish, { ...fish, target: { position } }],
  distributeFish: ({ fish, tank }) => [distributeUnchecked, { ...fish, targetTankId: tank.id }],
  voidDeath: ({ selectRow }) => [
    voidEvents,
    { eventType: 'healthEvent', eventIds: [selectRow('healthEvent')?.id] },
  ],
  voidCountEvent: ({ selectRow }) => [
    voidEvents,
    { eventType: 'countEvent', eventIds: [selectRow('countEvent')?.id] },
  ],
  addStock: ({ selectRow, tank, count }) => [
    addStock,
    {
      strainId: selectRow('strain').id,
      birthDate: '2026-12-01',
      count,
      target: { tankId: tank.id },
    },
  ],
  deleteStock: ({ stock }) => [deleteStock, { stockId: stock.id }],
  undeleteStock: ({ stock }) => [editUnchecked, ['stock', stock, { deleted: false }]],
  editInitialCount: ({ stock, count }) => [
    editUnchecked,
    ['stock', stock, { initialCount: count }],
  ],
  editParent: ({ stock, selectRow }) => [
    editUnchecked,
    ['stock', stock, { maleParentId: selectRow('stock').id }],
  ],
  editStrainId: ({ stock, selectRow }) => [
    editUnchecked,
    ['stock', stock, { strainId: selectRow('strain').id }],
  ],
  deleteStrain: ({ selectRow }) => [
    editUnchecked,
    ['strain', selectRow('strain'), { deleted: true }],
  ],
  deleteRack: ({ selectRow }) => [editUnchecked, ['rack', selectRow('rack'), { deleted: true }]],
  deleteRoom: ({ selectRow }) => [editUnchecked, ['room', selectRow('room'), { deleted: true }]],
  deleteTank: ({ tank }) => [editUnchecked, ['tank', tank, { deleted: true }]],
  resizeRack: ({ selectRow, position }) => [
    editUnchecked,
    ['rack', selectRow('rack'), { cols: position.col }],
  ],
  createTank: ({ position, labelCode, size }) => [createTank, { position, labelCode, ...size }],
  moveTank: ({ tank, position }) => [moveTank, { tankId: tank.id, position }],
  resizeTank: ({ tank, size }) => [resizeTank, { tankId: tank.id, ...size }],
  relabelTank: ({ tank, labelCode }) => [relabelTank, { tankId: tank.id, labelCode }],
  retireTank: ({ tank }) => [retireTank, { tankId: tank.id }],
};

export const stepsArbitrary = fc.array(
  fc.noBias(
    fc.record({
      replicaIndex: fc.nat(REPLICA_COUNT - 1),
      actionName: fc.constantFrom(...Object.keys(ACTIONS)),
      stockIndex: fc.nat(59),
      rowIndex: fc.nat(59),
      count: fc.integer({ min: 1, max: 15 }),
      clockSkewMinutes: fc.integer({ min: -5, max: 5 }),
      isOnline: fc.constantFrom(false, false, false, true),
    }),
  ),
  { maxLength: 80, size: 'max' },
);

const addMinutes = (timestamp, minuteCount) =>
  new Date(Date.parse(timestamp) + minuteCount * 60_000).toISOString();

function selectOperands(state, { stockIndex, rowIndex, count }, now) {
  const selectRow = (type, index = rowIndex) => {
    const rows = state[type].getAllIncludingDeleted();
    return rows[index % rows.length];
  };
  const stock = selectRow('stock', stockIndex);
  const assignments = state.tankAssignment
    .getAll()
    .filter(({ stockId, to }) => stockId === stock.id && to === null);
  const group = assignments[rowIndex % assignments.length] ?? {
    tankId: null,
    count: stock.unassignedCount,
  };
  return {
    selectRow,
    stock,
    count,
    tank: selectRow('tank'),
    fish: { stockId: stock.id, tankId: group.tankId, count: Math.min(count, group.count) },
    position: { rackId: selectRow('rack', stockIndex).id, row: 1, col: 1 + (count % 5) },
    labelCode: `L-${count % 3}`,
    size: { volumeL: 3, columnSpan: 1 + (count % 2) },
    earlierTime: addMinutes(now, -rowIndex),
  };
}

/** Runs `steps` on replicas that sync now and then, and calls `checkPush` for each pushed change set. */
export function simulateReplicas(steps, checkPush) {
  const server = new TestLab();
  server.addStockedTank();
  server.addStockedTank({ strainName: 'TU' });
  server.addTank();
  server.addStrain('WIK');
  server.addRack({ room: { name: 'Nursery' } });
  const replicas = Array.from({ length: REPLICA_COUNT }, () => ({
    state: server.state,
    outbox: [],
  }));

  const syncReplica = (replica) => {
    for (const changeSet of replica.outbox.splice(0)) {
      const previousState = server.state;
      const context = { ...server.getContext(), maxEventTime: server.now };
      const result = applyChangeSet(previousState, changeSet, context);
      server.state = result.state ?? previousState;
      checkPush({ previousState, state: server.state, changeSet, context, result });
    }
    replica.state = server.state;
  };

  for (const step of steps) {
    server.advanceClock(1);
    const replica = replicas[step.replicaIndex];
    const context = { ...server.getContext(), now: addMinutes(server.now, step.clockSkewMinutes) };
    const [command, input] = ACTIONS[step.actionName](
      selectOperands(replica.state, step, context.now),
    );
    for (const changeSet of command(replica.state, input, context).changeSets ?? []) {
      const result = applyChangeSet(replica.state, changeSet, context);
      if (result.status !== 200) break;
      replica.state = result.state;
      replica.outbox.push(changeSet);
    }
    if (step.isOnline) syncReplica(replica);
  }
  replicas.forEach(syncReplica);
}
