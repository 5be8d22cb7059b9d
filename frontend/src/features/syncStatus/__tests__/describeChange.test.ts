import { createDemoLab } from '@tankside/dev/demoLab';
import {
  createChangeSet,
  createEvent,
  createRecord,
  editRecord,
  voidEvents,
} from '@tankside/domain/commands';
import { logDeath } from '@tankside/domain/health';
import { isEventEntry } from '@tankside/domain/model';
import { addStock } from '@tankside/domain/stocks';
import { recountFish } from '@tankside/domain/tanks';
import { TestLab } from '@tankside/domain/testing';

import { describeChange, describeEntry, listChangeEntries } from '../services/describeChange';
import { listFieldTexts } from '../services/describeRecordEdit';

const lab = new TestLab();
const rack = lab.addRack({ name: 'Rack A' });
const { tank, stock } = lab.addStockedTank({
  code: 'S-1',
  tank: { position: { rackId: rack.id, row: 2, col: 4 } },
});
const strain = lab.getRow('strain', stock.strainId);
const fish = { tankId: tank.id, stockId: stock.id, count: 2 };

function getTitle(entries) {
  return describeChange(lab.state, { changeSets: [createChangeSet(lab.getContext(), entries)] })
    .title;
}

function getCommandTitle(command, input) {
  return describeChange(lab.state, lab.prepareCommand(command, input)).title;
}

function createReading(param, value) {
  return createEvent('waterReading', {
    id: lab.generateId(),
    at: lab.now,
    rackId: rack.id,
    param,
    value,
  });
}

it.each([
  ['Renamed strain to nacre', editRecord('strain', strain, { name: 'nacre' })],
  ['Deleted Rack A', editRecord('rack', rack, { deleted: true })],
  ['Edited stock S-1', editRecord('stock', stock, { notes: 'het' })],
  ['Moved tank Rack A · C4', editRecord('tank', tank, { row: 3 })],
  ['Retired tank T-0001', editRecord('tank', tank, { state: 'retired' })],
  ['Deactivated member Researcher One', editRecord('user', lab.member, { active: false })],
])('describes an edit as "%s"', (expectedTitle, edit) => {
  expect(getTitle({ records: [edit] })).toBe(expectedTitle);
});

it('describes a death by its count and tank', () => {
  expect(getCommandTitle(logDeath, fish)).toBe('2 deaths · Rack A · B4');
});

it('claims no difference for a recount, since the server derives it', () => {
  const [entry] = listChangeEntries(lab.prepareCommand(recountFish, fish));

  expect(describeEntry(lab.state, entry).detail).toBe('Stock S-1');
});

it('names the event that is voided', () => {
  const { eventId } = lab.runCommand(logDeath, fish);

  expect(getCommandTitle(voidEvents, { eventType: 'healthEvent', eventIds: [eventId] })).toBe(
    'Voided: 2 deaths · Rack A · B4',
  );
});

it('names a new stock rather than the tank that is created for it', () => {
  const target = { position: lab.findFreePosition() };
  const { strainId, ownerId, birthDate } = stock;

  expect(
    getCommandTitle(addStock, { strainId, ownerId, birthDate, code: 'S-2', count: 5, target }),
  ).toBe('Added stock S-2');
});

it('gives the value of a single reading', () => {
  expect(getTitle({ events: [createReading('temp', 28.5)] })).toBe('Temperature 28.5 °C · Rack A');
});

it('counts entries of the same kind', () => {
  expect(getTitle({ events: [createReading('temp', 28), createReading('pH', 7)] })).toBe(
    '2 water readings · Rack A',
  );
});

it('describes an invalid change set without its parse error', () => {
  expect(getTitle({ records: [createRecord('strain', {})] })).toBe('A change that cannot be read');
});

it('shows no ID, enum value or missing name for any change of the demo lab', () => {
  const { state, log } = createDemoLab();

  const texts = listChangeEntries({ changeSets: log.map(({ changeSet }) => changeSet) }).flatMap(
    (entry) => {
      const { title, detail = '' } = describeEntry(state, entry);
      const fields = isEventEntry(entry) ? [] : listFieldTexts(state, entry);
      return [title, detail, ...fields.map((field) => field.value)];
    },
  );

  expect(texts.length).toBeGreaterThan(1_000);
  expect(
    texts.filter((text) =>
      /[\da-f]{8}-[\da-f]{4}-|undefined|^null$|\[object|Unknown|foundDead|animalProtocol|makerPreset|noEggs/.test(
        text,
      ),
    ),
  ).toEqual([]);
});
