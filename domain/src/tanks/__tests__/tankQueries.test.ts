import { voidEvents } from '../../commands';
import {
  countRackFish,
  findPreviousStock,
  getAdjacentTanks,
  getTankDetail,
  listRackShelves,
  moveFish,
  suggestLabelCode,
} from '..';
import { logDeath, logSickness } from '../../health';
import { generateTestId, TestLab } from '../../testing';

it('describes a tank with its position and contents', () => {
  const lab = new TestLab();
  const { tank, stock } = lab.addStockedTank();
  expect(getTankDetail(lab.state, tank.id)).toMatchObject({
    position: 'A1',
    contents: { stock, owner: lab.member, strain: { name: 'AB' } },
  });
});

it('finds the later of two stocks that an empty tank has held', () => {
  const lab = new TestLab();
  const { tank } = lab.addStockedTank();
  const later = lab.addStockedTank();
  lab.runCommand(logDeath, { tankId: tank.id, count: 10 });
  lab.runCommand(moveFish, { tankId: later.tank.id, count: 10, target: { tankId: tank.id } });
  lab.runCommand(logDeath, { tankId: tank.id, count: 10 });
  expect(findPreviousStock(lab.state, tank.id, lab.getDate(0)).id).toBe(later.stock.id);
});

it('finds no previous stock 30 days after a tank was emptied', () => {
  const lab = new TestLab();
  const { tank } = lab.addStockedTank();
  lab.runCommand(logDeath, { tankId: tank.id, count: 10 });
  expect(findPreviousStock(lab.state, tank.id, lab.getDate(30))).toBeUndefined();
});

it('finds adjacent tanks across free slots and shelves', () => {
  const lab = new TestLab();
  const rackId = lab.addRack().id;
  const [next, previous, tank] = [
    [3, 1],
    [1, 2],
    [1, 5],
  ].map(([row, col]) => lab.addTank({ position: { rackId, row, col } }));
  expect(getAdjacentTanks(lab.state, tank.id)).toEqual({ previous, next });
});

it('lists a wide tank as one slot, and counts its fish once', () => {
  const lab = new TestLab();
  const rack = lab.addRack({ rows: 1, cols: 4 });
  lab.addStockedTank({ tank: { columnSpan: 2 } });
  const shelves = listRackShelves(lab.state, rack);
  expect(shelves[0].map((slot) => slot.position.col)).toEqual([1, 3, 4]);
  expect(countRackFish(shelves)).toBe(10);
});

describe('suggestLabelCode', () => {
  it.each([
    [[], 'T-0042'],
    [['T-0042'], 'T-0043'],
  ])('continues the solo sequence past the reserved codes %j', (reservedCodes, expected) => {
    const lab = new TestLab({ mode: 'solo' });
    lab.addTank({ labelCode: 't-0041' });
    expect(suggestLabelCode(lab.state, generateTestId, reservedCodes)).toBe(expected);
  });

  it('skips a random code that is in use', () => {
    const lab = new TestLab();
    lab.addTank({ labelCode: 'T-222222' });
    const ids = ['00000000-0000-4000-8000-000000000000', '00000000-0000-4000-8000-000000000001'];
    expect(suggestLabelCode(lab.state, () => ids.shift())).toBe('T-322222');
  });
});

it('finds no previous stock in voided events', () => {
  const lab = new TestLab();
  const tankId = lab.addTank().id;
  const move = lab.runCommand(moveFish, {
    tankId: lab.addStockedTank().tank.id,
    count: 4,
    target: { tankId },
  });
  const sickness = lab.runCommand(logSickness, { tankId, count: 1 });

  lab.runCommand(voidEvents, { eventType: 'healthEvent', eventIds: [sickness.eventId] });
  lab.runCommand(voidEvents, { eventType: 'countEvent', eventIds: [move.eventId] });

  expect(findPreviousStock(lab.state, tankId, lab.getDate())).toBeUndefined();
});
