import { sortByStringKey } from '../collections';
import { compareStockEvents } from '../counts';
import { getTimeRange, isInTimeRange, type DateRange, type TimeRange } from '../dates';
import type { StockEvent } from '../model';
import { byUtcDate, getLab, memoizeByObject, type LabState } from '../state';

type EventList = readonly StockEvent[];

export interface ProtocolEvents {
  deaths: EventList;
  recounts: EventList;
}

function isUnvoidedDeathOrRecount({ kind, voidedAt }: StockEvent): boolean {
  return (kind === 'death' || kind === 'recount') && voidedAt === null;
}

export function isEventCounted(event: StockEvent, timeRange: TimeRange): boolean {
  return isUnvoidedDeathOrRecount(event) && isInTimeRange(event.at, timeRange);
}

/** A table replaces only the days that a write changes, so a save sorts one day again. */
const listCountedEvents = memoizeByObject((dayEvents: EventList) =>
  dayEvents
    .filter(isUnvoidedDeathOrRecount)
    .sort((first, second) => compareStockEvents(second, first)),
);

/**
 * Returns the loaded events behind a protocol's totals, newest first. A null `protocolId` selects the
 * stocks without a protocol, and an undefined one every stock.
 */
export function listProtocolEvents(
  state: Pick<LabState, 'lab' | 'stock' | 'healthEvent' | 'countEvent'>,
  { protocolId, ...range }: DateRange & { protocolId?: string | null },
): ProtocolEvents {
  const timeRange = getTimeRange(range, getLab(state).timeZone);
  const isListed = ({ at, stockId }: StockEvent) =>
    isInTimeRange(at, timeRange) &&
    (protocolId === undefined || state.stock.get(stockId)?.protocolId === protocolId);
  const joinDays = (days: readonly EventList[]) =>
    sortByStringKey(days, ([event]) => event?.at ?? '', true).flatMap((dayEvents) =>
      listCountedEvents(dayEvents).filter(isListed),
    );
  return {
    deaths: joinDays(state.healthEvent.listGroups(byUtcDate)),
    recounts: joinDays(state.countEvent.listGroups(byUtcDate)),
  };
}
