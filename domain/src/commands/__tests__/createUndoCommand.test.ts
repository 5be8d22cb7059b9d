import { createUndoCommand } from '..';
import { moveTank, relabelTank } from '../../tanks';
import { TestLab } from '../../testing';

let lab, tank, undoMove, undoInput;

beforeEach(() => {
  lab = new TestLab();
  tank = lab.addTank();
  lab.runCommand(moveTank, { tankId: tank.id, position: lab.findFreePosition() });
  undoMove = createUndoCommand(moveTank, lab.state);
  undoInput = { tankId: tank.id, position: { rackId: tank.rackId, row: tank.row, col: tank.col } };
});

it('reverses a save after an edit of another field', () => {
  lab.runCommand(relabelTank, { tankId: tank.id, labelCode: 'T-9' });

  lab.runCommand(undoMove, undoInput);

  expect(lab.getRow('tank', tank.id)).toMatchObject({ ...undoInput.position, labelCode: 'T-9' });
});

it('refuses to overwrite a later edit of the same field', () => {
  lab.runCommand(moveTank, { tankId: tank.id, position: { ...undoInput.position, row: 2 } });

  expect(lab.getErrorCode(undoMove, undoInput)).toBe('changedSinceSave');
});

it('refuses to swap with a tank that was added to the vacated slot', () => {
  lab.addTank({ position: undoInput.position });

  expect(lab.getErrorCode(undoMove, undoInput)).toBe('changedSinceSave');
});
