import {
  DEFAULT_WATER_RANGES,
  deleteWaterSystem,
  getWaterRange,
  listWaterSystemRacks,
  listWaterSystems,
  recordWaterReadings,
  saveWaterSystem,
  setWaterRanges,
} from '..';
import { TestLab } from '../../testing';

function createSystemFixture() {
  const lab = new TestLab();
  const rack = lab.addRack();
  const { waterSystemId } = lab.runCommand(saveWaterSystem, { name: 'Main', rackIds: [rack.id] });
  return { lab, rack, waterSystemId };
}

it.each([
  ['noMeasurements', { measurements: [] }],
  ['timeInFuture', { at: '2030-01-01T00:00:00.000Z' }],
  ['sourceNotFound', { sourceId: 'unknown' }],
])('refuses readings with %s', (expectedCode, overrides) => {
  const { lab, rack } = createSystemFixture();
  const input = { sourceId: rack.id, measurements: [{ param: 'pH', value: 7 }], ...overrides };

  expect(lab.getErrorCode(recordWaterReadings, input)).toBe(expectedCode);
});

it('edits a range that was set before', () => {
  const lab = new TestLab();
  lab.runCommand(setWaterRanges, { pH: { min: 6.8, max: 7.8 } });

  lab.runCommand(setWaterRanges, { pH: { min: 7, max: 7.5 } });

  expect(getWaterRange(lab.state, 'pH')).toMatchObject({ min: 7, max: 7.5 });
});

it('saves nothing for unchanged ranges', () => {
  expect(new TestLab().prepareCommand(setWaterRanges, DEFAULT_WATER_RANGES).changeSets).toEqual([]);
});

it('replaces the racks of a water system', () => {
  const { lab, waterSystemId } = createSystemFixture();
  const otherRack = lab.addRack();

  lab.runCommand(saveWaterSystem, { waterSystemId, name: 'Main', rackIds: [otherRack.id] });

  expect(listWaterSystemRacks(lab.state, waterSystemId)).toMatchObject([{ id: otherRack.id }]);
});

it('keeps the racks of a water system that is only renamed', () => {
  const { lab, rack, waterSystemId } = createSystemFixture();

  lab.runCommand(saveWaterSystem, { waterSystemId, name: 'North' });

  expect(listWaterSystemRacks(lab.state, waterSystemId)).toMatchObject([{ id: rack.id }]);
});

it('refuses the name of another water system, in any case', () => {
  const { lab } = createSystemFixture();

  const errorCode = lab.getErrorCode(saveWaterSystem, { name: ' main', rackIds: [] });

  expect(errorCode).toBe('waterSystemNameTaken');
});

it('deletes a water system that has racks and readings', () => {
  const { lab, rack, waterSystemId } = createSystemFixture();
  lab.addReading({ id: waterSystemId }, 'pH', 7);

  lab.runCommand(deleteWaterSystem, { waterSystemId });

  expect(listWaterSystems(lab.state)).toEqual([]);
  expect(lab.getRow('rack', rack.id).waterSystemId).toBeNull();
});
