import { addStock, distributeStock, spawnStock, undoDistribution, undoNewStocks } from '..';
import { TestLab } from '../../testing';

let lab, stock;

beforeEach(() => {
  lab = new TestLab();
  ({ stock } = lab.addStockedTank());
});

function createAndUndoStock(command, target) {
  const parents = { femaleParentId: stock.id, maleParentId: stock.id };
  const input = {
    ...parents,
    strainId: stock.strainId,
    birthDate: lab.getDate(),
    count: 5,
    target,
  };
  const { stockId, newTankIds } = lab.runCommand(command, input, lab.member);
  lab.runCommand(undoNewStocks, { stockIds: [stockId], newTankIds }, lab.member);
}

function distributeAndUndo(target) {
  const input = { stockId: stock.id, groups: [{ target, count: 5 }] };
  lab.runCommand(undoDistribution, lab.runCommand(distributeStock, input, lab.member), lab.member);
}

describe.each([
  ['an added stock', (target) => createAndUndoStock(addStock, target)],
  ['a spawn', (target) => createAndUndoStock(spawnStock, target)],
  ['a distribution', distributeAndUndo],
])('undoing %s', (_name, saveAndUndo) => {
  it('frees the slot of the tank that was created for it', () => {
    const position = lab.findFreePosition();

    saveAndUndo({ position });

    expect(lab.findFreePosition()).toEqual(position);
  });

  it('keeps a tank that existed before', () => {
    const tankId = lab.addTank().id;

    saveAndUndo({ tankId });

    expect(lab.getRow('tank', tankId)).toMatchObject({ deleted: false, state: 'empty' });
  });
});
