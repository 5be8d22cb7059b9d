import { listRackTanks, type PositionedTank, type SlotPosition } from '../integrity';
import type { Rack } from '../model';
import type { LabState } from '../state';
import { getTankContents, type TankContents } from './tankQueries';

/** A free slot, or a tank with all the slots that it spans. */
interface RackPosition {
  position: SlotPosition;
  tank: PositionedTank | undefined;
}

export interface RackSlot extends RackPosition {
  contents: TankContents | undefined;
}

type RackSize = Pick<Rack, 'id' | 'rows' | 'cols'>;

/** Returns the slots of `rack`, shelf by shelf from the top. */
export function listRackPositions(state: LabState, rack: RackSize): RackPosition[][] {
  const getSlotIndex = (row: number, col: number) => row * rack.cols + col;
  const tanksBySlotIndex = new Map(
    listRackTanks(state, rack.id).map((tank) => [getSlotIndex(tank.row, tank.col), tank]),
  );

  const shelves: RackPosition[][] = [];
  for (let row = 1; row <= rack.rows; row++) {
    const slots: RackPosition[] = [];
    let col = 1;
    while (col <= rack.cols) {
      const tank = tanksBySlotIndex.get(getSlotIndex(row, col));
      slots.push({ position: { rackId: rack.id, row, col }, tank });
      col += tank?.columnSpan ?? 1;
    }
    shelves.push(slots);
  }
  return shelves;
}

/** Returns `listRackPositions` with the fish of each tank. */
export function listRackShelves(state: LabState, rack: RackSize): RackSlot[][] {
  return listRackPositions(state, rack).map((slots) =>
    slots.map(({ position, tank }) => ({
      position,
      tank,
      contents: tank && getTankContents(state, tank.id),
    })),
  );
}

export function countRackFish(shelves: readonly (readonly RackSlot[])[]): number {
  return shelves.flat().reduce((sum, slot) => sum + (slot.contents?.assignment.count ?? 0), 0);
}
