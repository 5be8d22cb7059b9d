import { setQuarantine } from '../../tanks';
import { addPendingImport, TestLab } from '../../testing';
import {
  cancelTransfer,
  getTransferDetail,
  receiveImport,
  editTransfer,
  suggestArrivalTargets,
} from '..';

let lab, transferId, stockId, birthDate;

beforeEach(() => {
  lab = new TestLab();
  ({ transferId, stockId, birthDate } = addPendingImport(lab, {
    count: 50,
    ownerId: lab.member.id,
  }));
});

function createInput(placements = [{ target: { tankId: lab.addTank().id }, count: 47 }]) {
  return { transferId, arrivals: [{ stockId, birthDate, placements }] };
}

describe('receiveImport', () => {
  it('creates an imported stock of the fish that arrived', () => {
    lab.runCommand(receiveImport, createInput());

    expect(lab.getRow('stock', stockId)).toMatchObject({
      origin: 'imported',
      initialCount: 47,
      ownerId: lab.member.id,
    });
  });

  it('shows the count that arrived beside the expected one', () => {
    lab.runCommand(receiveImport, createInput());

    expect(getTransferDetail(lab.state, lab.getRow('transfer', transferId))).toMatchObject({
      fishCount: 47,
      lines: [{ count: 47, line: { count: 50 } }],
    });
  });

  it('dates an import that arrives early on today', () => {
    lab.runCommand(editTransfer, { transferId, date: lab.getDate(4) });

    lab.runCommand(receiveImport, createInput());

    expect(lab.getRow('transfer', transferId).date).toBe(lab.getDate());
  });

  it('keeps the date of an import that another device cancelled first', () => {
    lab.runCommand(editTransfer, { transferId, date: lab.getDate(4) });
    const { changeSets } = lab.prepareCommand(receiveImport, createInput());
    lab.runCommand(cancelTransfer, { transferId });

    changeSets.forEach((changeSet) => lab.applyChangeSet(changeSet));

    expect(lab.getRow('transfer', transferId).date).toBe(lab.getDate(4));
  });

  it('receives embryos that were born today', () => {
    birthDate = lab.getDate();

    lab.runCommand(receiveImport, createInput());

    expect(lab.getRow('stock', stockId).birthDate).toBe(lab.getDate());
  });

  it('divides a stock among its tanks', () => {
    const placements = [30, 20].map((count) => ({ target: { tankId: lab.addTank().id }, count }));

    lab.runCommand(receiveImport, createInput(placements));

    expect(lab.state.tankAssignment.getAll().map(({ count }) => count)).toEqual([30, 20]);
  });

  it.each([
    [undefined, 'quarantine'],
    [false, 'active'],
  ])('with isQuarantined %s, makes stored and new tanks %s', (isQuarantined, expectedState) => {
    const targets = [{ tankId: lab.addTank().id }, { position: lab.findFreePosition() }];
    const input = createInput(targets.map((target) => ({ target, count: 25 })));

    const { tankIds } = lab.runCommand(receiveImport, { ...input, isQuarantined });

    expect(tankIds.map((id) => lab.getRow('tank', id).state)).toEqual([
      expectedState,
      expectedState,
    ]);
  });

  it('refuses an occupied tank', () => {
    const input = createInput([{ target: { tankId: lab.addStockedTank().tank.id }, count: 50 }]);

    expect(lab.getErrorCode(receiveImport, input)).toBe('targetOccupied');
  });

  it('refuses a birth date in the future', () => {
    birthDate = lab.getDate(1);

    expect(lab.getErrorCode(receiveImport, createInput())).toBe('birthDateInFuture');
  });

  it('refuses a completion without fish', () => {
    expect(lab.getErrorCode(receiveImport, { transferId, arrivals: [] })).toBe('nothingArrived');
  });

  it('refuses a cancelled import', () => {
    lab.runCommand(cancelTransfer, { transferId });

    expect(lab.getErrorCode(receiveImport, createInput())).toBe('transferClosed');
  });
});

describe('editTransfer after completion', () => {
  beforeEach(() => {
    lab.runCommand(receiveImport, createInput());
  });

  it('corrects the permit number', () => {
    lab.runCommand(editTransfer, { transferId, permitNo: 'P-2' });

    expect(lab.getRow('transfer', transferId)).toMatchObject({ permitNo: 'P-2', fishCount: 50 });
  });

  it('refuses other lines', () => {
    const lines = [{ strainId: lab.addStrain('AB').id, count: 5 }];

    expect(lab.getErrorCode(editTransfer, { transferId, lines })).toBe('transferClosed');
  });
});

describe('suggestArrivalTargets', () => {
  it('suggests none of several colony racks', () => {
    lab.addStockedTank();
    lab.addRack();

    expect(suggestArrivalTargets(lab.state)).toEqual([]);
  });

  it('suggests the empty tanks of a quarantine rack first', () => {
    lab.runCommand(setQuarantine, { tankId: lab.addStockedTank().tank.id, isQuarantined: true });
    const emptyTank = lab.addTank();
    lab.addRack();

    expect(suggestArrivalTargets(lab.state)[0]).toEqual({ tankId: emptyTank.id });
  });
});

it('suggests no tank on a colony rack that has one tank in quarantine', () => {
  const [{ tank }] = [lab.addStockedTank(), lab.addStockedTank()];
  lab.runCommand(setQuarantine, { tankId: tank.id, isQuarantined: true });
  lab.addRack();

  expect(suggestArrivalTargets(lab.state)).toEqual([]);
});
