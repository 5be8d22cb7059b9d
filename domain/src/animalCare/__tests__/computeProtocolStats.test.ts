import { voidEvents } from '../../commands';
import { logDeath, logSickness } from '../../health';
import { editStock } from '../../stocks';
import { recountFish } from '../../tanks';
import { TestLab } from '../../testing';
import { computeProtocolStats, listProtocolEvents } from '..';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

let lab, protocolId, tankId;

beforeEach(() => {
  lab = new TestLab({ timeZone: 'America/New_York' });
  protocolId = lab.insertRecord('protocol', { title: 'Colony', kind: 'animalProtocol' }).id;
  tankId = lab.addStockedTank({ protocolId, count: 100 }).tank.id;
});

function getTotals(range = JANUARY) {
  return computeProtocolStats(lab.state, range).protocols[0];
}

it('sums the deaths by cause', () => {
  lab.runCommand(logDeath, { tankId, count: 2 });
  lab.runCommand(logDeath, { tankId, count: 3 });
  lab.runCommand(logDeath, { tankId, count: 7, cause: 'euthanized' });
  lab.runCommand(logSickness, { tankId, count: 4 });

  expect(getTotals()).toMatchObject({
    deathCount: 12,
    deathCountsByCause: { foundDead: 5, euthanized: 7, missing: 0 },
  });
});

it('leaves out a voided death', () => {
  const { eventId } = lab.runCommand(logDeath, { tankId, count: 2 });
  lab.runCommand(voidEvents, { eventType: 'healthEvent', eventIds: [eventId] });

  expect(getTotals().deathCount).toBe(0);
});

it('reports the net recount difference apart from the deaths', () => {
  lab.runCommand(recountFish, { tankId, count: 90 });
  lab.runCommand(recountFish, { tankId, count: 93 });

  expect(getTotals()).toMatchObject({ recountDifference: -7, deathCount: 0, liveCount: 93 });
});

it('bounds the period by the days of the lab time zone', () => {
  lab.runCommand(logDeath, { tankId, count: 1, at: '2026-12-01T04:59:59.999Z' });
  lab.runCommand(logDeath, { tankId, count: 2, at: '2026-12-01T05:00:00.000Z' });
  lab.runCommand(logDeath, { tankId, count: 4, at: '2027-01-01T04:59:59.999Z' });
  lab.runCommand(logDeath, { tankId, count: 8, at: '2027-01-01T05:00:00.000Z' });

  expect(getTotals({ from: '2026-12-01', to: '2026-12-31' }).deathCount).toBe(6);
});

it('puts each death in its calendar month', () => {
  lab.runCommand(logDeath, { tankId, count: 1, at: '2026-12-01T04:59:59.999Z' });
  lab.runCommand(logDeath, { tankId, count: 2, at: '2026-12-01T05:00:00.000Z' });
  lab.runCommand(logDeath, { tankId, count: 4 });

  const { intervals } = computeProtocolStats(lab.state, { from: '2026-09-15', to: '2027-01-08' });

  expect(intervals.map(({ from, to, deathCount }) => [from, to, deathCount])).toEqual([
    ['2026-09-15', '2026-09-30', 0],
    ['2026-10-01', '2026-10-31', 0],
    ['2026-11-01', '2026-11-30', 1],
    ['2026-12-01', '2026-12-31', 2],
    ['2027-01-01', '2027-01-08', 4],
  ]);
});

it.each([
  ['2026-11-01', 'week', 11],
  ['2026-02-01', 'month', 12],
  ['2024-01-01', 'year', 4],
])('divides a period from %s by %s', (from, expectedUnit, expectedCount) => {
  const { intervalUnit, intervals } = computeProtocolStats(lab.state, { from, to: '2027-01-08' });

  expect([intervalUnit, intervals.length]).toEqual([expectedUnit, expectedCount]);
});

it('counts the stocks without a protocol on their own', () => {
  lab.runCommand(logDeath, { tankId: lab.addStockedTank({ count: 10 }).tank.id, count: 3 });

  expect(computeProtocolStats(lab.state, JANUARY)).toMatchObject({
    protocols: [{ deathCount: 0 }],
    withoutProtocol: { liveCount: 7, deathCount: 3 },
    total: { deathCount: 3 },
  });
});

it('lists only the events of the protocol, newest first', () => {
  lab.runCommand(logDeath, { tankId, count: 1, at: '2027-01-02T12:00:00.000Z' });
  lab.runCommand(logDeath, { tankId, count: 2 });
  lab.runCommand(logDeath, { tankId: lab.addStockedTank().tank.id, count: 3 });

  expect(listProtocolEvents(lab.state, { ...JANUARY, protocolId }).deaths).toMatchObject([
    { count: 2 },
    { count: 1 },
  ]);
});

it('lists a death that was logged on the same day after an earlier listing', () => {
  lab.runCommand(logDeath, { tankId, count: 1 });
  listProtocolEvents(lab.state, JANUARY);

  lab.runCommand(logDeath, { tankId, count: 2 });

  expect(listProtocolEvents(lab.state, JANUARY).deaths).toMatchObject([{ count: 2 }, { count: 1 }]);
});

it('lists recounts without the other count events', () => {
  lab.runCommand(recountFish, { tankId, count: 7 });

  expect(listProtocolEvents(lab.state, JANUARY).recounts).toMatchObject([{ kind: 'recount' }]);
});

describe('with cached sums of 40 deaths', () => {
  let eventId;

  beforeEach(() => {
    [{ eventId }] = Array.from({ length: 40 }, () =>
      lab.runCommand(logDeath, { tankId, count: 1 }),
    );
    getTotals();
  });

  it('subtracts a death that is voided', () => {
    lab.runCommand(voidEvents, { eventType: 'healthEvent', eventIds: [eventId] });

    expect(computeProtocolStats(lab.state, JANUARY)).toMatchObject({
      protocols: [{ deathCount: 39 }],
      total: { deathCount: 39 },
    });
  });

  it('follows a corrected protocol', () => {
    lab.runCommand(editStock, { stockId: lab.getRow('tank', tankId).stockId, protocolId: null });

    expect(getTotals().deathCount).toBe(0);
  });

  it('does not reuse them for another period', () => {
    expect(getTotals({ from: '2027-01-01', to: '2027-01-07' }).deathCount).toBe(0);
  });
});
