import type { Rack, Room } from '../model';
import { sortByText } from '../search';
import { racksByRoomId, type LabState } from '../state';

/** Returns the rooms in floor-plan order. */
export function listRooms(state: LabState): Room[] {
  return sortByText(state.room.getAll(), (room) => room.name).sort(
    (first, second) => first.gridY - second.gridY || first.gridX - second.gridX,
  );
}

/** Returns the racks of `roomId` in floor-plan order. */
export function listRoomRacks(state: LabState, roomId: string): Rack[] {
  return sortByText(state.rack.findBy(racksByRoomId, roomId), (rack) => rack.name).sort(
    (first, second) => first.posY - second.posY || first.posX - second.posX,
  );
}

/** Returns every rack, room by room. */
export function listRacks(state: LabState): Rack[] {
  return listRooms(state).flatMap((room) => listRoomRacks(state, room.id));
}
