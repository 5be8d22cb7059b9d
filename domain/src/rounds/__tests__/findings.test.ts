import { logDeath } from '../../health';
import { moveTank } from '../../tanks';
import { TestLab } from '../../testing';
import { getRackFindings } from '..';

it('keeps a finding on its rack after the tank moves to another', () => {
  const lab = new TestLab();
  const { tank } = lab.addStockedTank();
  lab.runCommand(logDeath, { tankId: tank.id, count: 1 });

  const position = { rackId: lab.addRack().id, row: 1, col: 1 };
  lab.runCommand(moveTank, { tankId: tank.id, position });

  expect([...getRackFindings(lab.state, lab.getDate()).keys()]).toEqual([tank.rackId]);
});
