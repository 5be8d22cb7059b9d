import { distributeStock, editStock } from '..';
import { logDeath } from '../../health';
import { TestLab } from '../../testing';

let lab, tank, stock;

beforeEach(() => {
  lab = new TestLab();
  ({ tank, stock } = lab.addStockedTank({ ageDays: 400, count: 10 }));
});

function editAndGetStock(changes, user = lab.admin) {
  lab.runCommand(editStock, { stockId: stock.id, ...changes }, user);
  return lab.getRow('stock', stock.id);
}

const getErrorCode = (changes) => lab.getErrorCode(editStock, { stockId: stock.id, ...changes });
const addOffspring = (femaleParentId, ageDays) =>
  lab.addStockedTank({ femaleParentId, ageDays }).stock;

function addDistributedStock() {
  const groups = [{ target: { tankId: lab.addTank().id }, count: 4 }];
  const { stockIds } = lab.runCommand(distributeStock, { stockId: stock.id, groups });
  return lab.getRow('stock', stockIds[0]);
}

it('lets the owner hand a stock over', () => {
  const ownerId = lab.otherMember.id;
  expect(editAndGetStock({ ownerId }, lab.member).ownerId).toBe(ownerId);
});

it('replaces a cleared code with the default', () => {
  editAndGetStock({ code: 'F-17' });
  expect(editAndGetStock({ code: '' }).code).toBe(stock.code);
});

it("refuses another stock's code", () => {
  expect(getErrorCode({ code: lab.addStockedTank().stock.code })).toBe('stockCodeTaken');
});

it('edits other fields while another stock has the same code', () => {
  lab.insertRecord('stock', stock);
  expect(editAndGetStock({ notes: 'Not bleached' }).notes).toBe('Not bleached');
});

it('refuses a change to a field that a distributed stock inherits', () => {
  const stockId = addDistributedStock().id;
  expect(getErrorCode({ stockId, birthDate: lab.getDate(-390) })).toBe('fieldInherited');
});

describe('parents', () => {
  it.each([
    ['the stock itself', () => stock],
    ['a grandchild', () => addOffspring(addOffspring(stock.id, 250).id, 100)],
    [
      'the offspring of a stock distributed from it',
      () => addOffspring(addDistributedStock().id, 100),
    ],
  ])('cannot be %s', (_name, getParent) => {
    expect(getErrorCode({ maleParentId: getParent().id })).toBe('ancestryCycle');
  });

  it('must be older', () => {
    const maleParentId = lab.addStockedTank({ ageDays: 400 }).stock.id;
    expect(getErrorCode({ maleParentId })).toBe('parentNotOlder');
  });

  it('can be archived', () => {
    const parent = lab.addStockedTank({ ageDays: 600, count: 1 });
    lab.runCommand(logDeath, { tankId: parent.tank.id, count: 1 });
    expect(editAndGetStock({ maleParentId: parent.stock.id }).maleParentId).toBe(parent.stock.id);
  });
});

it.each([
  ['its own', () => stock],
  ["a distributed stock's", addDistributedStock],
])('keeps the birth date before that of %s offspring', (_name, getParent) => {
  const { birthDate } = addOffspring(getParent().id, 100);
  expect(getErrorCode({ birthDate })).toBe('offspringNotYounger');
});

describe('initialCount, after 4 deaths', () => {
  beforeEach(() => {
    lab.runCommand(logDeath, { tankId: tank.id, count: 4 });
  });

  it('changes the current count', () => {
    expect(editAndGetStock({ initialCount: 15 }).currentCount).toBe(11);
  });

  it.each([
    [4, undefined],
    [3, 'initialCountTooLow'],
  ])('lowered to %i gives %s', (initialCount, expected) => {
    expect(getErrorCode({ initialCount })).toBe(expected);
  });
});
