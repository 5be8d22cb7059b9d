import { findMaximum } from '../collections';
import {
  createChangeSet,
  createFailure,
  createSuccess,
  editRecord,
  type CommandContext,
  type CommandResult,
} from '../commands';
import { comparePositions, listRacks } from '../facility';
import { isSlotRangeFree, listRackTanks, type SlotPosition } from '../integrity';
import type { Rack, Tank } from '../model';
import { canEditTank, type Actor } from '../permissions';
import { sortByText } from '../search';
import type { LabState } from '../state';
import { findTankInService, listRackShelves, listUnpositionedTanks } from '../tanks';

export interface Placement {
  tankId: string;
  position: SlotPosition;
}

export type PlaceTanksErrorCode = 'tankNotFound' | 'slotTaken';

/** Returns the tanks without a position that `user` may move, in label order. */
export function listTanksToPlace(state: LabState, user: Actor): Tank[] {
  const tanks = listUnpositionedTanks(state).filter((tank) => canEditTank(state, user, tank));
  return sortByText(tanks, (tank) => tank.labelCode ?? '');
}

export function findEmptiestRack(state: LabState): Rack | undefined {
  return findMaximum(
    listRacks(state),
    (rack) => rack.rows * rack.cols - listRackTanks(state, rack.id).length,
  );
}

/** Puts `tanks`, in order, in the free slots of `rack` from `start` on, until the rack is full. */
export function planRackFill(
  state: LabState,
  rack: Rack,
  tanks: readonly Tank[],
  start: SlotPosition = { rackId: rack.id, row: 1, col: 1 },
): Placement[] {
  const placements: Placement[] = [];
  let nextPosition = start;
  for (const { position } of listRackShelves(state, rack).flat()) {
    const tank = tanks[placements.length];
    if (!tank) break;
    if (comparePositions(position, nextPosition) < 0) continue;
    if (!isSlotRangeFree(state, { ...position, columnSpan: tank.columnSpan })) continue;
    placements.push({ tankId: tank.id, position });
    nextPosition = { ...position, col: position.col + tank.columnSpan };
  }
  return placements;
}

export function placeTanks(
  state: LabState,
  { placements }: { placements: readonly Placement[] },
  context: CommandContext,
): CommandResult<PlaceTanksErrorCode> {
  const records = [];
  for (const { tankId, position } of placements) {
    const tank = findTankInService(state, tankId);
    if (!tank) return createFailure('tankNotFound');
    if (!isSlotRangeFree(state, { ...position, columnSpan: tank.columnSpan }))
      return createFailure('slotTaken');
    records.push(editRecord('tank', tank, position));
  }
  return createSuccess([createChangeSet(context, { records })]);
}

/** Reverses `placeTanks`. */
export function clearTankPositions(
  state: LabState,
  { placements }: { placements: readonly Placement[] },
  context: CommandContext,
): CommandResult<never> {
  const records = placements
    .flatMap(({ tankId }) => findTankInService(state, tankId) ?? [])
    .map((tank) => editRecord('tank', tank, { rackId: null, row: null, col: null }));
  return createSuccess([createChangeSet(context, { records })]);
}
