import { logDeath } from '../../health';
import { listStockLocations } from '../../stocks';
import { moveFish } from '../../tanks';
import { addPendingExport, TestLab } from '../../testing';
import { cancelTransfer, createTransfer, editTransfer, listTransfers, shipExport } from '..';

let lab, tank, stockId;

beforeEach(() => {
  lab = new TestLab();
  const stocked = lab.addStockedTank({ count: 30 });
  tank = stocked.tank;
  stockId = stocked.stock.id;
  lab.runCommand(moveFish, { tankId: tank.id, count: 20, target: { tankId: lab.addTank().id } });
});

function getStock() {
  return lab.getRow('stock', stockId);
}

describe('createTransfer', () => {
  it('leaves the count unchanged while the export is pending', () => {
    addPendingExport(lab, stockId, 12);

    expect(getStock().currentCount).toBe(30);
  });

  it.each([
    [[31], 'countExceedsStock'],
    [[5, 5], 'stockListedTwice'],
    [[], 'linesIncomplete'],
  ])('refuses line counts %j with %s', (counts, expectedErrorCode) => {
    const lines = counts.map((count) => ({ stockId, count }));
    const input = {
      direction: 'export',
      institution: 'Stock Centre',
      permitNo: '',
      date: lab.getDate(),
      lines,
    };

    expect(lab.getErrorCode(createTransfer, input)).toBe(expectedErrorCode);
  });
});

describe('shipExport', () => {
  it('empties the fullest tank first', () => {
    lab.runCommand(shipExport, addPendingExport(lab, stockId, 23));

    expect(listStockLocations(lab.state, getStock())).toMatchObject([
      { tankId: tank.id, count: 7 },
    ]);
  });

  it('takes from the tanks that the user names', () => {
    const removals = [{ stockId, tankId: tank.id, count: 4 }];

    lab.runCommand(shipExport, { ...addPendingExport(lab, stockId, 4), removals });

    expect(listStockLocations(lab.state, getStock())).toMatchObject([{ count: 6 }, { count: 20 }]);
  });

  it('archives a stock that reaches zero', () => {
    lab.runCommand(shipExport, addPendingExport(lab, stockId, 30));

    expect(getStock()).toMatchObject({ currentCount: 0, status: 'archived' });
  });

  it.each([
    ['2027-01-15', '2027-01-08'],
    ['2027-01-02', '2027-01-02'],
  ])('dates an export that was planned for %s on %s', (date, expectedDate) => {
    const { transferId } = addPendingExport(lab, stockId, 4);
    lab.runCommand(editTransfer, { transferId, date });

    lab.runCommand(shipExport, { transferId });

    expect(lab.getRow('transfer', transferId)).toMatchObject({
      date: expectedDate,
      state: 'completed',
    });
  });

  it('checks the count again', () => {
    const input = addPendingExport(lab, stockId, 30);
    lab.runCommand(logDeath, { tankId: tank.id, count: 1 });

    expect(lab.getErrorCode(shipExport, input)).toBe('countExceedsStock');
  });

  it.each([
    [12, 'countExceedsTank'],
    [9, 'removalsMismatch'],
  ])('refuses to take %i of 12 fish from a tank of 10, with %s', (count, expectedErrorCode) => {
    const input = {
      ...addPendingExport(lab, stockId, 12),
      removals: [{ stockId, tankId: tank.id, count }],
    };

    expect(lab.getErrorCode(shipExport, input)).toBe(expectedErrorCode);
  });
});

it('lists pending transfers by due date, then the others newest first', () => {
  const transferIds = ['2026-01-01', '2026-02-01', '2026-03-01', '2026-04-01'].map((date) => {
    const { transferId } = addPendingExport(lab, stockId, 1);
    lab.runCommand(editTransfer, { transferId, date });
    return transferId;
  });
  transferIds.slice(0, 2).forEach((transferId) => lab.runCommand(cancelTransfer, { transferId }));

  expect(listTransfers(lab.state).map(({ transfer }) => transfer.date)).toEqual([
    '2026-03-01',
    '2026-04-01',
    '2026-02-01',
    '2026-01-01',
  ]);
});
