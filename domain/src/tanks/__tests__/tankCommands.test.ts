import {
  createTank,
  moveTank,
  relabelTank,
  resizeTank,
  restoreTank,
  retireTank,
  setQuarantine,
} from '..';
import { findTankByLabel } from '../../integrity';
import { generateTestId, TestLab } from '../../testing';

let lab, tank, stock;

beforeEach(() => {
  lab = new TestLab();
  ({ tank, stock } = lab.addStockedTank());
});

const getPosition = (row, col) => ({ rackId: tank.rackId, row, col });
const getTank = ({ id }) => lab.getRow('tank', id);

function addRetiredTank() {
  const retiredTank = lab.addTank({ labelCode: 'OLD' });
  lab.runCommand(retireTank, { tankId: retiredTank.id });
  return retiredTank;
}

describe('createTank', () => {
  const buildInput = (overrides) => ({
    position: getPosition(2, 1),
    labelCode: 'NEW',
    volumeL: 3,
    columnSpan: 1,
    ...overrides,
  });

  it('creates an empty tank that its label finds, without case or outer spaces', () => {
    const { tankId } = lab.runCommand(createTank, buildInput({ labelCode: ' New ' }));
    expect(findTankByLabel(lab.state, 'nEW ')).toMatchObject({
      id: tankId,
      labelCode: 'New',
      state: 'empty',
      row: 2,
      col: 1,
    });
  });

  it('reuses the retired tank that has the label', () => {
    const retiredTank = addRetiredTank();
    lab.runCommand(createTank, buildInput({ labelCode: 'OLD' }));
    expect(getTank(retiredTank)).toMatchObject({ state: 'empty', row: 2, col: 1 });
  });

  it('refuses a label in use', () => {
    expect(lab.getErrorCode(createTank, buildInput({ labelCode: 't-0001' }))).toBe('labelTaken');
  });

  it.each([
    ['an occupied slot', 1, 1],
    ['a shelf outside the rack', 4, 1],
    ['a span past the end of the shelf', 1, 5],
  ])('refuses %s', (_title, row, col) => {
    expect(
      lab.getErrorCode(createTank, buildInput({ position: getPosition(row, col), columnSpan: 2 })),
    ).toBe('slotTaken');
  });
});

describe('resizeTank', () => {
  const size = { volumeL: 8, columnSpan: 2 };

  it('widens a tank into a free slot', () => {
    lab.runCommand(resizeTank, { tankId: tank.id, ...size });
    expect(getTank(tank)).toMatchObject({ ...size, col: 1 });
  });

  it('refuses to cover another tank', () => {
    lab.addTank();
    expect(lab.getErrorCode(resizeTank, { tankId: tank.id, ...size })).toBe('slotTaken');
  });
});

describe('moveTank', () => {
  it('moves a tank with its label and fish', () => {
    const position = { rackId: lab.addRack().id, row: 2, col: 3 };
    lab.runCommand(moveTank, { tankId: tank.id, position });
    expect(getTank(tank)).toMatchObject({
      ...position,
      labelCode: tank.labelCode,
      stockId: stock.id,
    });
  });

  it('swaps with the tank that spans the slot', () => {
    const wideTank = lab.addTank({ position: getPosition(2, 2), columnSpan: 2 });
    lab.runCommand(moveTank, { tankId: tank.id, position: getPosition(2, 3) });
    expect([getTank(tank), getTank(wideTank)]).toMatchObject([
      getPosition(2, 2),
      getPosition(1, 1),
    ]);
  });

  it('refuses a swap in which the tanks would overlap', () => {
    lab.addTank({ position: getPosition(1, 2), columnSpan: 2 });
    expect(lab.getErrorCode(moveTank, { tankId: tank.id, position: getPosition(1, 2) })).toBe(
      'swapDoesNotFit',
    );
  });

  it("refuses a swap with a tank of another member's fish", () => {
    expect(
      lab.getErrorCode(
        moveTank,
        { tankId: lab.addTank().id, position: getPosition(1, 1) },
        lab.otherMember,
      ),
    ).toBe('swapForbidden');
  });

  it('refuses a free slot that is too narrow', () => {
    expect(
      lab.getErrorCode(moveTank, {
        tankId: lab.addTank({ columnSpan: 2 }).id,
        position: getPosition(2, 5),
      }),
    ).toBe('slotTaken');
  });
});

describe('relabelTank', () => {
  it('takes the label of a retired tank', () => {
    const retiredTank = addRetiredTank();
    lab.runCommand(relabelTank, { tankId: tank.id, labelCode: 'OLD' });
    expect([getTank(tank).labelCode, getTank(retiredTank).labelCode]).toEqual(['OLD', null]);
  });

  it("changes the case of the tank's own label", () => {
    lab.runCommand(relabelTank, { tankId: tank.id, labelCode: 't-0001' });
    expect(getTank(tank).labelCode).toBe('t-0001');
  });

  it('refuses a label in use', () => {
    expect(
      lab.getErrorCode(relabelTank, { tankId: tank.id, labelCode: lab.addTank().labelCode }),
    ).toBe('labelTaken');
  });
});

describe('setQuarantine', () => {
  it('starts a quarantine', () => {
    lab.runCommand(setQuarantine, { tankId: tank.id, isQuarantined: true });
    expect(getTank(tank).state).toBe('quarantine');
  });

  it.each([
    ['active', () => tank.id],
    ['empty', () => lab.addTank().id],
  ])('returns a tank to %s', (expected, getTankId) => {
    const tankId = getTankId();
    lab.runCommand(setQuarantine, { tankId, isQuarantined: true });
    lab.runCommand(setQuarantine, { tankId, isQuarantined: false });
    expect(lab.getRow('tank', tankId).state).toBe(expected);
  });

  it('saves nothing if the state would not change', () => {
    expect(
      lab.prepareCommand(setQuarantine, { tankId: lab.addTank().id, isQuarantined: false })
        .changeSets,
    ).toEqual([]);
  });
});

describe('retireTank', () => {
  it('frees the slot', () => {
    const { row, col } = addRetiredTank();
    expect(lab.findFreePosition()).toEqual(getPosition(row, col));
  });

  it('refuses a tank with fish', () => {
    expect(lab.getErrorCode(retireTank, { tankId: tank.id })).toBe('tankNotEmpty');
  });
});

describe('restoreTank', () => {
  it('returns the tank to its slot and state', () => {
    const retiredTank = addRetiredTank();
    lab.runCommand(restoreTank, { tankId: retiredTank.id, previousState: 'quarantine' });
    expect(getTank(retiredTank)).toMatchObject({ state: 'quarantine', col: retiredTank.col });
  });

  it('leaves the tank without a position if its slot is taken', () => {
    const retiredTank = addRetiredTank();
    lab.addTank();
    lab.runCommand(restoreTank, { tankId: retiredTank.id, previousState: 'empty' });
    expect(getTank(retiredTank)).toMatchObject({ state: 'empty', rackId: null });
  });

  it('does not end the quarantine of a tank that is back in service', () => {
    lab.runCommand(setQuarantine, { tankId: tank.id, isQuarantined: true });
    lab.runCommand(restoreTank, { tankId: tank.id, previousState: 'empty' });
    expect(getTank(tank).state).toBe('quarantine');
  });
});

it.each(
  Object.entries({ moveTank, relabelTank, resizeTank, restoreTank, retireTank, setQuarantine }),
)('%s refuses an unknown tank', (_name, command) => {
  expect(lab.getErrorCode(command, { tankId: generateTestId() })).toBe('tankNotFound');
});
