import {
  distributeStock,
  filterStocks,
  getStockLedger,
  getStrainColony,
  getSurvivalPercent,
  searchStocks,
} from '..';
import { voidEvents } from '../../commands';
import { logDeath } from '../../health';
import { moveFish, recountFish } from '../../tanks';
import { TestLab } from '../../testing';

let lab;

beforeEach(() => {
  lab = new TestLab();
});

describe('filterStocks', () => {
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
    const stocks = filterStocks(lab.state, filter, lab.getDate());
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
    expect(getSurvivalPercent(ledger)).toBe(87);
  });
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

it('lists a stock that matches by its own text once, before those that match by strain', () => {
  lab.addStockedTank({ code: 'by-strain', strainName: 'Tg(ins:GFP)' });
  lab.addStockedTank({ code: 'by-both', strainName: 'Tg(ins:GFP)', genotype: 'GFP+' });
  const stocks = searchStocks(lab.state, lab.state.stock.getAll(), 'gfp');
  expect(stocks.map((stock) => stock.code)).toEqual(['by-both', 'by-strain']);
});
