import { findDiscrepancies } from '..';
import { voidEvents } from '../../commands';
import { logDeath } from '../../health';
import { isEventEntry } from '../../model';
import { createLabState, listEntries } from '../../state';
import { addStock, deleteStock } from '../../stocks';
import { createStrain } from '../../strains';
import { pushEdit, pushPrepared } from '../../sync/__tests__/syncFixtures';
import { createTank, moveFish, moveTank, recountFish, relabelTank, retireTank } from '../../tanks';
import { TestLab } from '../../testing';

let lab, tank, stock;

beforeEach(() => {
  lab = new TestLab();
  ({ tank, stock } = lab.addStockedTank());
});

/** Runs `command` on one offline device per input, syncs them in order, and returns their values. */
function runConcurrently(command, inputs) {
  const results = inputs.map((input) => lab.prepareCommand(command, input));
  results.forEach((result) => pushPrepared(lab, result));
  return results.map((result) => result.value);
}

const buildStockInput = (overrides = {}) => ({
  strainId: stock.strainId,
  birthDate: stock.birthDate,
  count: 5,
  target: { tankId: lab.addTank().id },
  ...overrides,
});
const buildTankInput = (col, labelCode) => ({
  position: { rackId: tank.rackId, row: 2, col },
  labelCode,
  volumeL: 3,
  columnSpan: 1,
});

function addDisplacedStock() {
  const input = buildStockInput();
  return runConcurrently(addStock, [
    { ...input, code: 'S1' },
    { ...input, code: 'S2' },
  ])[1].stockId;
}

it('lists nothing for a consistent lab', () => {
  expect(findDiscrepancies(lab.state)).toEqual([]);
});

describe('more deaths than fish in a tank', () => {
  let deaths;

  beforeEach(() => {
    deaths = runConcurrently(
      logDeath,
      [6, 6].map((count) => ({ tankId: tank.id, count })),
    );
  });

  it('is listed from the records alone', () => {
    const state = createLabState(listEntries(lab.state).filter((entry) => !isEventEntry(entry)));
    expect(findDiscrepancies(state)).toMatchObject([
      { kind: 'excessRemoval', stockId: stock.id, tankId: tank.id, excessCount: 2 },
    ]);
  });

  it('is resolved by voiding a death', () => {
    lab.runCommand(voidEvents, { eventType: 'healthEvent', eventIds: [deaths[1].eventId] });
    expect(findDiscrepancies(lab.state)).toEqual([]);
  });

  it.each([0, 4])('is resolved by a recount of %i', (count) => {
    lab.runCommand(recountFish, { stockId: stock.id, tankId: tank.id, count });
    expect(findDiscrepancies(lab.state)).toEqual([]);
    expect(lab.getRow('stock', stock.id).currentCount).toBe(count);
  });

  it('is resolved by a recount of 0 after another stock has taken the tank', () => {
    lab.runCommand(addStock, buildStockInput({ code: 'S1', target: { tankId: tank.id } }));
    lab.runCommand(recountFish, { stockId: stock.id, tankId: tank.id, count: 0 });
    expect(findDiscrepancies(lab.state)).toEqual([]);
  });
});

describe('more deaths than fish without a tank', () => {
  let location;

  beforeEach(() => {
    location = { stockId: addDisplacedStock(), tankId: null };
    runConcurrently(
      logDeath,
      [4, 4].map((count) => ({ ...location, count })),
    );
  });

  it('is listed with a null tankId', () => {
    expect(findDiscrepancies(lab.state)).toMatchObject([
      { kind: 'excessRemoval', ...location, excessCount: 3 },
    ]);
  });

  it('is resolved by a recount', () => {
    lab.runCommand(recountFish, { ...location, count: 0 });
    expect(findDiscrepancies(lab.state)).toEqual([]);
  });
});

describe('a stock that lost its tank', () => {
  it('is listed with its count', () => {
    const stockId = addDisplacedStock();
    expect(findDiscrepancies(lab.state)).toMatchObject([
      { kind: 'fishWithoutTank', stockId, count: 5 },
    ]);
  });

  it('is resolved by moving the fish', () => {
    const stockId = addDisplacedStock();
    lab.runCommand(moveFish, {
      stockId,
      tankId: null,
      count: 5,
      target: { position: lab.findFreePosition() },
    });
    expect(findDiscrepancies(lab.state)).toEqual([]);
  });
});

describe.each([
  ['tankWithoutPosition', 1, 'B', moveTank],
  ['tankWithoutLabel', 2, 'A', relabelTank],
])('%s', (kind, secondCol, secondLabelCode, resolvingCommand) => {
  let tankId;

  beforeEach(() => {
    [, { tankId }] = runConcurrently(createTank, [
      buildTankInput(1, 'A'),
      buildTankInput(secondCol, secondLabelCode),
    ]);
  });

  it('is listed for the second tank', () => {
    expect(findDiscrepancies(lab.state)).toMatchObject([{ kind, tankId }]);
  });

  it(`is resolved by ${resolvingCommand.name}`, () => {
    lab.runCommand(resolvingCommand, { tankId, ...buildTankInput(3, 'C') });
    expect(findDiscrepancies(lab.state)).toEqual([]);
  });

  it('is resolved by retireTank', () => {
    lab.runCommand(retireTank, { tankId });
    expect(findDiscrepancies(lab.state)).toEqual([]);
  });
});

describe('two strains with one name', () => {
  let strainIds;

  beforeEach(() => {
    strainIds = runConcurrently(createStrain, [{ name: 'casper' }, { name: 'Casper' }])
      .map((value) => value.strainId)
      .sort();
  });

  it('are listed together', () => {
    expect(findDiscrepancies(lab.state)).toMatchObject([
      { kind: 'duplicateStrainName', strainIds },
    ]);
  });

  it('are resolved by renaming one', () => {
    pushEdit(lab, 'strain', lab.getRow('strain', strainIds[0]), { name: 'crystal' });
    expect(findDiscrepancies(lab.state)).toEqual([]);
  });
});

describe('two stocks with one code', () => {
  let stockIds;

  beforeEach(() => {
    stockIds = runConcurrently(
      addStock,
      ['S1', 's1'].map((code) => buildStockInput({ code })),
    )
      .map((value) => value.stockId)
      .sort();
  });

  it('are listed together', () => {
    expect(findDiscrepancies(lab.state)).toMatchObject([{ kind: 'duplicateStockCode', stockIds }]);
  });

  it('are resolved by changing one code', () => {
    pushEdit(lab, 'stock', lab.getRow('stock', stockIds[0]), { code: 'S2' });
    expect(findDiscrepancies(lab.state)).toEqual([]);
  });

  it('are resolved by deleting one', () => {
    lab.runCommand(deleteStock, { stockId: stockIds[0] });
    expect(findDiscrepancies(lab.state)).toEqual([]);
  });
});
