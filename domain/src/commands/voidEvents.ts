import { compareStockEvents, listStockEvents } from '../counts';
import type { VoidableEventType } from '../model';
import type { LabState } from '../state';
import { getEventStockId, isEventKindVoidable, type VoidableEvent } from '../sync';
import { createChangeSet, createEvent } from './changeSetBuilders';
import { createFailure, createSuccess, type CommandContext, type CommandResult } from './command';

export interface VoidEventsInput {
  eventType: VoidableEventType;
  /** The events must be loaded. */
  eventIds: readonly string[];
}

export type VoidEventsErrorCode = 'eventNotVoidable' | 'sourceTankOccupied';

/** Cancels health events, readings, round signatures, moves or recounts. They stay visible. */
export function voidEvents(
  state: LabState,
  { eventType, eventIds }: VoidEventsInput,
  context: CommandContext,
): CommandResult<VoidEventsErrorCode> {
  const events = [];
  for (const eventId of new Set(eventIds)) {
    const event = state[eventType].get(eventId);
    if (event?.voidedAt !== null || !isEventKindVoidable(event))
      return createFailure('eventNotVoidable');
    if (isMoveRecounted(state, event)) return createFailure('eventNotVoidable');
    if (isMoveSourceOccupied(state, event)) return createFailure('sourceTankOccupied');
    events.push(
      createEvent('voidEvent', {
        id: context.generateId(),
        at: context.now,
        eventType,
        eventId,
        eventAt: event.at,
        stockId: getEventStockId(event),
      }),
    );
  }
  return createSuccess([createChangeSet(context, { events })]);
}

/** A later recount of either tank would still hold, so the void would duplicate or lose fish. */
function isMoveRecounted(state: LabState, event: VoidableEvent): boolean {
  if (!('kind' in event) || event.kind !== 'move') return false;
  return listStockEvents(state, event.stockId).some(
    (other) =>
      other.kind === 'recount' &&
      other.voidedAt === null &&
      (other.tankId === event.tankId || other.tankId === event.targetTankId) &&
      compareStockEvents(other, event) > 0,
  );
}

function isMoveSourceOccupied(state: LabState, event: VoidableEvent): boolean {
  if (!('kind' in event) || event.kind !== 'move') return false;
  const occupantId = state.tank.get(event.tankId)?.stockId ?? null;
  return occupantId !== null && occupantId !== event.stockId;
}
