import { editStrain } from '../../strains';
import {
  distributeStock,
  findFilteredStocks,
  findStocks,
  getStockLedger,
  getStrainColony,
  getSurvivalPercent,
  sortStocks,
} from '..';
import { voidEvents } from '../../commands';
import { logDeath } from '../../health';
import { moveFish, recountFish } from '../../tanks';
import { TestLab } from '../../testing';

let lab;

beforeEach(() => {
  lab = new TestLab();
});

describe('findFilteredStocks', () => {
  beforeEach(() => {
    lab.addStockedTank({ code: 'adult', ageDays: 90 });
    lab.addStockedTank({ code: 'juvenile', ageDays: 89, strainName: 'TU', ownerId: lab.admin.id });
    const { tank } = lab.addStockedTank({ code: 'archived', ageDays: 10, count: 1 });
    lab.runCommand(logDeath, { tankId: tank.id, count: 1 });
  });

  it.each([
    ['nothing', () => ({}), ['juvenile', 'adult', 'archived']],
    ['live status', () => ({ status: 'live' }), ['juvenile', 'adult']],
    ['archived status', () => ({ status: 'archived' }), ['archived']],
    ['strain', () => ({ strainId: lab.addStrain('TU').id }), ['juvenile']],
    ['owner', () => ({ ownerId: lab.member.id }), ['adult', 'archived']],
    ['life stage', () => ({ lifeStage: 'adult' }), ['adult']],
  ])('filters by %s', (_name, getOverrides, expected) => {
    const filter = {
      status: null,
      strainId: null,
      ownerId: null,
      lifeStage: null,
      ...getOverrides(),
    };
    const stocks = findFilteredStocks(lab.state, filter, '', lab.getDate());
    expect(stocks.map((stock) => stock.code)).toEqual(expected);
  });
});

describe('60 fish after 5 deaths, 20 distributed, a recount of 32 and a voided death', () => {
  let ledger;

  beforeEach(() => {
    const { tank, stock } = lab.addStockedTank({ count: 60 });
    const tankId = tank.id;
    const groups = [{ target: { tankId: lab.addTank().id }, count: 20 }];
    lab.runCommand(logDeath, { tankId, count: 5 });
    lab.runCommand(distributeStock, { stockId: stock.id, groups });
    lab.runCommand(recountFish, { tankId, count: 32 });
    const { eventId } = lab.runCommand(logDeath, { tankId, count: 9 });
    lab.runCommand(voidEvents, { eventType: 'healthEvent', eventIds: [eventId] });
    ledger = getStockLedger(lab.state, stock);
  });

  it('are all accounted for', () => {
    expect(ledger).toMatchObject({
      initialCount: 60,
      countChanges: { death: -5, distribute: -20, export: 0, recount: -3 },
      currentCount: 32,
    });
  });

  it('have a running count, newest first', () => {
    expect(ledger.lines.map((line) => line.countAfter)).toEqual([32, 32, 35, 55, 60]);
  });

  it('count the distributed fish as survivors', () => {
    expect(getSurvivalPercent(ledger)).toBe(86);
  });
});

it('gives a survival below 100% after one death among 200 fish', () => {
  const { tank, stock } = lab.addStockedTank({ count: 200 });

  lab.runCommand(logDeath, { tankId: tank.id, count: 1 });

  expect(getSurvivalPercent(getStockLedger(lab.state, stock))).toBe(99);
});

it("sums the fish and tanks of a strain's live stocks", () => {
  const { tank, stock } = lab.addStockedTank({ count: 10 });
  lab.runCommand(moveFish, { tankId: tank.id, count: 4, target: { tankId: lab.addTank().id } });
  lab.runCommand(logDeath, { tankId: lab.addStockedTank({ count: 3 }).tank.id, count: 3 });
  lab.addStockedTank({ strainName: 'TU' });

  expect(getStrainColony(lab.state, stock.strainId)).toMatchObject({
    liveStocks: [{ id: stock.id }],
    archivedStockCount: 1,
    fishCount: 10,
    tankCount: 2,
  });
});

describe('findStocks', () => {
  const findCodes = (query, status = null) =>
    findStocks(lab.state, status, query).map((stock) => stock.code);

  it('lists the stocks of the strain with exactly that name first', () => {
    lab.addStockedTank({ code: 'by-notes', strainName: 'TU', notes: 'From the lab', ageDays: 10 });
    lab.addStockedTank({ code: 'by-part', strainName: 'Tg(fabp10:GFP)', ageDays: 20 });
    lab.addStockedTank({ code: 'by-name', strainName: 'AB', ageDays: 30 });

    expect(findCodes('ab')).toEqual(['by-name', 'by-notes', 'by-part']);
  });

  it('lists the stock in the tank with that label first, and once', () => {
    lab.addStockedTank({ code: 'by-notes', notes: 'T-0002', ageDays: 10 });
    lab.addStockedTank({ code: 'by-label', notes: 'In T-0002', ageDays: 20 });

    expect(findCodes('t-0002')).toEqual(['by-label', 'by-notes']);
  });

  it('does not list the live stock of a label among the archived stocks', () => {
    lab.addStockedTank();

    expect(findCodes('T-0001', 'archived')).toEqual([]);
  });

  it('finds a stock by the new name of its strain', () => {
    const { stock } = lab.addStockedTank({ code: 'S-1' });
    findCodes('casper');

    lab.runCommand(editStrain, { strainId: stock.strainId, name: 'casper' });

    expect(findCodes('casper')).toEqual(['S-1']);
  });
});

it('sorts live stocks before archived ones, then youngest first, then by code', () => {
  const { tank } = lab.addStockedTank({ code: 'archived', ageDays: 1, count: 1 });
  lab.runCommand(logDeath, { tankId: tank.id, count: 1 });
  lab.addStockedTank({ code: 'old', ageDays: 300 });
  lab.addStockedTank({ code: 'young-b', ageDays: 20 });
  lab.addStockedTank({ code: 'young-a', ageDays: 20 });

  const codes = sortStocks(lab.state.stock.getAll()).map((stock) => stock.code);

  expect(codes).toEqual(['young-a', 'young-b', 'old', 'archived']);
});
