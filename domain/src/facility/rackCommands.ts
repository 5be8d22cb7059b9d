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
import type { Rack } from '../model';
import { normalizeSearchText } from '../search';
import { getLab, racksByRoomId, type LabState } from '../state';
import type { UnparsedEntry } from '../sync';
import type { RackLayout } from './rackPresets';

/** A new rack takes the first free cell of a grid this wide. */
const DEFAULT_ROOM_COLUMN_COUNT = 4;

export interface RackInput extends RackLayout {
  name: string;
  /** An existing room, or the name of a room to create. */
  room: { id: string } | { name: string };
}

export type RackErrorCode =
  'soloRackLimit' | 'rackNotFound' | 'rackNameTaken' | 'tanksOutsideLayout';

export function isRackLimitReached(state: LabState): boolean {
  return getLab(state).mode === 'solo' && state.rack.getAll().length > 0;
}

export function addRack(
  state: LabState,
  { room, ...fields }: RackInput,
  context: CommandContext,
): CommandResult<RackErrorCode, { rackId: string }> {
  if (isRackLimitReached(state)) return createFailure('soloRackLimit');
  const { roomId, records } = resolveRoom(state, room, context);
  if (isRackNameTaken(state, roomId, fields.name)) return createFailure('rackNameTaken');

  const rackId = context.generateId();
  records.push(createRecord('rack', { id: rackId, ...fields, ...findFreeCell(state, roomId) }));
  return createSuccess([createChangeSet(context, { records })], { rackId });
}

export function editRack(
  state: LabState,
  { rackId, room, ...fields }: RackInput & { rackId: string },
  context: CommandContext,
): CommandResult<RackErrorCode, { rackId: string }> {
  const rack = state.rack.getUndeleted(rackId);
  if (!rack) return createFailure('rackNotFound');
  if (listRackTanks(state, rackId).some((tank) => !isInsideRack(fields, tank)))
    return createFailure('tanksOutsideLayout');
  const { roomId, records } = resolveRoom(state, room, context);
  if (isRackNameTaken(state, roomId, fields.name, rackId)) return createFailure('rackNameTaken');

  const cell = roomId === rack.roomId ? {} : findFreeCell(state, roomId);
  records.push(editRecord('rack', rack, { ...fields, ...cell }));
  return createSuccess([createChangeSet(context, { records })], { rackId });
}

function resolveRoom(
  state: LabState,
  room: RackInput['room'],
  context: CommandContext,
): { roomId: string; records: UnparsedEntry[] } {
  if ('id' in room) return { roomId: room.id, records: [] };
  const roomId = context.generateId();
  const gridY = Math.max(-1, ...state.room.getAll().map((existingRoom) => existingRoom.gridY)) + 1;
  return {
    roomId,
    records: [createRecord('room', { id: roomId, name: room.name, gridX: 0, gridY })],
  };
}

function isRackNameTaken(
  state: LabState,
  roomId: string,
  name: string,
  ignoredRackId?: string,
): boolean {
  const normalizedName = normalizeSearchText(name.trim());
  return state.rack
    .findBy(racksByRoomId, roomId)
    .some((rack) => rack.id !== ignoredRackId && normalizeSearchText(rack.name) === normalizedName);
}

function findFreeCell(state: LabState, roomId: string): Pick<Rack, 'roomId' | 'posX' | 'posY'> {
  const racks = state.rack.findBy(racksByRoomId, roomId);
  for (let cellIndex = 0; ; cellIndex++) {
    const posX = cellIndex % DEFAULT_ROOM_COLUMN_COUNT;
    const posY = Math.floor(cellIndex / DEFAULT_ROOM_COLUMN_COUNT);
    if (!racks.some((rack) => rack.posX === posX && rack.posY === posY))
      return { roomId, posX, posY };
  }
}
