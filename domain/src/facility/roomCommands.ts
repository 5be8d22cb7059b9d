import {
  createChangeSet,
  createFailure,
  createRecord,
  createSuccess,
  editRecord,
  type CommandContext,
  type CommandResult,
} from '../commands';
import { isRoomInUse } from '../integrity';
import { normalizeSearchText } from '../search';
import type { LabState } from '../state';
import type { UnparsedEntry } from '../sync';
import { listRooms } from './facilityQueries';

export type RoomErrorCode = 'roomNotFound' | 'roomNameTaken' | 'roomHasRacks';

/** Whether a row other than `ignoredId` has `name`, ignoring case and accents. */
export function isNameTaken(
  rows: readonly { id: string; name: string }[],
  name: string,
  ignoredId?: string,
): boolean {
  const normalizedName = normalizeSearchText(name.trim());
  return rows.some(
    (row) => row.id !== ignoredId && normalizeSearchText(row.name) === normalizedName,
  );
}

/** Returns a new room that follows the existing ones. */
export function createRoomRecord(state: LabState, id: string, name: string): UnparsedEntry {
  const gridY = Math.max(-1, ...state.room.getAll().map((room) => room.gridY)) + 1;
  return createRecord('room', { id, name, gridX: 0, gridY });
}

export function addRoom(
  state: LabState,
  { name }: { name: string },
  context: CommandContext,
): CommandResult<RoomErrorCode, { roomId: string }> {
  if (isNameTaken(state.room.getAll(), name)) return createFailure('roomNameTaken');
  const roomId = context.generateId();
  return createSuccess(
    [createChangeSet(context, { records: [createRoomRecord(state, roomId, name)] })],
    { roomId },
  );
}

export function renameRoom(
  state: LabState,
  { roomId, name }: { roomId: string; name: string },
  context: CommandContext,
): CommandResult<RoomErrorCode, { roomId: string }> {
  const room = state.room.getUndeleted(roomId);
  if (!room) return createFailure('roomNotFound');
  if (isNameTaken(state.room.getAll(), name, roomId)) return createFailure('roomNameTaken');
  return createSuccess(
    [createChangeSet(context, { records: [editRecord('room', room, { name })] })],
    { roomId },
  );
}

/** Moves the room one step up (-1) or down (1) in the floor plan. */
export function reorderRoom(
  state: LabState,
  { roomId, step }: { roomId: string; step: -1 | 1 },
  context: CommandContext,
): CommandResult<RoomErrorCode> {
  const rooms = listRooms(state);
  const index = rooms.findIndex((room) => room.id === roomId);
  if (index === -1) return createFailure('roomNotFound');
  const movedRooms = rooms.splice(index, 1);
  rooms.splice(Math.max(0, index + step), 0, ...movedRooms);
  const records = rooms.map((room, gridY) => editRecord('room', room, { gridX: 0, gridY }));
  return createSuccess([createChangeSet(context, { records })]);
}

export function deleteRoom(
  state: LabState,
  { roomId }: { roomId: string },
  context: CommandContext,
): CommandResult<RoomErrorCode> {
  const room = state.room.getUndeleted(roomId);
  if (!room) return createFailure('roomNotFound');
  if (isRoomInUse(state, roomId)) return createFailure('roomHasRacks');
  return createSuccess([
    createChangeSet(context, { records: [editRecord('room', room, { deleted: true })] }),
  ]);
}
