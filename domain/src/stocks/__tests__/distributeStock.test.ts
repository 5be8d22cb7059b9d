import fc from 'fast-check';

import {
  distributeStock,
  editStock,
  listStockLocations,
  planDistribution,
  splitCountEvenly,
  sumFishCounts,
  undoDistribution,
} from '..';
import { logDeath } from '../../health';
import { moveFish, setQuarantine } from '../../tanks';
import { TestLab } from '../../testing';

let lab, stock, tankIds;

/** Creates a lab with one stock, split over one tank per count. */
function createSourceFixture(tankCounts) {
  lab = new TestLab();
  const parent = lab.addStockedTank({ ageDays: 400 }).stock;
  const count = tankCounts.reduce((sum, tankCount) => sum + tankCount);
  const first = lab.addStockedTank({ count, genotype: 'het', femaleParentId: parent.id });
  stock = first.stock;
  tankIds = [first.tank.id];
  for (const tankCount of tankCounts.slice(1)) {
    const target = { tankId: lab.addTank().id };
    lab.runCommand(moveFish, { tankId: first.tank.id, count: tankCount, target });
    tankIds.push(target.tankId);
  }
}

const buildGroup = (count, fields = {}) => ({
  target: { tankId: lab.addTank().id },
  count,
  ...fields,
});
const buildInput = (counts, overrides = {}) => ({
  stockId: stock.id,
  groups: counts.map((count) => buildGroup(count)),
  ...overrides,
});
const runDistribution = (input) => lab.runCommand(distributeStock, input, lab.member);
const listTankCounts = (stockId = stock.id) =>
  listStockLocations(lab.state, lab.getRow('stock', stockId)).map(({ tankId, count }) => ({
    tankId,
    count,
  }));

describe('from one tank', () => {
  beforeEach(() => createSourceFixture([20]));

  it('creates one stock per target', () => {
    const distribution = runDistribution(buildInput([8, 7]));
    expect(distribution.stockIds.map((stockId) => listTankCounts(stockId))).toEqual([
      [{ tankId: distribution.tankIds[0], count: 8 }],
      [{ tankId: distribution.tankIds[1], count: 7 }],
    ]);
  });

  it("gives a new stock its source's strain, birth date, parents, owner and genotype", () => {
    const { stockIds } = runDistribution(buildInput([8]));
    const { strainId, birthDate, femaleParentId, ownerId, genotype } = stock;
    expect(lab.getRow('stock', stockIds[0])).toMatchObject({
      origin: 'distributed',
      sourceStockId: stock.id,
      strainId,
      birthDate,
      femaleParentId,
      ownerId,
      genotype,
    });
  });

  it('accepts another owner and genotype for a target', () => {
    const fields = { ownerId: lab.otherMember.id, genotype: 'hom' };
    const { stockIds } = runDistribution({ stockId: stock.id, groups: [buildGroup(5, fields)] });
    expect(lab.getRow('stock', stockIds[0])).toMatchObject(fields);
  });

  it('archives a source that it empties', () => {
    runDistribution(buildInput([10, 10]));
    expect(lab.getRow('stock', stock.id)).toMatchObject({ status: 'archived', currentCount: 0 });
  });

  it('quarantines a new tank for quarantined fish', () => {
    lab.runCommand(setQuarantine, { tankId: tankIds[0], isQuarantined: true });
    const groups = [{ target: { position: lab.findFreePosition() }, count: 5 }];
    const distribution = runDistribution({ stockId: stock.id, groups });
    expect(lab.getRow('tank', distribution.tankIds[0]).state).toBe('quarantine');
  });

  it.each([
    ['countExceedsSource', () => [buildGroup(11), buildGroup(10)]],
    ['targetOccupied', () => [{ target: { tankId: tankIds[0] }, count: 5 }]],
    ['tooManyTargets', () => Array(101).fill(buildGroup(1))],
  ])('fails with %s', (expected, buildGroups) => {
    const input = { stockId: stock.id, groups: buildGroups() };
    expect(lab.getErrorCode(distributeStock, input)).toBe(expected);
  });
});

describe('from several tanks', () => {
  beforeEach(() => createSourceFixture([10, 10]));

  it('empties the first tank before the second', () => {
    runDistribution(buildInput([7, 7]));
    expect(listTankCounts()).toEqual([{ tankId: tankIds[1], count: 6 }]);
  });

  it('takes only from the tanks given', () => {
    runDistribution(buildInput([10], { sourceTankIds: [tankIds[1]] }));
    expect(listTankCounts()).toEqual([{ tankId: tankIds[0], count: 10 }]);
  });

  it('returns every fish to its own tank on undo', () => {
    const expected = listTankCounts();
    lab.runCommand(undoDistribution, runDistribution(buildInput([7, 7, 6])), lab.member);
    expect(listTankCounts()).toEqual(expected);
  });

  it('refuses an undo after a death in a new stock', () => {
    const distribution = runDistribution(buildInput([7]));
    lab.runCommand(logDeath, { tankId: distribution.tankIds[0], count: 1 });
    expect(lab.getErrorCode(undoDistribution, distribution)).toBe('distributionInUse');
  });
});

it("copies the source's notes", () => {
  createSourceFixture([10]);
  lab.runCommand(editStock, { stockId: stock.id, notes: 'Not bleached' });
  const { stockIds } = runDistribution(buildInput([4]));
  expect(lab.getRow('stock', stockIds[0]).notes).toBe('Not bleached');
});

it('distributes fish that have no tank', () => {
  createSourceFixture([1]);
  stock = lab.insertRecord('stock', { ...stock, code: '', initialCount: 9 });
  runDistribution(buildInput([4]));
  expect(listTankCounts()).toEqual([{ tankId: null, count: 5 }]);
});

it('leaves the remainders that are planned for the total, however it is grouped', () => {
  const countsArbitrary = fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(countsArbitrary, countsArbitrary, (tankCounts, groupCounts) => {
      createSourceFixture(tankCounts);
      const input = buildInput(groupCounts);
      const plan = planDistribution(listTankCounts(), [{ count: sumFishCounts(input.groups) }]);
      fc.pre(plan !== undefined);

      runDistribution(input);

      expect(listTankCounts()).toEqual(plan.remainders);
    }),
    { numRuns: 40 },
  );
});

it.each([
  [20, 3, [7, 7, 6]],
  [12, 2, [6, 6]],
  [1, 2, [1, 0]],
  [5, 0, []],
])('splits %i fish into %i groups as %j', (fishCount, groupCount, expected) => {
  expect(splitCountEvenly(fishCount, groupCount)).toEqual(expected);
});
