import {
  listHealthEvents,
  logDeath,
  logSickness,
  sumHealthEvents,
  sumHealthEventsByWeek,
  sumHealthEventsByStock,
} from '..';
import { voidEvents } from '../../commands';
import { getTimeRange } from '../../dates';
import { TestLab } from '../../testing';

const TIME_ZONE = 'America/New_York';
const DATE_RANGE = { from: '2026-12-30', to: '2027-01-07' };

function createLogFixture() {
  const lab = new TestLab({ timeZone: TIME_ZONE });
  const { tank } = lab.addStockedTank();
  const addDeath = (input) =>
    lab.runCommand(logDeath, {
      tankId: tank.id,
      count: 1,
      at: '2027-01-05T12:00:00.000Z',
      ...input,
    }).eventId;
  const listEvents = (stockId?, tankId?) =>
    listHealthEvents(lab.state, getTimeRange(DATE_RANGE, TIME_ZONE), stockId, tankId);
  return { lab, tank, addDeath, listEvents };
}

it('includes both days at the ends of the period, in the time zone of the lab', () => {
  const { addDeath, listEvents } = createLogFixture();
  addDeath({ at: '2026-12-30T04:59:00.000Z' });
  const firstId = addDeath({ at: '2026-12-30T05:00:00.000Z' });
  const lastId = addDeath({ at: '2027-01-08T04:59:00.000Z' });
  addDeath({ at: '2027-01-08T05:00:00.000Z' });

  expect(listEvents().map((event) => event.id)).toEqual([lastId, firstId]);
});

it('lists the newest event first, whatever the order of entry', () => {
  const lab = new TestLab();
  const tankId = lab.addStockedTank().tank.id;
  for (const time of ['06T09', '07T09', '05T09', '06T15'])
    lab.runCommand(logDeath, { tankId, count: 1, at: `2027-01-${time}:00:00.000Z` });

  const events = listHealthEvents(lab.state, { start: '2027-01-01T00:00:00.000Z', end: lab.now });

  expect(events.map(({ at }) => at.slice(8, 13))).toEqual(['07T09', '06T15', '06T09', '05T09']);
});

it('combines the stock and tank filters', () => {
  const { lab, tank, addDeath, listEvents } = createLogFixture();
  const otherTank = lab.addStockedTank().tank;
  addDeath();
  addDeath({ tankId: otherTank.id });

  expect(listEvents(tank.stockId, otherTank.id)).toEqual([]);
});

it('sums fish by cause', () => {
  const { lab, tank, addDeath } = createLogFixture();
  addDeath({ count: 2 });
  addDeath({ cause: 'euthanized' });
  lab.runCommand(logSickness, { tankId: tank.id, count: 3 });

  const totals = sumHealthEvents(lab.state.healthEvent.getAll());

  expect(totals).toEqual({ foundDead: 2, euthanized: 1, missing: 0, sickness: 3 });
});

it('lists a voided event without counting it', () => {
  const { lab, addDeath, listEvents } = createLogFixture();

  lab.runCommand(voidEvents, { eventType: 'healthEvent', eventIds: [addDeath()] });

  expect(listEvents()).toHaveLength(1);
  expect(sumHealthEvents(listEvents()).foundDead).toBe(0);
});

it('starts a week on Monday in the time zone of the lab', () => {
  const { addDeath, listEvents } = createLogFixture();
  addDeath({ count: 1, at: '2027-01-04T04:59:00.000Z' });
  addDeath({ count: 2, at: '2027-01-04T05:00:00.000Z' });

  expect(sumHealthEventsByWeek(listEvents(), DATE_RANGE, TIME_ZONE)).toMatchObject([
    { from: '2026-12-30', to: '2027-01-03', totals: { foundDead: 1 } },
    { from: '2027-01-04', to: '2027-01-07', totals: { foundDead: 2 } },
  ]);
});

it('lists the stock with the most affected fish first', () => {
  const lab = new TestLab();
  const [first, second] = [lab.addStockedTank(), lab.addStockedTank()];
  lab.runCommand(logDeath, { tankId: first.tank.id, count: 3 });
  lab.runCommand(logDeath, { tankId: second.tank.id, count: 2 });
  lab.runCommand(logDeath, { tankId: second.tank.id, count: 2 });

  expect(sumHealthEventsByStock(lab.state.healthEvent.getAll())).toEqual([
    { stockId: second.stock.id, fishCount: 4 },
    { stockId: first.stock.id, fishCount: 3 },
  ]);
});
