import { createChangeSet, voidEvents } from '@tankside/domain/commands';
import { logDeath } from '@tankside/domain/health';
import type { Lab } from '@tankside/domain/model';
import { TestLab } from '@tankside/domain/testing';

import { SeededRandom } from './SeededRandom';

const AWKWARD_TEXT = `β "quoted" {a,b} \\ '); DROP TABLE tanks; -- 🐟`;

/** Returns a lab with at least one row of every entry type. */
export function createCompleteLab(mode: Lab['mode'] = 'server'): TestLab {
  const random = new SeededRandom(1);
  const lab = new TestLab({
    mode,
    now: '2026-06-08T09:30:15.007Z',
    generateId: () => random.generateId(),
  });
  const strain = lab.insertRecord('strain', { name: 'casper', alleles: [AWKWARD_TEXT, 'NULL'] });
  const { tank, stock } = lab.addStockedTank({ strainId: strain.id, notes: AWKWARD_TEXT });
  const date = lab.getDate();
  const protocol = lab.insertRecord('protocol', { title: 'Colony', kind: 'SOP', validUntil: date });
  lab.insertRecord('waterSystem', { name: 'Main loop' });
  lab.insertRecord('paramRange', { param: 'ammonia', min: 1e-7, max: 0.1 + 0.2 });
  lab.insertRecord('bioTool', { kind: 'BAC', name: 'CH211', strainIds: [strain.id] });
  lab.insertRecord('experiment', { title: 'Fin clip', protocolId: protocol.id, start: date });
  lab.insertRecord('cross', {
    setupDate: date,
    offspringStockId: lab.generateId(),
    femaleStockId: stock.id,
    femaleTankId: tank.id,
    maleStockId: stock.id,
    maleTankId: tank.id,
  });
  const transfer = lab.insertRecord('transfer', {
    direction: 'export',
    institution: 'Stock Centre',
    permitNo: '',
    date,
    stockIds: [stock.id],
    fishCount: 2,
    lines: [{ stockId: stock.id, count: 2, genotype: AWKWARD_TEXT }],
  });
  const events = Object.entries({
    waterReading: { rackId: tank.rackId, param: 'pH', value: 7.25 },
    roundEvent: { rackId: tank.rackId },
    transferEvent: { transferId: transfer.id, kind: 'cancel' },
  }).map(([type, data]) => ({ type, data: { ...data, id: lab.generateId(), at: lab.now } }));
  lab.applyChangeSet(createChangeSet(lab.getContext(), { events }));
  const { eventId } = lab.runCommand(logDeath, { tankId: tank.id, count: 1 });
  lab.runCommand(voidEvents, { eventType: 'healthEvent', eventIds: [eventId] });
  return lab;
}
