import type { PeriodTotals } from '../api';
import { compareStockEvents } from '../counts';
import { getTimeRange, isInTimeRange, type DateRange } from '../dates';
import type { StockEvent } from '../model';
import { getLab, type LabState } from '../state';

/** Returns the unvoided deaths and recounts of `range`, whose events must be loaded. */
export function listPeriodEvents(state: LabState, range: DateRange): StockEvent[] {
  const timeRange = getTimeRange(range, getLab(state).timeZone);
  const isCounted = ({ kind, voidedAt, at }: StockEvent) =>
    (kind === 'death' || kind === 'recount') && voidedAt === null && isInTimeRange(at, timeRange);
  const deaths: StockEvent[] = state.healthEvent.getAll().filter(isCounted);
  return deaths.concat(state.countEvent.getAll().filter(isCounted));
}

export function getEventProtocolId(state: LabState, event: StockEvent): string | null {
  return state.stock.get(event.stockId)?.protocolId ?? null;
}

/**
 * Returns the events behind a protocol's totals, newest first. A null `protocolId` selects the stocks
 * without a protocol, and an undefined one every stock.
 */
export function listProtocolEvents(
  state: LabState,
  { protocolId, ...range }: DateRange & { protocolId?: string | null },
): StockEvent[] {
  return listPeriodEvents(state, range)
    .filter((event) => protocolId === undefined || getEventProtocolId(state, event) === protocolId)
    .sort((first, second) => compareStockEvents(second, first));
}

export function createPeriodTotals(): PeriodTotals {
  return {
    deathCount: 0,
    deathCountsByCause: { foundDead: 0, euthanized: 0, missing: 0 },
    recountDifference: 0,
  };
}

export function addEventToTotals(totals: PeriodTotals, event: StockEvent): void {
  if (event.kind === 'recount') totals.recountDifference += event.recountDifference;
  if (event.kind === 'death') {
    totals.deathCount += event.count;
    totals.deathCountsByCause[event.cause ?? 'foundDead'] += event.count;
  }
}

export function sumPeriodEvents(events: readonly StockEvent[]): PeriodTotals {
  const totals = createPeriodTotals();
  events.forEach((event) => addEventToTotals(totals, event));
  return totals;
}
