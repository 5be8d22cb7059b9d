import {
  canRaiseClutch,
  createCrossSearch,
  getCrossStage,
  getSpawningSummary,
  getTankRest,
  listCrosses,
  listUnreturnedCrosses,
  setUpCross,
} from '..';
import { moveToProtocol } from '../../animalCare';
import { setRecordDeleted } from '../../commands';
import { logDeath } from '../../health';
import { deleteStock } from '../../stocks';
import { moveFish } from '../../tanks';
import { createCrossFixture } from '../../testing';

const COLLECTED = { outcome: 'eggs', areParentsReturned: true };

it('lists the undeleted crosses whose parents are not returned', () => {
  const { lab, addCross } = createCrossFixture();
  const id = addCross();
  addCross({ areParentsReturned: true });
  lab.runCommand(setRecordDeleted, { type: 'cross', id: addCross(), isDeleted: true });

  expect(listUnreturnedCrosses(lab.state)).toMatchObject([{ id }]);
});

describe('getTankRest', () => {
  it.each([
    [6, false],
    [7, true],
  ])('%i days after the latest cross, isRested is %s', (daysAgo, isRested) => {
    const { lab, male, addCross } = createCrossFixture();
    addCross({ daysAgo });
    addCross({ daysAgo: 30 });

    expect(getTankRest(lab.state, male.tank.id, lab.getDate())).toEqual({
      daysSinceLastCross: daysAgo,
      isRested,
    });
  });

  it('keeps the latest cross of fish that moved to another protocol', () => {
    const { lab, protocol, male, addCross } = createCrossFixture();
    addCross({ daysAgo: 2 });

    lab.runCommand(moveToProtocol, { stockIds: [male.stock.id], protocolId: protocol.id });

    expect(getTankRest(lab.state, male.tank.id, lab.getDate()).daysSinceLastCross).toBe(2);
  });

  it('ignores the crosses of a stock that was in the tank before', () => {
    const { lab, male, addCross } = createCrossFixture();
    const tankId = male.tank.id;
    addCross();
    lab.runCommand(logDeath, { tankId, count: 10 });
    lab.runCommand(moveFish, {
      tankId: lab.addStockedTank().tank.id,
      count: 10,
      target: { tankId },
    });

    expect(getTankRest(lab.state, tankId, lab.getDate())).toBeUndefined();
  });
});

describe('getSpawningSummary', () => {
  function summarize(...crosses) {
    const { lab, male, addCross } = createCrossFixture();
    crosses.forEach(addCross);
    return getSpawningSummary(lab.state, male.stock.id);
  }

  it('leaves a cross without an outcome out of the success rate', () => {
    expect(summarize({ outcome: 'eggs' }, { outcome: 'noEggs' }, {})).toMatchObject({
      successCount: 1,
      completedCount: 2,
    });
  });

  it('averages only the counted clutches', () => {
    const { meanClutchSize } = summarize(
      { outcome: 'eggs', eggCount: 100 },
      { outcome: 'eggs', eggCount: 200 },
      { outcome: 'eggs' },
      { outcome: 'noEggs' },
    );

    expect(meanClutchSize).toBe(150);
  });

  it('counts an incross once', () => {
    const { lab, male } = createCrossFixture();
    lab.runCommand(setUpCross, { femaleTankId: male.tank.id, maleTankId: male.tank.id });

    expect(getSpawningSummary(lab.state, male.stock.id).crosses).toHaveLength(1);
  });
});

it.each([
  ['setUpToday', { daysAgo: 0 }],
  ['due', { daysAgo: 1 }],
  ['due', { areParentsReturned: true }],
  ['due', { outcome: 'noEggs' }],
  ['incubating', { ...COLLECTED, daysAgo: 8 }],
  ['finished', { ...COLLECTED, daysAgo: 9 }],
  ['finished', { ...COLLECTED, viableEmbryoCount: 0 }],
  ['finished', { outcome: 'noEggs', areParentsReturned: true }],
])('the stage is %s for %j', (expectedStage, fields) => {
  const { lab, addCross } = createCrossFixture();
  const cross = lab.getRow('cross', addCross(fields));

  expect(getCrossStage(lab.state, cross, lab.getDate())).toBe(expectedStage);
});

it('does not raise a clutch again after its stock was deleted', () => {
  const { lab, addCross, raiseClutch } = createCrossFixture();
  const crossId = addCross(COLLECTED);
  lab.runCommand(deleteStock, { stockId: raiseClutch(crossId) });

  expect(canRaiseClutch(lab.state, lab.getRow('cross', crossId))).toBe(false);
});

it('lists what is due before newer crosses', () => {
  const { lab, addCross } = createCrossFixture();
  const finishedId = addCross({ outcome: 'noEggs', areParentsReturned: true });
  const incubatingId = addCross({ ...COLLECTED, daysAgo: 2 });
  const newId = addCross({ daysAgo: 0 });
  const dueId = addCross({ daysAgo: 3 });

  const { crosses } = listCrosses(lab.state, lab.getDate());

  expect(crosses.map((cross) => cross.id)).toEqual([dueId, newId, incubatingId, finishedId]);
});

it.each(['casp', 'fem-1', 't-0001', 'inject'])('finds a cross by "%s"', (query) => {
  const { lab, male, addCross } = createCrossFixture();
  const id = addCross({ notes: 'For injections' });
  lab.runCommand(setUpCross, { femaleTankId: male.tank.id, maleTankId: male.tank.id });

  expect(createCrossSearch(lab.state, lab.state.cross.getAll())(query)).toMatchObject([{ id }]);
});

it.each(['ab', 'mal-1', 't-0002'])('finds a cross by its males, as "%s"', (query) => {
  const { lab, female, addCross } = createCrossFixture();
  const id = addCross();
  lab.runCommand(setUpCross, { femaleTankId: female.tank.id, maleTankId: female.tank.id });

  expect(createCrossSearch(lab.state, lab.state.cross.getAll())(query)).toMatchObject([{ id }]);
});
