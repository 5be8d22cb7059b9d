import {
  createChangeSet,
  createFailure,
  createRecord,
  createSuccess,
  editRecord,
  type CommandContext,
  type CommandResult,
} from '../commands';
import {
  doSlotRangesOverlap,
  findTankByLabel,
  isSlotRangeFree,
  isTankPositioned,
  listRackTanks,
  type SlotPosition,
} from '../integrity';
import type { Tank } from '../model';
import { canEditTank } from '../permissions';
import type { LabState } from '../state';

export type TankErrorCode =
  'tankNotFound' | 'labelTaken' | 'slotTaken' | 'swapDoesNotFit' | 'swapForbidden' | 'tankNotEmpty';

export interface CreateTankInput {
  position: SlotPosition;
  labelCode: string;
  volumeL: number;
  columnSpan: number;
}

/** Creates a tank, or returns the retired tank that has `labelCode` to use. */
export function createTank(
  state: LabState,
  { position, ...fields }: CreateTankInput,
  context: CommandContext,
): CommandResult<TankErrorCode, { tankId: string }> {
  const labelledTank = findTankByLabel(state, fields.labelCode);
  if (labelledTank && labelledTank.state !== 'retired') return createFailure('labelTaken');
  if (!isSlotRangeFree(state, { ...position, columnSpan: fields.columnSpan }))
    return createFailure('slotTaken');

  const tankId = labelledTank?.id ?? context.generateId();
  const record = labelledTank
    ? editRecord('tank', labelledTank, { ...getPosition(position), ...fields, state: 'empty' })
    : createRecord('tank', { id: tankId, ...getPosition(position), ...fields });
  return createSuccess([createChangeSet(context, { records: [record] })], { tankId });
}

export function resizeTank(
  state: LabState,
  { tankId, ...size }: { tankId: string } & Partial<Pick<Tank, 'volumeL' | 'columnSpan'>>,
  context: CommandContext,
): CommandResult<TankErrorCode> {
  const tank = state.tank.getUndeleted(tankId);
  if (!tank) return createFailure('tankNotFound');
  if (isTankPositioned(tank) && !isSlotRangeFree(state, { ...tank, ...size }, [tankId]))
    return createFailure('slotTaken');
  return createSuccess([createChangeSet(context, { records: [editRecord('tank', tank, size)] })]);
}

/** Moves the tank with its label and fish. It swaps with a tank that occupies `position`. */
export function moveTank(
  state: LabState,
  { tankId, position }: { tankId: string; position: SlotPosition },
  context: CommandContext,
): CommandResult<TankErrorCode> {
  const tank = findTankInService(state, tankId);
  if (!tank) return createFailure('tankNotFound');

  const occupant = listRackTanks(state, position.rackId).find(
    (other) => other.id !== tankId && doSlotRangesOverlap(other, { ...position, columnSpan: 1 }),
  );
  if (!occupant) {
    if (!isSlotRangeFree(state, { ...position, columnSpan: tank.columnSpan }, [tankId]))
      return createFailure('slotTaken');
    return createSuccess([
      createChangeSet(context, { records: [editRecord('tank', tank, getPosition(position))] }),
    ]);
  }

  if (!isTankPositioned(tank)) return createFailure('slotTaken');
  const user = state.user.get(context.userId);
  if (user && !canEditTank(state, user, occupant)) return createFailure('swapForbidden');
  const movedTank = { ...tank, ...getPosition(occupant) };
  const movedOccupant = { ...occupant, ...getPosition(tank) };
  const doBothFit = [movedTank, movedOccupant].every((range) =>
    isSlotRangeFree(state, range, [tankId, occupant.id]),
  );
  if (!doBothFit || doSlotRangesOverlap(movedTank, movedOccupant))
    return createFailure('swapDoesNotFit');

  const records = [
    editRecord('tank', tank, movedTank),
    editRecord('tank', occupant, movedOccupant),
  ];
  return createSuccess([createChangeSet(context, { records })]);
}

/** Gives the tank `labelCode`, taking it from a retired tank if one has it. */
export function relabelTank(
  state: LabState,
  { tankId, labelCode }: { tankId: string; labelCode: string },
  context: CommandContext,
): CommandResult<TankErrorCode> {
  const tank = state.tank.getUndeleted(tankId);
  if (!tank) return createFailure('tankNotFound');

  const records = [editRecord('tank', tank, { labelCode })];
  const labelledTank = findTankByLabel(state, labelCode);
  if (labelledTank && labelledTank.id !== tankId) {
    if (labelledTank.state !== 'retired') return createFailure('labelTaken');
    records.push(editRecord('tank', labelledTank, { labelCode: null }));
  }
  return createSuccess([createChangeSet(context, { records })]);
}

export function setQuarantine(
  state: LabState,
  { tankId, isQuarantined }: { tankId: string; isQuarantined: boolean },
  context: CommandContext,
): CommandResult<TankErrorCode> {
  const tank = findTankInService(state, tankId);
  if (!tank) return createFailure('tankNotFound');
  if (isQuarantined === (tank.state === 'quarantine')) return createSuccess([]);
  // `applyChangeSet` turns `active` into `empty` for a tank without fish.
  const record = editRecord('tank', tank, { state: isQuarantined ? 'quarantine' : 'active' });
  return createSuccess([createChangeSet(context, { records: [record] })]);
}

export function retireTank(
  state: LabState,
  { tankId }: { tankId: string },
  context: CommandContext,
): CommandResult<TankErrorCode> {
  const tank = findTankInService(state, tankId);
  if (!tank) return createFailure('tankNotFound');
  if (tank.stockId !== null) return createFailure('tankNotEmpty');
  return createSuccess([
    createChangeSet(context, { records: [editRecord('tank', tank, { state: 'retired' })] }),
  ]);
}

/** Reverses `retireTank`. The tank gets its slot back if that is still free. */
export function restoreTank(
  state: LabState,
  { tankId, previousState }: { tankId: string; previousState: Tank['state'] },
  context: CommandContext,
): CommandResult<TankErrorCode> {
  const tank = state.tank.getUndeleted(tankId);
  if (!tank) return createFailure('tankNotFound');
  if (tank.state !== 'retired') return createSuccess([]);
  return createSuccess([
    createChangeSet(context, { records: [editRecord('tank', tank, { state: previousState })] }),
  ]);
}

/** Finds the tank unless it is deleted or retired. */
export function findTankInService(state: LabState, tankId: string): Tank | undefined {
  const tank = state.tank.getUndeleted(tankId);
  return tank?.state === 'retired' ? undefined : tank;
}

function getPosition({ rackId, row, col }: SlotPosition): SlotPosition {
  return { rackId, row, col };
}
