import { logDeath } from '@tankside/domain/health';
import { listEntries } from '@tankside/domain/state';
import { addPendingExport, addPendingImport, TestLab } from '@tankside/domain/testing';

import { SeededRandom } from '../demoLab/SeededRandom';

/** Small, so that devices often touch the same rows. Its events are too old to load at start-up. */
function createInitialLab() {
  const random = new SeededRandom(0);
  const lab = new TestLab({
    now: '2026-01-05T09:00:00.000Z',
    generateId: () => random.generateId(),
  });
  const { stock, tank } = lab.addStockedTank({ count: 12 });
  lab.addStockedTank({ count: 20 });
  lab.addStockedTank({ count: 6, strainName: 'TU', ownerId: lab.otherMember.id });
  lab.addTank();
  lab.addTank();
  lab.addReading(lab.addRack({ rows: 1, cols: 3 }), 'pH', 7);
  lab.insertRecord('protocol', { title: 'AUP-1', kind: 'animalProtocol' });
  lab.runCommand(logDeath, { tankId: tank.id, count: 1 });
  addPendingImport(lab);
  addPendingExport(lab, stock.id, 3);

  const { admin, manager, member, otherMember } = lab;
  return { entries: listEntries(lab.state), admin, otherUsers: [manager, member, otherMember] };
}

export const INITIAL_LAB = createInitialLab();
