import isEqual from 'fast-deep-equal';

import {
  createChangeSet,
  createFailure,
  createRecord,
  createSuccess,
  editRecord,
  type CommandContext,
  type CommandResult,
} from '../commands';
import { isInsideRack, listRackTanks } from '../integrity';
import { getLab, racksByRoomId, type LabState } from '../state';
import type { UnparsedEntry } from '../sync';
import type { RackLayout } from './rackPresets';
import { createRoomRecord, isNameTaken } from './roomCommands';
import { findFreeCell, listRoomRows, type RoomCellPosition } from './roomLayout';

export interface RackInput extends RackLayout {
  name: string;
  /** An existing room, or the name of a room to create. */
  room: { id: string } | { name: string };
}

export type RackErrorCode =
  | 'soloRackLimit'
  | 'rackNotFound'
  | 'rackNameTaken'
  | 'tanksOutsideRows'
  | 'tanksOutsideColumns'
  | 'rackHasFish';

export function isRackLimitReached(state: LabState): boolean {
  return getLab(state).mode === 'solo' && state.rack.getAll().length > 0;
}

export function addRack(
  state: LabState,
  { room, preferredCell, ...fields }: RackInput & { preferredCell?: RoomCellPosition },
  context: CommandContext,
): CommandResult<RackErrorCode, { rackId: string }> {
  if (isRackLimitReached(state)) return createFailure('soloRackLimit');
  const { roomId, records } = resolveRoom(state, room, context);
  if (isRackNameTaken(state, roomId, fields.name)) return createFailure('rackNameTaken');

  const rackId = context.generateId();
  records.push(
    createRecord('rack', { id: rackId, ...fields, ...findFreeCell(state, roomId, preferredCell) }),
  );
  return createSuccess([createChangeSet(context, { records })], { rackId });
}

/** An omitted field keeps its stored value. */
export function editRack(
  state: LabState,
  { rackId, room, ...fields }: Partial<RackInput> & { rackId: string },
  context: CommandContext,
): CommandResult<RackErrorCode, { rackId: string }> {
  const rack = state.rack.getUndeleted(rackId);
  if (!rack) return createFailure('rackNotFound');
  const { roomId, records } = resolveRoom(state, room ?? { id: rack.roomId }, context);
  const cell = roomId === rack.roomId ? {} : findFreeCell(state, roomId);
  const editedRack = { ...rack, ...fields, ...cell };
  const excludedTank = listRackTanks(state, rackId).find((tank) => !isInsideRack(editedRack, tank));
  if (excludedTank)
    return createFailure(
      excludedTank.row > editedRack.rows ? 'tanksOutsideRows' : 'tanksOutsideColumns',
    );
  if (isRackNameTaken(state, roomId, editedRack.name, rackId))
    return createFailure('rackNameTaken');

  records.push(editRecord('rack', rack, editedRack));
  return createSuccess([createChangeSet(context, { records })], { rackId });
}

/** Moves the rack to a cell of any room. It swaps with a rack that is there. */
export function moveRack(
  state: LabState,
  { rackId, target }: { rackId: string; target: RoomCellPosition },
  context: CommandContext,
): CommandResult<RackErrorCode, { previousCell: RoomCellPosition }> {
  const rack = state.rack.getUndeleted(rackId);
  const source =
    rack &&
    listRoomRows(state, rack.roomId)
      .flat()
      .find((cell) => cell.rack === rack);
  if (!rack || !source) return createFailure('rackNotFound');

  const occupant = listRoomRows(state, target.roomId)
    .flat()
    .find((cell) => isEqual(cell.position, target))?.rack;
  if (target.roomId !== rack.roomId) {
    const hasNameConflict =
      isRackNameTaken(state, target.roomId, rack.name, occupant?.id) ||
      (occupant && isRackNameTaken(state, rack.roomId, occupant.name, rackId));
    if (hasNameConflict) return createFailure('rackNameTaken');
  }

  const records = [editRecord('rack', rack, target)];
  if (occupant && occupant !== rack) records.push(editRecord('rack', occupant, source.position));
  return createSuccess([createChangeSet(context, { records })], { previousCell: source.position });
}

/** Deletes a rack without fish, and retires its tanks. */
export function deleteRack(
  state: LabState,
  { rackId }: { rackId: string },
  context: CommandContext,
): CommandResult<RackErrorCode> {
  const rack = state.rack.getUndeleted(rackId);
  if (!rack) return createFailure('rackNotFound');
  if (hasRackFish(state, rackId)) return createFailure('rackHasFish');
  const records = [
    ...listRackTanks(state, rackId).map((tank) => editRecord('tank', tank, { state: 'retired' })),
    editRecord('rack', rack, { deleted: true }),
  ];
  return createSuccess([createChangeSet(context, { records })]);
}

export function hasRackFish(state: LabState, rackId: string): boolean {
  return listRackTanks(state, rackId).some((tank) => tank.stockId !== null);
}

function isRackNameTaken(
  state: LabState,
  roomId: string,
  name: string,
  ignoredId?: string,
): boolean {
  return isNameTaken(state.rack.findBy(racksByRoomId, roomId), name, ignoredId);
}

function resolveRoom(
  state: LabState,
  room: RackInput['room'],
  context: CommandContext,
): { roomId: string; records: UnparsedEntry[] } {
  if ('id' in room) return { roomId: room.id, records: [] };
  const roomId = context.generateId();
  return { roomId, records: [createRoomRecord(state, roomId, room.name)] };
}
