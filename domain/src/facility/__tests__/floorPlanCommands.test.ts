import { TestLab } from '../../testing';
import {
  addRack,
  addRoom,
  deleteRack,
  deleteRoom,
  getFacilityTotals,
  listRoomRows,
  listRooms,
  moveRack,
  RACK_PRESETS,
  renameRoom,
  reorderRoom,
} from '..';

describe('rooms', () => {
  it('refuses the name of another room, whatever its case', () => {
    const lab = new TestLab();
    lab.runCommand(addRoom, { name: 'Nursery' });
    const { roomId } = lab.runCommand(addRoom, { name: 'Main' });

    expect(lab.getErrorCode(renameRoom, { roomId, name: ' nursery' })).toBe('roomNameTaken');
  });

  it('moves a room up by one step', () => {
    const lab = new TestLab();
    lab.runCommand(addRoom, { name: 'First' });
    lab.runCommand(addRoom, { name: 'Second' });
    const { roomId } = lab.runCommand(addRoom, { name: 'Third' });

    lab.runCommand(reorderRoom, { roomId, step: -1 });

    expect(listRooms(lab.state).map((room) => room.name)).toEqual(['First', 'Third', 'Second']);
  });

  it('refuses to delete a room that has a rack', () => {
    const lab = new TestLab();

    expect(lab.getErrorCode(deleteRoom, { roomId: lab.addRack().roomId })).toBe('roomHasRacks');
  });
});

describe('racks', () => {
  it('adds a rack in the preferred cell', () => {
    const lab = new TestLab();
    const { roomId } = lab.addRack();
    const preferredCell = { roomId, posX: 2, posY: 1 };

    const { rackId } = lab.runCommand(addRack, {
      ...RACK_PRESETS.generic,
      name: 'New',
      room: { id: roomId },
      preferredCell,
    });

    expect(lab.getRow('rack', rackId)).toMatchObject(preferredCell);
  });

  it('swaps two racks in different rooms', () => {
    const lab = new TestLab();
    const first = lab.addRack();
    const second = lab.addRack({ room: { name: 'Nursery' } });

    lab.runCommand(moveRack, {
      rackId: first.id,
      target: { roomId: second.roomId, posX: 0, posY: 0 },
    });

    expect(lab.getRow('rack', first.id).roomId).toBe(second.roomId);
    expect(lab.getRow('rack', second.id).roomId).toBe(first.roomId);
  });

  it('refuses to move a rack into a room that has its name', () => {
    const lab = new TestLab();
    const rackId = lab.addRack({ name: 'North' }).id;
    const { roomId } = lab.addRack({ name: 'North', room: { name: 'Nursery' } });

    const errorCode = lab.getErrorCode(moveRack, { rackId, target: { roomId, posX: 1, posY: 0 } });

    expect(errorCode).toBe('rackNameTaken');
  });

  it('shows both racks that two devices put in one cell', () => {
    const lab = new TestLab();
    const rack = lab.addRack({ name: 'A' });
    lab.insertRecord('rack', { ...rack, name: 'B' });

    const [firstRow] = listRoomRows(lab.state, rack.roomId);

    expect(firstRow.map((cell) => cell.rack?.name)).toEqual(['A', 'B', undefined, undefined]);
  });

  it('refuses to delete a rack that has fish', () => {
    const lab = new TestLab();
    const { tank } = lab.addStockedTank();

    expect(lab.getErrorCode(deleteRack, { rackId: tank.rackId })).toBe('rackHasFish');
  });

  it('retires the empty tanks of a deleted rack', () => {
    const lab = new TestLab();
    const tank = lab.addTank();

    lab.runCommand(deleteRack, { rackId: tank.rackId });

    expect(lab.getRow('tank', tank.id).state).toBe('retired');
  });
});

it('counts every slot of a wide tank with fish as used, and an empty tank as unused', () => {
  const lab = new TestLab();
  lab.addStockedTank({ count: 12, tank: { columnSpan: 2 } });
  lab.addTank();

  expect(getFacilityTotals(lab.state)).toEqual({
    fishCount: 12,
    stockCount: 1,
    usedSlotCount: 2,
    slotCount: 15,
  });
});
