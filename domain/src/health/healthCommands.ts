import {
  createChangeSet,
  createEvent,
  createFailure,
  createSuccess,
  getStockEventTime,
  type CommandContext,
  type CommandResult,
} from '../commands';
import { getCalendarDate } from '../dates';
import type { DeathCause, HealthEvent } from '../model';
import { getLab, type LabState } from '../state';
import { findLocatedFish, type FishLocation } from '../tanks';

interface SicknessInput extends FishLocation {
  count: number;
  sign?: string;
  /** An earlier timestamp. Null, the default, is now. */
  at?: string | null;
}

interface DeathInput extends SicknessInput {
  cause?: DeathCause;
}

export type HealthErrorCode =
  'stockNotFound' | 'countExceedsTank' | 'timeInFuture' | 'timeBeforeBirth';

type HealthResult = CommandResult<HealthErrorCode, { eventId: string }>;

export function logDeath(
  state: LabState,
  input: DeathInput,
  context: CommandContext,
): HealthResult {
  return logHealthEvent(state, { ...input, kind: 'death' }, context);
}

export function logSickness(
  state: LabState,
  input: SicknessInput,
  context: CommandContext,
): HealthResult {
  return logHealthEvent(state, { ...input, kind: 'sickness' }, context);
}

function logHealthEvent(
  state: LabState,
  input: DeathInput & Pick<HealthEvent, 'kind'>,
  context: CommandContext,
): HealthResult {
  const { kind, tankId, count, cause, sign, at } = input;
  const fish = findLocatedFish(state, input);
  if (!fish || fish.count === 0) return createFailure('stockNotFound');
  if (count > fish.count) return createFailure('countExceedsTank');
  if (at && at > context.now) return createFailure('timeInFuture');
  if (at && getCalendarDate(at, getLab(state).timeZone) < fish.stock.birthDate)
    return createFailure('timeBeforeBirth');

  const eventId = context.generateId();
  const event = createEvent('healthEvent', {
    id: eventId,
    at: at ?? getStockEventTime(fish.stock, context),
    stockId: fish.stock.id,
    tankId,
    kind,
    count,
    cause,
    sign,
  });
  return createSuccess([createChangeSet(context, { events: [event] })], { eventId });
}
