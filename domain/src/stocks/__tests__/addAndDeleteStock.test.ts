import { addStock, deleteStock } from '..';
import { voidEvents } from '../../commands';
import { listOpenAssignments } from '../../counts';
import { logDeath } from '../../health';
import { TestLab } from '../../testing';

let lab, tank, stock;

beforeEach(() => {
  lab = new TestLab();
  ({ tank, stock } = lab.addStockedTank());
});

describe('addStock', () => {
  const buildInput = (overrides = {}) => ({
    strainId: lab.addStrain('AB').id,
    birthDate: '2026-11-08',
    count: 20,
    target: { position: lab.findFreePosition() },
    ...overrides,
  });
  const addAndGetStock = (overrides, user = lab.admin) =>
    lab.getRow('stock', lab.runCommand(addStock, buildInput(overrides), user).stockId);

  it('creates an existing stock that its author owns', () => {
    expect(addAndGetStock({}, lab.member)).toMatchObject({
      origin: 'existing',
      ownerId: lab.member.id,
      initialCount: 20,
      currentCount: 20,
    });
  });

  it('assigns the fish to the target with their sex counts', () => {
    const tankId = lab.addTank().id;
    const { id } = addAndGetStock({ target: { tankId }, femaleCount: 12 });
    expect(listOpenAssignments(lab.state, id)).toMatchObject([
      { tankId, count: 20, femaleCount: 12 },
    ]);
  });

  it('defaults the code to the birth date and three characters', () => {
    expect(addAndGetStock({ code: ' ' }).code).toMatch(/^261108-[2-9A-Z]{3}$/);
  });

  it('accepts an archived parent', () => {
    lab.runCommand(logDeath, { tankId: tank.id, count: 10 });
    expect(addAndGetStock({ femaleParentId: stock.id }).femaleParentId).toBe(stock.id);
  });

  it("accepts a birth date that is today in the lab's time zone", () => {
    lab = new TestLab({ timeZone: 'Pacific/Auckland' });
    expect(addAndGetStock({ birthDate: '2027-01-09' }).birthDate).toBe('2027-01-09');
  });

  it.each([
    ['birthDateInFuture', () => ({ birthDate: lab.getDate(1) })],
    ['parentNotOlder', () => ({ birthDate: stock.birthDate, maleParentId: stock.id })],
    ['stockCodeTaken', () => ({ code: ` ${stock.code.toLowerCase()}` })],
    ['sexCountsExceedCount', () => ({ femaleCount: 11, maleCount: 10 })],
    ['targetOccupied', () => ({ target: { tankId: tank.id } })],
  ])('fails with %s', (expected, getOverrides) => {
    expect(lab.getErrorCode(addStock, buildInput(getOverrides()))).toBe(expected);
  });
});

describe('deleteStock', () => {
  it('soft-deletes the stock and frees its tank', () => {
    lab.runCommand(deleteStock, { stockId: stock.id });
    expect(lab.getRow('stock', stock.id)).toMatchObject({ deleted: true, currentCount: 0 });
    expect(lab.getRow('tank', tank.id).state).toBe('empty');
  });

  it('refuses a stock with a later event', () => {
    lab.runCommand(logDeath, { tankId: tank.id, count: 1 });
    expect(lab.getErrorCode(deleteStock, { stockId: stock.id })).toBe('stockInUse');
  });

  it('deletes a stock whose later event is voided', () => {
    const { eventId } = lab.runCommand(logDeath, { tankId: tank.id, count: 1 });
    lab.runCommand(voidEvents, { eventType: 'healthEvent', eventIds: [eventId] });
    lab.runCommand(deleteStock, { stockId: stock.id });
    expect(lab.getRow('stock', stock.id).deleted).toBe(true);
  });

  it('refuses a stock that is already deleted', () => {
    lab.runCommand(deleteStock, { stockId: stock.id });
    expect(lab.getErrorCode(deleteStock, { stockId: stock.id })).toBe('stockNotFound');
  });
});
