import type { RowByType, VoidableEventType, VoidEvent } from '../../model';
import { canVoidEvent } from '../../permissions';
import { assertEntryValid, RejectionError } from '../rejections';
import type { EntryRule } from './EntryRule';

export type VoidableEvent = RowByType[VoidableEventType];

const VOIDABLE_KINDS = ['death', 'sickness', 'move', 'recount'];

/** Assignments, distributions and exports are not voidable. */
export function isEventKindVoidable(event: VoidableEvent): boolean {
  return !('kind' in event) || VOIDABLE_KINDS.includes(event.kind);
}

export function getEventStockId(event: VoidableEvent): string | null {
  return 'stockId' in event ? event.stockId : null;
}

export const voidEventRule: EntryRule<VoidEvent> = {
  isPermitted({ next }, { initialState, author }) {
    const target = initialState[next.eventType].get(next.eventId);
    return target === undefined || canVoidEvent(author, target);
  },
  validate({ next }, { initialState }) {
    const targetName = `${next.eventType} ${next.eventId}`;
    const target = initialState[next.eventType].get(next.eventId);
    if (!target) throw new RejectionError('missingReference', `${targetName} does not exist`);
    assertEntryValid(isEventKindVoidable(target), `${targetName} is not of a voidable kind`);
    assertEntryValid(
      next.stockId === getEventStockId(target),
      `voidEvent.stockId must be that of ${targetName}`,
    );
  },
};
