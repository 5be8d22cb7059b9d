import {
  createChangeSet,
  createFailure,
  createRecord,
  createSuccess,
  editRecord,
  type CommandContext,
  type CommandResult,
} from '../commands';
import { isNameTaken } from '../facility';
import type { Rack, WaterSystem } from '../model';
import { sortByText } from '../search';
import { racksByWaterSystemId, type LabState } from '../state';
import type { UnparsedEntry } from '../sync';

/** An omitted `name` or `rackIds` keeps the stored value. */
interface WaterSystemInput {
  /** Undefined creates a system. */
  waterSystemId?: string;
  name?: string;
  /** All the racks of the system. A rack of another system leaves that one. */
  rackIds?: readonly string[];
}

export type WaterSystemErrorCode = 'waterSystemNotFound' | 'waterSystemNameTaken';

export function listWaterSystems(state: LabState): WaterSystem[] {
  return sortByText(state.waterSystem.getAll(), (system) => system.name);
}

export function listWaterSystemRacks(state: LabState, waterSystemId: string): Rack[] {
  return sortByText(state.rack.findBy(racksByWaterSystemId, waterSystemId), (rack) => rack.name);
}

export function saveWaterSystem(
  state: LabState,
  { waterSystemId, name, rackIds }: WaterSystemInput,
  context: CommandContext,
): CommandResult<WaterSystemErrorCode, { waterSystemId: string }> {
  const stored = state.waterSystem.getUndeleted(waterSystemId);
  if (waterSystemId !== undefined && !stored) return createFailure('waterSystemNotFound');
  if (name !== undefined && isNameTaken(state.waterSystem.getAll(), name, waterSystemId))
    return createFailure('waterSystemNameTaken');

  const id = stored?.id ?? context.generateId();
  const records = [
    stored
      ? editRecord('waterSystem', stored, { name })
      : createRecord('waterSystem', { id, name: name ?? '' }),
    ...(rackIds ? listRackEdits(state, id, rackIds) : []),
  ];
  return createSuccess([createChangeSet(context, { records })], { waterSystemId: id });
}

/** Its racks keep only their own readings. The system's readings stay in the history. */
export function deleteWaterSystem(
  state: LabState,
  { waterSystemId }: { waterSystemId: string },
  context: CommandContext,
): CommandResult<'waterSystemNotFound'> {
  const stored = state.waterSystem.getUndeleted(waterSystemId);
  if (!stored) return createFailure('waterSystemNotFound');
  const records = [
    ...listRackEdits(state, waterSystemId, []),
    editRecord('waterSystem', stored, { deleted: true }),
  ];
  return createSuccess([createChangeSet(context, { records })]);
}

/** Returns the edits after which exactly `rackIds` belong to `waterSystemId`. */
function listRackEdits(
  state: LabState,
  waterSystemId: string,
  rackIds: readonly string[],
): UnparsedEntry[] {
  return state.rack.getAll().flatMap((rack) => {
    if (rackIds.includes(rack.id)) return editRecord('rack', rack, { waterSystemId });
    if (rack.waterSystemId !== waterSystemId) return [];
    return editRecord('rack', rack, { waterSystemId: null });
  });
}
