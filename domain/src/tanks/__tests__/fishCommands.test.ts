import { moveFish, recountFish, retireTank, setQuarantine } from '..';
import { findOpenAssignment } from '../../counts';
import { TestLab } from '../../testing';

let lab, tank, stock;

beforeEach(() => {
  lab = new TestLab();
  ({ tank, stock } = lab.addStockedTank());
});

const getTankCount = (tankId) => findOpenAssignment(lab.state, tankId)?.count;

describe('recountFish', () => {
  it('sets the count and the sex counts', () => {
    const counts = { count: 12, femaleCount: 7, maleCount: 5 };
    lab.runCommand(recountFish, { tankId: tank.id, ...counts });
    expect(findOpenAssignment(lab.state, tank.id)).toMatchObject(counts);
  });

  it('records the difference', () => {
    const { eventId } = lab.runCommand(recountFish, { tankId: tank.id, count: 7 });
    expect(lab.getRow('countEvent', eventId).recountDifference).toBe(-3);
  });

  it('refuses sex counts above the count', () => {
    expect(
      lab.getErrorCode(recountFish, { tankId: tank.id, count: 5, femaleCount: 3, maleCount: 3 }),
    ).toBe('sexCountsExceedCount');
  });

  it('keeps unchanged sex counts that exceed a lower count', () => {
    const sexCounts = { femaleCount: 6, maleCount: 4 };
    lab.runCommand(recountFish, { tankId: tank.id, count: 10, ...sexCounts });
    lab.runCommand(recountFish, { tankId: tank.id, count: 8, ...sexCounts });
    expect(findOpenAssignment(lab.state, tank.id)).toMatchObject({ count: 8, ...sexCounts });
  });

  it('refuses an empty tank', () => {
    expect(lab.getErrorCode(recountFish, { tankId: lab.addTank().id, count: 5 })).toBe(
      'stockNotFound',
    );
  });

  it('refuses a tank that holds another stock', () => {
    expect(
      lab.getErrorCode(recountFish, {
        tankId: lab.addStockedTank().tank.id,
        stockId: stock.id,
        count: 5,
      }),
    ).toBe('targetOccupied');
  });
});

describe('moveFish', () => {
  const buildInput = (overrides = {}) => ({
    tankId: tank.id,
    count: 4,
    target: { position: lab.findFreePosition() },
    ...overrides,
  });

  it('splits fish into a new tank in a free slot', () => {
    const { targetTankId } = lab.runCommand(moveFish, buildInput());
    expect([tank.id, targetTankId].map(getTankCount)).toEqual([6, 4]);
  });

  it('frees the source when all the fish move', () => {
    lab.runCommand(moveFish, buildInput({ count: 10 }));
    expect(lab.getRow('tank', tank.id)).toMatchObject({ state: 'empty', stockId: null });
  });

  it('merges into a tank of the same stock', () => {
    const { targetTankId } = lab.runCommand(moveFish, buildInput());
    lab.runCommand(moveFish, buildInput({ count: 6, target: { tankId: targetTankId } }));
    expect(getTankCount(targetTankId)).toBe(10);
  });

  it('moves all the fish even if another device has raised their count', () => {
    const { changeSets, value } = lab.prepareCommand(moveFish, buildInput({ count: 10 }));
    lab.runCommand(recountFish, { tankId: tank.id, count: 12 });
    lab.applyChangeSet(changeSets[0]);
    expect(getTankCount(value.targetTankId)).toBe(12);
  });

  it('quarantines a new tank of quarantined fish', () => {
    lab.runCommand(setQuarantine, { tankId: tank.id, isQuarantined: true });
    const { targetTankId } = lab.runCommand(moveFish, buildInput());
    expect(lab.getRow('tank', targetTankId).state).toBe('quarantine');
  });

  it.each([
    ['more fish than the tank holds', () => ({ count: 11 }), 'countExceedsTank'],
    [
      'a source without fish',
      () => ({ tankId: null, stockId: stock.id, count: 0 }),
      'stockNotFound',
    ],
    ['sex counts above the count', () => ({ femaleCount: 5 }), 'sexCountsExceedCount'],
    ['the source as the target', () => ({ target: { tankId: tank.id } }), 'targetIsSource'],
    [
      'a tank of another stock',
      () => ({ target: { tankId: lab.addStockedTank().tank.id } }),
      'targetOccupied',
    ],
    [
      'an occupied slot',
      () => ({ target: { position: { rackId: tank.rackId, row: 1, col: 1 } } }),
      'targetOccupied',
    ],
  ])('refuses %s', (_title, getOverrides, expected) => {
    expect(lab.getErrorCode(moveFish, buildInput(getOverrides()))).toBe(expected);
  });

  it('refuses a retired tank', () => {
    const target = { tankId: lab.addTank().id };
    lab.runCommand(retireTank, target);
    expect(lab.getErrorCode(moveFish, buildInput({ target }))).toBe('targetNotFound');
  });
});
