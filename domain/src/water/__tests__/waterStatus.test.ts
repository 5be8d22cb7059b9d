import {
  getRackWaterStatus,
  getWaterLevel,
  listWaterAlerts,
  recordWaterReadings,
  saveWaterSystem,
  setWaterRanges,
  wouldClearAlert,
} from '..';
import { voidEvents } from '../../commands';
import { TestLab } from '../../testing';

function createRackFixture() {
  const lab = new TestLab();
  const rack = lab.addRack();
  return { lab, rack, getKind: () => getRackWaterStatus(lab.state, rack.id, lab.getDate()).kind };
}

function createSystemFixture() {
  const fixture = createRackFixture();
  const { lab, rack } = fixture;
  const rackIds = [rack.id, lab.addRack().id];
  const { waterSystemId } = lab.runCommand(saveWaterSystem, { name: 'Main', rackIds });
  return { ...fixture, rackIds, system: lab.getRow('waterSystem', waterSystemId) };
}

it.each([
  [6.79, 'low'],
  [6.8, 'inRange'],
  [8, 'inRange'],
  [8.01, 'high'],
])('classifies pH %d as %s', (value, expectedLevel) => {
  expect(getWaterLevel(new TestLab().state, { param: 'pH', value })).toBe(expectedLevel);
});

it('does not report a rack without readings as fine', () => {
  expect(createRackFixture().getKind()).toBe('noReadings');
});

it.each([
  [7.2, 7, 'ok'],
  [7.2, 8, 'stale'],
  [9, 400, 'alert'],
])('reports pH %d from %d days ago as %s', (value, daysAgo, expectedKind) => {
  const { lab, rack, getKind } = createRackFixture();

  lab.addReading(rack, 'pH', value, daysAgo);

  expect(getKind()).toBe(expectedKind);
});

it('keeps an alert after an in-range reading of another parameter', () => {
  const { lab, rack, getKind } = createRackFixture();
  lab.addReading(rack, 'pH', 9, 1);

  lab.addReading(rack, 'temp', 28);

  expect(getKind()).toBe('alert');
});

it('keeps an alert when an older in-range reading syncs late', () => {
  const { lab, rack, getKind } = createRackFixture();
  const measurements = [{ param: 'pH', value: 7.2 }];
  const offlineSave = lab.prepareCommand(recordWaterReadings, { sourceId: rack.id, measurements });
  lab.advanceClock(30);
  lab.addReading(rack, 'pH', 9);

  const { status } = lab.applyChangeSet(offlineSave.changeSets[0]);

  expect([status, getKind()]).toEqual([200, 'alert']);
});

it('clears an alert with a reading from a device whose clock is behind', () => {
  const { lab, rack, getKind } = createRackFixture();
  lab.addReading(rack, 'pH', 9);
  lab.advanceClock(-5);
  const measurements = [{ param: 'pH', value: 7.2 }];
  const save = lab.prepareCommand(recordWaterReadings, { sourceId: rack.id, measurements });
  lab.advanceClock(6);

  lab.applyChangeSet(save.changeSets[0]);

  expect(getKind()).toBe('ok');
});

it('clears an alert when the mistyped reading is voided', () => {
  const { lab, rack, getKind } = createRackFixture();
  lab.addReading(rack, 'pH', 7.2, 1);
  const eventId = lab.addReading(rack, 'pH', 2.7);

  lab.runCommand(voidEvents, { eventType: 'waterReading', eventIds: [eventId] });

  expect(getKind()).toBe('ok');
});

it('compares an existing reading with a changed range', () => {
  const { lab, rack, getKind } = createRackFixture();
  lab.addReading(rack, 'pH', 7.9);

  lab.runCommand(setWaterRanges, { pH: { min: 6.8, max: 7.8 } });

  expect(getKind()).toBe('alert');
});

it('lists one alert for all the racks of a water system', () => {
  const { lab, system, rackIds } = createSystemFixture();

  lab.addReading(system, 'pH', 9);

  expect(listWaterAlerts(lab.state)).toMatchObject([{ rackIds, reading: { value: 9 } }]);
});

it('clears a system alert only on the rack that has a newer in-range reading', () => {
  const { lab, rack, system, rackIds } = createSystemFixture();
  lab.addReading(system, 'pH', 9, 1);

  lab.addReading(rack, 'pH', 7.2);

  expect(listWaterAlerts(lab.state)).toMatchObject([{ rackIds: [rackIds[1]] }]);
});

it('does not promise that a backdated reading clears a later alert', () => {
  const { lab, rack } = createRackFixture();
  const earlierTime = lab.now;
  lab.advanceClock(10);
  lab.addReading(rack, 'pH', 9);

  expect(wouldClearAlert(lab.state, rack.id, { param: 'pH', value: 7 }, earlierTime)).toBe(false);
});
