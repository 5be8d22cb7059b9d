import type { PeriodTotals } from '../api';
import type { TimeRange } from '../dates';
import type { StockEvent } from '../model';
import { memoizeByObject, type LabState, type TableIndex } from '../state';
import { isEventCounted } from './periodEvents';
import { addEventToTotals, createPeriodTotals } from './periodTotals';

const MAX_CACHED_PERIOD_COUNT = 4;

export interface DividedPeriod extends TimeRange {
  /** Ascending timestamps; the first equals `start`. */
  intervalStarts: readonly string[];
}

/** The totals of some events, grouped in two ways. */
export interface EventSums {
  byStockId: ReadonlyMap<string, PeriodTotals>;
  byIntervalIndex: ReadonlyMap<number, PeriodTotals>;
}

/** Divides the events into 256 groups, so that a write invalidates the cached sums of only one. */
const byStockIdPrefix: TableIndex<StockEvent> = (event) => event.stockId.slice(0, 2);

/** Returns partial sums that add up to the deaths and recounts of `period`. */
export function listEventSums(state: LabState, period: DividedPeriod): EventSums[] {
  const groups = [
    ...state.healthEvent.listGroups(byStockIdPrefix),
    ...state.countEvent.listGroups(byStockIdPrefix),
  ];
  return groups.map((events) => getCachedSums(events, period));
}

const getSumsCache = memoizeByObject<object, Map<string, EventSums>>(() => new Map());

function getCachedSums(events: readonly StockEvent[], period: DividedPeriod): EventSums {
  const cache = getSumsCache(events);
  const key = JSON.stringify(period);
  let sums = cache.get(key);
  if (!sums) {
    if (cache.size >= MAX_CACHED_PERIOD_COUNT) cache.clear();
    sums = sumEvents(events, period);
    cache.set(key, sums);
  }
  return sums;
}

function sumEvents(events: readonly StockEvent[], period: DividedPeriod): EventSums {
  const byStockId = new Map<string, PeriodTotals>();
  const byIntervalIndex = new Map<number, PeriodTotals>();
  for (const event of events) {
    if (!isEventCounted(event, period)) continue;
    const intervalIndex = findIntervalIndex(period.intervalStarts, event.at);
    addEventToTotals(getOrCreateTotals(byStockId, event.stockId), event);
    addEventToTotals(getOrCreateTotals(byIntervalIndex, intervalIndex), event);
  }
  return { byStockId, byIntervalIndex };
}

function getOrCreateTotals<Key>(totalsByKey: Map<Key, PeriodTotals>, key: Key): PeriodTotals {
  let totals = totalsByKey.get(key);
  if (!totals) {
    totals = createPeriodTotals();
    totalsByKey.set(key, totals);
  }
  return totals;
}

/** Binary search for the last of the ascending `startTimes` that is not after `timestamp`. */
function findIntervalIndex(startTimes: readonly string[], timestamp: string): number {
  let low = 0;
  let high = startTimes.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((startTimes[middle] ?? '') <= timestamp) low = middle;
    else high = middle - 1;
  }
  return low;
}
