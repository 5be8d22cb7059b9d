import { hasSicknessSince, listTankEvents, logDeath, logSickness } from '..';
import { findOpenAssignment } from '../../counts';
import { TestLab } from '../../testing';

let lab, tank, stock;

beforeEach(() => {
  lab = new TestLab();
  ({ tank, stock } = lab.addStockedTank());
});

describe('logDeath', () => {
  it.each([
    [undefined, 'foundDead'],
    ['euthanized', 'euthanized'],
  ])('stores the cause %s as %s', (cause, expected) => {
    const { eventId } = lab.runCommand(logDeath, { tankId: tank.id, count: 1, cause });
    expect(lab.getRow('healthEvent', eventId).cause).toBe(expected);
  });

  it.each([
    ['now', null],
    ['before the stock was entered', '2027-01-07T12:00:00.000Z'],
  ])('lowers the tank count when dated %s', (_title, at) => {
    lab.runCommand(logDeath, { tankId: tank.id, count: 3, at });
    expect(findOpenAssignment(lab.state, tank.id).count).toBe(7);
  });

  it('archives the stock and frees the tank at zero fish', () => {
    lab.runCommand(logDeath, { tankId: tank.id, count: 10 });
    expect(lab.getRow('stock', stock.id).status).toBe('archived');
    expect(lab.getRow('tank', tank.id)).toMatchObject({ state: 'empty', stockId: null });
  });

  it("is not dated before the stock's latest event on a slow clock", () => {
    lab.advanceClock(-30);
    const { eventId } = lab.runCommand(logDeath, { tankId: tank.id, count: 1 });
    expect(lab.getRow('healthEvent', eventId).at).toBe(stock.lastEventAt);
  });
});

describe('logSickness', () => {
  beforeEach(() => {
    lab.runCommand(logSickness, { tankId: tank.id, count: 2, sign: 'Lethargy' });
  });

  it('keeps the count', () => {
    expect(lab.getRow('stock', stock.id).currentCount).toBe(10);
  });

  it("comes first in the tank's events", () => {
    expect(listTankEvents(lab.state, stock.id, tank.id)).toMatchObject([
      { kind: 'sickness', sign: 'Lethargy', cause: null },
      { kind: 'assign' },
    ]);
  });

  it.each([
    [0, true],
    [1, false],
  ])('answers hasSicknessSince %i minutes later with %s', (minuteCount, expected) => {
    lab.advanceClock(minuteCount);
    expect(hasSicknessSince(lab.state, { stockId: stock.id, tankId: tank.id }, lab.now)).toBe(
      expected,
    );
  });
});

describe.each(Object.entries({ logDeath, logSickness }))('%s', (_name, command) => {
  it.each([
    ['a count above the tank count', () => ({ count: 12 }), 'countExceedsTank'],
    [
      'a tank that now holds another stock',
      () => ({ stockId: lab.addStockedTank().stock.id }),
      'stockNotFound',
    ],
    ['an empty tank', () => ({ tankId: lab.addTank().id }), 'stockNotFound'],
    ['a future time', () => ({ at: '2027-01-08T12:01:00.000Z' }), 'timeInFuture'],
    ['a time before the birth date', () => ({ at: '2025-01-01T00:00:00.000Z' }), 'timeBeforeBirth'],
  ])('refuses %s', (_title, getOverrides, expected) => {
    expect(lab.getErrorCode(command, { tankId: tank.id, count: 1, ...getOverrides() })).toBe(
      expected,
    );
  });
});
