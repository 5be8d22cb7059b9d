import {
  listRoomRows,
  listRooms,
  ROOM_COLUMN_COUNT,
  type RoomCell,
} from '@tankside/domain/facility';
import type { Room } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';

export interface FloorPlanCell extends RoomCell {
  offersNewRack: boolean;
}

export type FloorPlanRow = { key: string } & (
  { kind: 'room'; room: Room; rackIds: string[] } | { kind: 'racks'; cells: FloorPlanCell[] }
);

/**
 * Flattens the floor plan for a virtualized list. With `ROOM_COLUMN_COUNT` columns each rack is at
 * its position; with fewer, the racks keep their order and the free cells are left out.
 */
export function listFloorPlanRows(
  state: LabState,
  columnCount: number,
  canAddRacks: boolean,
): FloorPlanRow[] {
  const rooms = listRooms(state);
  return rooms.flatMap((room) => {
    const roomCells = listRoomRows(state, room.id).flat();
    const rackCells = roomCells.filter((cell) => cell.rack);
    const lastRackCell = rackCells.at(-1);
    const endIndex = lastRackCell ? roomCells.indexOf(lastRackCell) + 1 : 0;
    const shownCells = columnCount === ROOM_COLUMN_COUNT ? roomCells.slice(0, endIndex) : rackCells;
    const cells = shownCells.map((cell) => ({ ...cell, offersNewRack: false }));

    // "Add rack" starts a row of its own only in an empty room and at the end of the plan.
    const nextCell = roomCells[endIndex];
    const hasSpace =
      cells.length === 0 || cells.length % columnCount !== 0 || room === rooms.at(-1);
    if (canAddRacks && nextCell && hasSpace) cells.push({ ...nextCell, offersNewRack: true });

    const rows: FloorPlanRow[] = [
      {
        kind: 'room',
        key: room.id,
        room,
        rackIds: rackCells.flatMap((cell) => cell.rack?.id ?? []),
      },
    ];
    for (let start = 0; start < cells.length; start += columnCount) {
      rows.push({
        kind: 'racks',
        key: `${room.id}/${start}`,
        cells: cells.slice(start, start + columnCount),
      });
    }
    return rows;
  });
}
