import { compareStockEvents } from '../counts';
import { getTimeRange, isInTimeRange, type DateRange, type TimeRange } from '../dates';
import type { StockEvent } from '../model';
import { getLab, type LabState } from '../state';

/** Whether `event` is an unvoided death or recount in `timeRange`. */
export function isEventCounted({ kind, voidedAt, at }: StockEvent, timeRange: TimeRange): boolean {
  return (
    (kind === 'death' || kind === 'recount') && voidedAt === null && isInTimeRange(at, timeRange)
  );
}

/**
 * Returns the loaded events behind a protocol's totals, newest first. A null `protocolId` selects the
 * stocks without a protocol, and an undefined one every stock.
 */
export function listProtocolEvents(
  state: LabState,
  { protocolId, ...range }: DateRange & { protocolId?: string | null },
): StockEvent[] {
  const timeRange = getTimeRange(range, getLab(state).timeZone);
  return [...state.healthEvent.getAll(), ...state.countEvent.getAll()]
    .filter((event) => isEventCounted(event, timeRange))
    .filter(
      ({ stockId }) =>
        protocolId === undefined || state.stock.get(stockId)?.protocolId === protocolId,
    )
    .sort((first, second) => compareStockEvents(second, first));
}
