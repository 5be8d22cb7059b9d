import type { Rack, Room } from '../model';
import { normalizeSearchText, sortByText } from '../search';
import { racksByRoomId, type LabState, type TableIndex } from '../state';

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

const racksByName: TableIndex<Rack> = (rack) => normalizeSearchText(rack.name);

/** Returns `Rack A`, or `Rack A (Nursery)` if a rack in another room has the same name. */
export function getQualifiedRackName(state: LabState, rack: Rack): string {
  const isAmbiguous = state.rack
    .findBy(racksByName, normalizeSearchText(rack.name))
    .some(({ roomId }) => roomId !== rack.roomId);
  return isAmbiguous ? `${rack.name} (${state.room.getOrThrow(rack.roomId).name})` : rack.name;
}

/** Returns `Rack N` with the lowest free N above the number of racks. */
export function suggestRackName(state: LabState): string {
  for (let rackNumber = state.rack.getAll().length + 1; ; rackNumber++) {
    const name = `Rack ${rackNumber}`;
    if (state.rack.findBy(racksByName, normalizeSearchText(name)).length === 0) return name;
  }
}
