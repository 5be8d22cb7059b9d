import { voidEvents } from '../../commands';
import { findOpenAssignment } from '../../counts';
import { logDeath } from '../../health';
import { addStock } from '../../stocks';
import { createTank, moveFish, recountFish } from '../../tanks';
import { generateTestId, TestLab } from '../../testing';
import {
  addProtocol,
  addTransfer,
  buildEvent,
  buildSpawn,
  buildTransferEvent,
  pushEdit,
  pushEntries,
  pushPrepared,
} from './syncFixtures';

let lab, tank, stock;

beforeEach(() => {
  lab = new TestLab();
  ({ tank, stock } = lab.addStockedTank());
});

const getCurrentCount = (stockId = stock.id) => lab.getRow('stock', stockId).currentCount;

describe('two devices that each log 6 deaths among 10 fish', () => {
  let deaths;

  beforeEach(() => {
    deaths = [6, 6].map((count) => lab.prepareCommand(logDeath, { tankId: tank.id, count }));
    deaths.forEach((death) => pushPrepared(lab, death));
  });

  it('keeps both events', () => {
    expect(getCurrentCount()).toBe(-2);
  });

  it('has 4 fish in the tank after one is voided', () => {
    lab.runCommand(voidEvents, { eventType: 'healthEvent', eventIds: [deaths[0].value.eventId] });
    expect(findOpenAssignment(lab.state, tank.id).count).toBe(4);
  });
});

describe.each([
  ['first', [0, 1]],
  ['second', [1, 0]],
])('a death that syncs %s', (_title, pushOrder) => {
  it('does not lower a later recount', () => {
    const results = [lab.prepareCommand(logDeath, { tankId: tank.id, count: 2 })];
    lab.advanceClock(5);
    results.push(lab.prepareCommand(recountFish, { tankId: tank.id, count: 8 }));

    pushOrder.forEach((index) => pushPrepared(lab, results[index]));

    expect(getCurrentCount()).toBe(8);
    expect(lab.getRow('countEvent', results[1].value.eventId).recountDifference).toBe(0);
  });

  it.each([-5, 5])(
    'leaves 9 in the new tank when all are moved %i minutes from it',
    (minuteCount) => {
      const target = { tankId: lab.addTank().id };
      lab.advanceClock(10);
      const results = [lab.prepareCommand(logDeath, { tankId: tank.id, count: 1 })];
      lab.advanceClock(minuteCount);
      results.push(lab.prepareCommand(moveFish, { tankId: tank.id, count: 10, target }));

      pushOrder.forEach((index) => pushPrepared(lab, results[index]));

      expect(findOpenAssignment(lab.state, target.tankId).count).toBe(9);
    },
  );
});

describe('two stocks put in one tank', () => {
  let tankId, firstStockId, secondStockId;

  beforeEach(() => {
    tankId = lab.addTank().id;
    const { strainId, birthDate } = stock;
    const results = [5, 7].map((count) =>
      lab.prepareCommand(addStock, { strainId, birthDate, count, target: { tankId } }),
    );
    results.forEach((result) => pushPrepared(lab, result));
    [firstStockId, secondStockId] = results.map((result) => result.value.stockId);
  });

  it('gives the tank to the first', () => {
    expect(lab.getRow('tank', tankId).stockId).toBe(firstStockId);
  });

  it('keeps the fish of the second without a tank', () => {
    expect(lab.getRow('stock', secondStockId)).toMatchObject({
      currentCount: 7,
      unassignedCount: 7,
      status: 'live',
    });
  });

  it('does not return the second to the tank when it becomes free', () => {
    lab.runCommand(logDeath, { tankId, count: 5 });
    lab.runCommand(logDeath, { tankId: null, stockId: secondStockId, count: 1 });
    expect(lab.getRow('tank', tankId).stockId).toBeNull();
  });
});

describe('two new tanks', () => {
  function createTanksConcurrently(...inputs) {
    const results = inputs.map(({ col, labelCode, columnSpan = 1 }) =>
      lab.prepareCommand(createTank, {
        position: { rackId: tank.rackId, row: 2, col },
        labelCode,
        columnSpan,
        volumeL: 3,
      }),
    );
    results.forEach((result) => pushPrepared(lab, result));
    return results.map((result) => lab.getRow('tank', result.value.tankId));
  }

  it('clears the position of the second if they overlap', () => {
    expect(
      createTanksConcurrently(
        { col: 1, labelCode: 'A', columnSpan: 2 },
        { col: 2, labelCode: 'B' },
      ),
    ).toMatchObject([{ col: 1 }, { rackId: null, row: null, col: null, labelCode: 'B' }]);
  });

  it('clears the label of the second if they share one', () => {
    expect(
      createTanksConcurrently({ col: 1, labelCode: 'A' }, { col: 2, labelCode: 'a' }),
    ).toMatchObject([{ labelCode: 'A' }, { labelCode: null, col: 2 }]);
  });
});

