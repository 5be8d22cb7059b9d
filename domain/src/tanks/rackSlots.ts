import { listRackTanks, type PositionedTank, type SlotPosition } from '../integrity';
import type { Rack } from '../model';
import type { LabState } from '../state';
import { getTankContents, type TankContents } from './tankQueries';

/** A free slot, or a tank with all the slots that it spans. */
export interface RackSlot {
  position: SlotPosition;
  tank: PositionedTank | undefined;
  contents: TankContents | undefined;
}

/** Returns the slots of `rack`, shelf by shelf from the top. */
export function listRackShelves(
  state: LabState,
  rack: Pick<Rack, 'id' | 'rows' | 'cols'>,
): RackSlot[][] {
  const getSlotIndex = (row: number, col: number) => row * rack.cols + col;
  const tanksBySlotIndex = new Map(
    listRackTanks(state, rack.id).map((tank) => [getSlotIndex(tank.row, tank.col), tank]),
  );

  const shelves: RackSlot[][] = [];
  for (let row = 1; row <= rack.rows; row++) {
    const slots: RackSlot[] = [];
    let col = 1;
    while (col <= rack.cols) {
      const tank = tanksBySlotIndex.get(getSlotIndex(row, col));
      slots.push({
        position: { rackId: rack.id, row, col },
        tank,
        contents: tank && getTankContents(state, tank.id),
      });
      col += tank?.columnSpan ?? 1;
    }
    shelves.push(slots);
  }
  return shelves;
}

export function countRackFish(shelves: readonly (readonly RackSlot[])[]): number {
  return shelves.flat().reduce((sum, slot) => sum + (slot.contents?.assignment.count ?? 0), 0);
}
