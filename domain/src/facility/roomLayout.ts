import isEqual from 'fast-deep-equal';

import type { Rack } from '../model';
import type { LabState } from '../state';
import { listRoomRacks } from './facilityQueries';

export const ROOM_COLUMN_COUNT = 4;

/** Bounds the rows that a room is drawn with. */
const MAX_ROOM_ROW_COUNT = 100;

export type RoomCellPosition = Pick<Rack, 'roomId' | 'posX' | 'posY'>;

export interface RoomCell {
  position: RoomCellPosition;
  rack: Rack | undefined;
}

/**
 * Returns the room's grid row by row, ending with one empty row. A rack whose cell is outside the
 * grid, or was also taken on another device, is shown in the first free cell.
 */
export function listRoomRows(state: LabState, roomId: string): RoomCell[][] {
  const racksByCellIndex = new Map<number, Rack>();
  const unplacedRacks: Rack[] = [];
  for (const rack of listRoomRacks(state, roomId)) {
    const cellIndex = rack.posY * ROOM_COLUMN_COUNT + rack.posX;
    const isInGrid = rack.posX < ROOM_COLUMN_COUNT && rack.posY < MAX_ROOM_ROW_COUNT;
    if (isInGrid && !racksByCellIndex.has(cellIndex)) racksByCellIndex.set(cellIndex, rack);
    else unplacedRacks.push(rack);
  }
  for (const rack of unplacedRacks) {
    let cellIndex = 0;
    while (racksByCellIndex.has(cellIndex)) cellIndex++;
    racksByCellIndex.set(cellIndex, rack);
  }

  const usedRowCount = Math.floor(Math.max(-1, ...racksByCellIndex.keys()) / ROOM_COLUMN_COUNT) + 1;
  return Array.from({ length: usedRowCount + 1 }, (_row, posY) =>
    Array.from({ length: ROOM_COLUMN_COUNT }, (_cell, posX) => ({
      position: { roomId, posX, posY },
      rack: racksByCellIndex.get(posY * ROOM_COLUMN_COUNT + posX),
    })),
  );
}

/** Returns `preferredCell` if it is a free cell of the room, or else the room's first free cell. */
export function findFreeCell(
  state: LabState,
  roomId: string,
  preferredCell?: RoomCellPosition,
): RoomCellPosition {
  const freePositions = listRoomRows(state, roomId)
    .flat()
    .filter((cell) => !cell.rack)
    .map((cell) => cell.position);
  return (
    freePositions.find((position) => isEqual(position, preferredCell)) ??
    freePositions[0] ?? { roomId, posX: 0, posY: 0 }
  );
}
