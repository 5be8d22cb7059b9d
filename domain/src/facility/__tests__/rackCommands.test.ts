import { addRack, editRack, formatPosition, listRacks, RACK_PRESETS } from '..';
import { generateTestId, TestLab } from '../../testing';

let lab, rack;

beforeEach(() => {
  lab = new TestLab();
  rack = lab.addRack({ name: 'North' });
});

const buildInput = (overrides = {}) => ({
  ...RACK_PRESETS.generic,
  name: 'South',
  room: { id: rack.roomId },
  ...overrides,
});
const getErrorCode = (command, overrides) => lab.getErrorCode(command, buildInput(overrides));

describe('addRack', () => {
  it('takes the first free cell of the room', () => {
    const { rackId } = lab.runCommand(addRack, buildInput());
    expect(lab.getRow('rack', rackId)).toMatchObject({
      name: 'South',
      roomId: rack.roomId,
      posX: 1,
      posY: 0,
    });
  });

  it('creates a named room below the others', () => {
    const { roomId } = lab.addRack({ room: { name: 'Nursery' } });
    expect(lab.getRow('room', roomId)).toMatchObject({ name: 'Nursery', gridY: 1 });
  });

  it('refuses a name that the room has', () => {
    expect(getErrorCode(addRack, { name: ' north ' })).toBe('rackNameTaken');
  });

  it('accepts a name that another room has', () => {
    expect(lab.addRack({ name: 'North', room: { name: 'Nursery' } }).name).toBe('North');
  });

  it('refuses a second rack in solo mode', () => {
    lab = new TestLab({ mode: 'solo' });
    rack = lab.addRack();
    expect(getErrorCode(addRack, {})).toBe('soloRackLimit');
  });
});

describe('editRack', () => {
  it('resizes a rack under its own name', () => {
    lab.runCommand(editRack, buildInput({ rackId: rack.id, name: 'North', rows: 1, cols: 2 }));
    expect(lab.getRow('rack', rack.id)).toMatchObject({ rows: 1, cols: 2, posX: 0 });
  });

  it('moves a rack to a free cell of another room', () => {
    const { roomId } = lab.addRack({ room: { name: 'Nursery' } });
    lab.runCommand(editRack, buildInput({ rackId: rack.id, room: { id: roomId } }));
    expect(lab.getRow('rack', rack.id)).toMatchObject({ roomId, posX: 1 });
  });

  it('refuses a layout that excludes part of a wide tank', () => {
    lab.addTank({ position: { rackId: rack.id, row: 1, col: 4 }, columnSpan: 2 });
    expect(getErrorCode(editRack, { rackId: rack.id, cols: 4 })).toBe('tanksOutsideColumns');
  });

  it('refuses to remove a shelf that has a tank', () => {
    lab.addTank({ position: { rackId: rack.id, row: 3, col: 1 } });
    expect(getErrorCode(editRack, { rackId: rack.id, rows: 2 })).toBe('tanksOutsideRows');
  });

  it("refuses another rack's name", () => {
    lab.addRack({ name: 'South' });
    expect(getErrorCode(editRack, { rackId: rack.id })).toBe('rackNameTaken');
  });

  it('refuses an unknown rack', () => {
    expect(getErrorCode(editRack, { rackId: generateTestId() })).toBe('rackNotFound');
  });
});

it('lists racks room by room, in floor-plan order', () => {
  lab.addRack({ name: 'Larvae', room: { name: 'Annex' } });
  lab.runCommand(addRack, buildInput({ name: 'East' }));
  expect(listRacks(lab.state).map(({ name }) => name)).toEqual(['North', 'East', 'Larvae']);
});

it('formats a position as the shelf letter and the slot number', () => {
  expect(formatPosition({ row: 2, col: 4 })).toBe('B4');
});
