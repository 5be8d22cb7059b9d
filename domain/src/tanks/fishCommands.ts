import {
  createChangeSet,
  createEvent,
  createFailure,
  createSuccess,
  editRecord,
  getStockEventTime,
  voidEvents,
  type CommandContext,
  type CommandResult,
  type VoidEventsErrorCode,
} from '../commands';
import { doSexCountsExceedCount } from '../counts';
import type { LabState } from '../state';
import { findLocatedFish, type FishLocation } from './fishLocation';
import { resolveTankTargets, type TankTarget, type TankTargetErrorCode } from './tankTargets';

export interface CountInput {
  count: number;
  femaleCount?: number | null;
  maleCount?: number | null;
}

export type FishErrorCode =
  | TankTargetErrorCode
  | 'stockNotFound'
  | 'countExceedsTank'
  | 'sexCountsExceedCount'
  | 'targetIsSource';

/**
 * Sets the count of a tank to what was counted in it. Unchanged sex counts may exceed `count`, as they
 * may after a death, since the caller does not know which fish are gone.
 */
export function recountFish(
  state: LabState,
  input: FishLocation & CountInput,
  context: CommandContext,
): CommandResult<FishErrorCode, { eventId: string }> {
  const { tankId, count, femaleCount, maleCount } = input;
  const fish = findLocatedFish(state, input);
  if (!fish) return createFailure('stockNotFound');
  const areSexCountsChanged =
    femaleCount !== fish.assignment?.femaleCount || maleCount !== fish.assignment?.maleCount;
  if (areSexCountsChanged && doSexCountsExceedCount(input))
    return createFailure('sexCountsExceedCount');
  const occupantId = state.tank.get(tankId)?.stockId ?? fish.stock.id;
  if (count > 0 && occupantId !== fish.stock.id) return createFailure('targetOccupied');

  const eventId = context.generateId();
  const event = createEvent('countEvent', {
    id: eventId,
    kind: 'recount',
    at: getStockEventTime(fish.stock, context),
    stockId: fish.stock.id,
    tankId,
    count,
    femaleCount,
    maleCount,
  });
  return createSuccess([createChangeSet(context, { events: [event] })], { eventId });
}

/** Splits, moves or merges fish of one stock. */
export function moveFish(
  state: LabState,
  input: FishLocation & CountInput & { target: TankTarget },
  context: CommandContext,
): CommandResult<FishErrorCode, { eventId: string; targetTankId: string }> {
  const { tankId, count, femaleCount, maleCount, target } = input;
  const fish = findLocatedFish(state, input);
  if (!fish || fish.count === 0) return createFailure('stockNotFound');
  if (count > fish.count) return createFailure('countExceedsTank');
  if (doSexCountsExceedCount(input)) return createFailure('sexCountsExceedCount');

  const isQuarantined = state.tank.get(tankId)?.state === 'quarantine';
  const targets = resolveTankTargets(state, [target], context, {
    mergeStockId: fish.stock.id,
    newTankState: isQuarantined ? 'quarantine' : 'empty',
  });
  if (!targets.ok) return targets;
  const [targetTankId] = targets.tankIds;
  if (targetTankId === undefined || targetTankId === tankId) return createFailure('targetIsSource');

  const eventId = context.generateId();
  const event = createEvent('countEvent', {
    id: eventId,
    kind: 'move',
    at: getStockEventTime(fish.stock, context),
    stockId: fish.stock.id,
    tankId,
    targetTankId,
    // Null takes all, so the source is emptied even if another device changed its count.
    count: count === fish.count ? null : count,
    femaleCount,
    maleCount,
  });
  return createSuccess(
    [createChangeSet(context, { records: targets.newTankRecords, events: [event] })],
    { eventId, targetTankId },
  );
}

/** Voids the move `eventId`, and deletes the tank that it created in a free slot, if any. */
export function undoFishMove(
  state: LabState,
  { eventId, newTankId }: { eventId: string; newTankId: string | null },
  context: CommandContext,
): CommandResult<VoidEventsErrorCode> {
  const result = voidEvents(state, { eventType: 'countEvent', eventIds: [eventId] }, context);
  const newTank = state.tank.getUndeleted(newTankId);
  if (!result.ok || !newTank) return result;
  const records = [editRecord('tank', newTank, { deleted: true })];
  return createSuccess([...result.changeSets, createChangeSet(context, { records })]);
}
