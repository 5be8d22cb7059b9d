import { moveFish } from '../../tanks';
import { createChangeSet, createEvent, voidEvents } from '../../commands';
import { logDeath } from '../../health';
import { generateTestId, TestLab } from '../../testing';
import { isItemOfUser, listAttentionItems, setThresholds } from '..';

function hasWarning(lab: TestLab, kind: string): boolean {
  return listAttentionItems(lab.state, lab.getDate()).some((item) => item.kind === kind);
}

function logDeaths(lab: TestLab, dayOffsets: number[], cause = 'foundDead') {
  const { tank } = lab.addStockedTank();
  return dayOffsets.map((dayOffset) =>
    lab.runCommand(logDeath, {
      tankId: tank.id,
      count: 1,
      cause,
      at: `${lab.getDate(dayOffset)}T09:00:00.000Z`,
    }),
  );
}

it.each([
  [8, false],
  [8.01, true],
])('at pH %p, a water alert is %p', (value, expected) => {
  const lab = new TestLab();
  const reading = {
    id: generateTestId(),
    at: lab.now,
    rackId: lab.addRack().id,
    param: 'pH',
    value,
  };
  lab.applyChangeSet(
    createChangeSet(lab.getContext(), { events: [createEvent('waterReading', reading)] }),
  );

  expect(hasWarning(lab, 'waterAlert')).toBe(expected);
});

it.each([
  [899, false],
  [900, true],
])('with %p of 1,000 fish used, a limit warning is %p', (count, expected) => {
  const lab = new TestLab();
  const protocol = lab.insertRecord('protocol', {
    title: 'P',
    kind: 'animalProtocol',
    approvedFishLimit: 1_000,
  });
  lab.addStockedTank({ count, protocolId: protocol.id });

  expect(hasWarning(lab, 'protocolNearLimit')).toBe(expected);
});

it.each([
  [61, false],
  [60, true],
  [-1, true],
])('%p days before the expiry, an expiry warning is %p', (dayOffset, expected) => {
  const lab = new TestLab();
  const protocol = lab.insertRecord('protocol', {
    title: 'P',
    kind: 'animalProtocol',
    validUntil: lab.getDate(dayOffset),
  });
  lab.addStockedTank({ protocolId: protocol.id });

  expect(hasWarning(lab, 'protocolNearExpiry')).toBe(expected);
});

it('does not list an expired protocol without live fish', () => {
  const lab = new TestLab();
  lab.insertRecord('protocol', { title: 'P', kind: 'animalProtocol', validUntil: lab.getDate(-1) });

  expect(listAttentionItems(lab.state, lab.getDate())).toEqual([]);
});

it.each([
  [364, false],
  [365, true],
])('with a youngest stock of %p days, a renewal warning is %p', (ageDays, expected) => {
  const lab = new TestLab();
  lab.addStockedTank({ ageDays: 500 });
  lab.addStockedTank({ ageDays });

  expect(hasWarning(lab, 'strainDueForRenewal')).toBe(expected);
});

it.each([
  [540, false],
  [541, true],
])('at %p days, a retirement warning is %p', (ageDays, expected) => {
  const lab = new TestLab();
  lab.addStockedTank({ ageDays });

  expect(hasWarning(lab, 'stockPastRetirement')).toBe(expected);
});

it.each([
  [35, 90, false],
  [36, 90, true],
  [36, 89, false],
])('with %p fish of %p days in 3.5 L, a density warning is %p', (count, ageDays, expected) => {
  const lab = new TestLab();
  lab.addStockedTank({ count, ageDays });

  expect(hasWarning(lab, 'overstockedTank')).toBe(expected);
});

it('lists the most crowded tank first', () => {
  const lab = new TestLab();
  lab.addStockedTank({ count: 40 });
  lab.addStockedTank({ count: 30, tank: { volumeL: 1 } });

  const items = listAttentionItems(lab.state, lab.getDate());

  expect(items).toMatchObject([{ fishCount: 30 }, { fishCount: 40 }]);
});

it.each([
  [[0, 0, -1], false],
  [[0, -1, -7], false],
  [[0, -1, -6], true],
])('with fish found dead on days %p, a death warning is %p', (dayOffsets, expected) => {
  const lab = new TestLab();
  logDeaths(lab, dayOffsets);

  expect(hasWarning(lab, 'repeatedDeaths')).toBe(expected);
});

it('does not count the deaths of the previous stock of a tank', () => {
  const lab = new TestLab();
  logDeaths(lab, [-3, -2, -1]);
  const [{ id: tankId }] = lab.state.tank.getAll();
  lab.runCommand(logDeath, { tankId, count: 7, cause: 'euthanized' });

  lab.runCommand(moveFish, { tankId: lab.addStockedTank().tank.id, count: 10, target: { tankId } });

  expect(hasWarning(lab, 'repeatedDeaths')).toBe(false);
});

it('does not count euthanized fish as found dead', () => {
  const lab = new TestLab();
  logDeaths(lab, [0, -1, -2], 'euthanized');

  expect(hasWarning(lab, 'repeatedDeaths')).toBe(false);
});

it('does not count a voided death', () => {
  const lab = new TestLab();
  const [{ eventId }] = logDeaths(lab, [0, -1, -2]);

  lab.runCommand(voidEvents, { eventType: 'healthEvent', eventIds: [eventId] });

  expect(hasWarning(lab, 'repeatedDeaths')).toBe(false);
});

it.each([
  [0, false],
  [1, true],
])('%p days after the set-up, a parent warning is %p', (dayCount, expected) => {
  const lab = new TestLab();
  const { tank, stock } = lab.addStockedTank();
  lab.insertRecord('cross', {
    femaleStockId: stock.id,
    maleStockId: stock.id,
    femaleTankId: tank.id,
    maleTankId: tank.id,
    setupDate: lab.getDate(-dayCount),
    offspringStockId: generateTestId(),
  });

  expect(hasWarning(lab, 'parentsNotReturned')).toBe(expected);
});

it('applies a changed threshold', () => {
  const lab = new TestLab();
  lab.addStockedTank({ ageDays: 200 });

  lab.runCommand(setThresholds, { stockRetirementAgeDays: 199 });

  expect(hasWarning(lab, 'stockPastRetirement')).toBe(true);
});

it('attributes the items of a stock to its owner only', () => {
  const lab = new TestLab();
  lab.addStockedTank({ ageDays: 600, ownerId: lab.member.id });
  const items = listAttentionItems(lab.state, lab.getDate());

  expect(items.filter((item) => isItemOfUser(lab.state, item, lab.member.id))).toHaveLength(2);
  expect(items.filter((item) => isItemOfUser(lab.state, item, lab.otherMember.id))).toEqual([]);
});
