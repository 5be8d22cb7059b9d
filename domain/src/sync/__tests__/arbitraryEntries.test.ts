import fc from 'fast-check';

import { applyChangeSet } from '..';
import { createChangeSet, voidEvents } from '../../commands';
import { logDeath } from '../../health';
import { ENTRY_TYPES, isEventType } from '../../model';
import { listEntries } from '../../state';
import { generateTestId, TestLab } from '../../testing';
import {
  addDistributedStock,
  addProtocol,
  addTransfer,
  buildEvent,
  buildTransferEvent,
  pushEntries,
} from './syncFixtures';

const lab = new TestLab();
const { tank, stock } = lab.addStockedTank({ protocolId: addProtocol(lab).id });
addDistributedStock(lab, { stock, tank });
lab.insertRecord('paramRange', { param: 'pH', min: 6, max: 8 });
const { eventId } = lab.runCommand(logDeath, { tankId: tank.id, count: 1 });
lab.runCommand(voidEvents, { eventType: 'healthEvent', eventIds: [eventId] });
pushEntries(lab, {
  events: [
    buildTransferEvent(lab, addTransfer(lab, 'export', stock.id), 'cancel'),
    buildEvent(lab, 'waterReading', { rackId: tank.rackId, param: 'pH', value: 7 }),
  ],
});
const storedEntries = listEntries(lab.state);

function assertAnswered(entryArbitrary) {
  const checkEntries = (entries) => {
    const changeSet = createChangeSet(lab.getContext(), {
      records: entries.filter((entry) => !isEventType(entry.type)),
      events: entries.filter((entry) => isEventType(entry.type)),
    });
    expect([200, 403, 409, 422]).toContain(
      applyChangeSet(lab.state, changeSet, lab.getContext()).status,
    );
  };
  fc.assert(fc.property(fc.array(entryArbitrary, { minLength: 1, maxLength: 2 }), checkEntries), {
    numRuns: 2_000,
  });
}

it('answers arbitrary JSON entries with a status', () => {
  assertAnswered(
    fc.record({
      type: fc.constantFrom(...ENTRY_TYPES, '__proto__', 'constructor'),
      data: fc.jsonValue(),
    }),
  );
});

it('answers valid entries that have one arbitrary field with a status', () => {
  const storedValues = storedEntries.flatMap((entry) => Object.values(entry.data));
  const valueArbitrary = fc.oneof(fc.jsonValue(), fc.constantFrom(...storedValues));
  assertAnswered(
    fc
      .tuple(fc.constantFrom(...storedEntries), fc.nat(), valueArbitrary, fc.boolean())
      .map(([{ type, data }, fieldIndex, value, isNew]) => {
        const fields = Object.keys(data);
        const id = isNew ? generateTestId() : data.id;
        return {
          type,
          data: { ...data, id, version: 2, [fields[fieldIndex % fields.length]]: value },
        };
      }),
  );
});