describe('a spawn', () => {
  it('is accepted past the limit of its protocol', () => {
    const protocolId = addProtocol(lab, { approvedFishLimit: 40 }).id;
    pushEntries(lab, buildSpawn(lab, stock, lab.addTank().id, { protocolId }));
    expect(pushEntries(lab, buildSpawn(lab, stock, lab.addTank().id, { protocolId }))).toBe(
      'accepted',
    );
  });

  it('is accepted after its parent has died', () => {
    lab.runCommand(logDeath, { tankId: tank.id, count: 10 });
    expect(pushEntries(lab, buildSpawn(lab, stock, lab.addTank().id))).toBe('accepted');
  });

  it('gets 409 when a member raises one clutch twice with different counts', () => {
    const id = generateTestId();
    const outcomes = [50, 60].map((initialCount) =>
      pushEntries(lab, buildSpawn(lab, stock, lab.addTank().id, { id, initialCount }), lab.member),
    );
    expect(outcomes).toEqual(['accepted', '409 staleVersion']);
  });
});

describe('a transfer', () => {
  function completeExport(transfer) {
    const removal = buildEvent(lab, 'countEvent', {
      kind: 'export',
      stockId: stock.id,
      tankId: tank.id,
      count: 4,
      transferId: transfer.id,
    });
    return pushEntries(lab, { events: [buildTransferEvent(lab, transfer, 'complete'), removal] });
  }

  function completeImport(transfer, tankId) {
    const { records, events } = buildSpawn(lab, stock, tankId, {
      id: transfer.stockIds[0],
      origin: 'imported',
    });
    return pushEntries(lab, {
      records,
      events: [...events, buildTransferEvent(lab, transfer, 'complete')],
    });
  }

  it('takes its state from its event', () => {
    const transfer = addTransfer(lab, 'export', stock.id);
    completeExport(transfer);
    expect(lab.getRow('transfer', transfer.id)).toMatchObject({
      state: 'completed',
      closedBy: lab.admin.id,
      version: 1,
    });
  });

  it('exports its fish once when completed twice', () => {
    const transfer = addTransfer(lab, 'export', stock.id);
    completeExport(transfer);
    expect(completeExport(transfer)).toBe('409 transferClosed');
    expect(getCurrentCount()).toBe(6);
  });

  it('cannot be completed after it is cancelled', () => {
    const transfer = addTransfer(lab, 'export', stock.id);
    pushEntries(lab, { events: [buildTransferEvent(lab, transfer, 'cancel')] });
    expect(completeExport(transfer)).toBe('409 transferClosed');
  });

  it.each([
    [{ fishCount: 9 }, '409 transferClosed'],
    [{ deleted: true }, '409 recordInUse'],
    [{ permitNo: 'P-2' }, 'accepted'],
  ])('answers the edit %j after completion with %s', (changes, expected) => {
    const transfer = addTransfer(lab, 'export', stock.id);
    completeExport(transfer);
    expect(pushEdit(lab, 'transfer', transfer, changes)).toBe(expected);
  });

  it('applies the later events of the device whose import was a duplicate', () => {
    const stockId = generateTestId();
    const transfer = addTransfer(lab, 'import', stockId);
    const tankId = lab.addTank().id;
    completeImport(transfer, lab.addTank().id);
    expect(completeImport(transfer, tankId)).toBe('409 staleVersion');

    pushEntries(lab, {
      events: [buildEvent(lab, 'healthEvent', { kind: 'death', stockId, tankId, count: 1 })],
    });

    expect(lab.getRow('stock', stockId)).toMatchObject({ currentCount: 49, unassignedCount: 0 });
  });
});

describe('two edits of one record', () => {
  beforeEach(() => {
    pushEdit(lab, 'stock', stock, { notes: 'first' });
  });

  it('keeps the stored edit on a version tie', () => {
    expect(pushEdit(lab, 'stock', stock, { notes: 'second' })).toBe('409 staleVersion');
    expect(lab.getRow('stock', stock.id).notes).toBe('first');
  });

  it('writes only the changedFields of a higher version', () => {
    pushEdit(lab, 'stock', { ...stock, version: 2 }, { genotype: 'het' });
    expect(lab.getRow('stock', stock.id)).toMatchObject({
      notes: 'first',
      genotype: 'het',
      version: 3,
    });
  });

  it('writes every field of a higher version without changedFields', () => {
    pushEntries(lab, {
      records: [{ type: 'stock', data: { ...stock, version: 3, genotype: 'het' } }],
    });
    expect(lab.getRow('stock', stock.id)).toMatchObject({ notes: '', genotype: 'het' });
  });
});

it('keeps both an edit and a concurrent death', () => {
  lab.runCommand(logDeath, { tankId: tank.id, count: 1 });
  pushEdit(lab, 'stock', stock, { notes: 'GFP+' });
  expect(lab.getRow('stock', stock.id)).toMatchObject({ notes: 'GFP+', currentCount: 9 });
});
