import type { PeriodTotals } from '../api';
import type { TimeRange } from '../dates';
import type { StockEvent } from '../model';
import { memoizeByObject, type LabState } from '../state';
import { isEventCounted } from './periodEvents';
import { addEventToTotals, createPeriodTotals } from './periodTotals';

const MAX_CACHED_PERIOD_COUNT = 4;

interface DividedPeriod extends TimeRange {
  /** Ascending timestamps; the first equals `start`. */
  intervalStarts: readonly string[];
}

/** The totals of some events, grouped in two ways. */
export interface EventSums {
  byStockId: ReadonlyMap<string, PeriodTotals>;
  byIntervalIndex: ReadonlyMap<number, PeriodTotals>;
}

/**
 * Returns partial sums that add up to the deaths and recounts of `period`. Those of most events are
 * cached, so a call after a write reads only the recently written events.
 */
export function listEventSums(state: LabState, period: DividedPeriod): EventSums[] {
  return [state.healthEvent, state.countEvent].flatMap((table) => {
    const { baseRows, replacedRows, recentRows } = table.getDelta();
    return [
      getCachedSums(baseRows, period),
      sumEvents(replacedRows, period, -1),
      sumEvents(recentRows, period, 1),
    ];
  });
}

const getSumsCache = memoizeByObject<object, Map<string, EventSums>>(() => new Map());

function getCachedSums(events: ReadonlyMap<string, StockEvent>, period: DividedPeriod): EventSums {
  const cache = getSumsCache(events);
  const key = JSON.stringify(period);
  let sums = cache.get(key);
  if (!sums) {
    if (cache.size >= MAX_CACHED_PERIOD_COUNT) cache.clear();
    sums = sumEvents(events.values(), period, 1);
    cache.set(key, sums);
  }
  return sums;
}

function sumEvents(events: Iterable<StockEvent>, period: DividedPeriod, sign: 1 | -1): EventSums {
  const byStockId = new Map<string, PeriodTotals>();
  const byIntervalIndex = new Map<number, PeriodTotals>();
  for (const event of events) {
    if (!isEventCounted(event, period)) continue;
    const intervalIndex = findIntervalIndex(period.intervalStarts, event.at);
    addEventToTotals(getOrCreateTotals(byStockId, event.stockId), event, sign);
    addEventToTotals(getOrCreateTotals(byIntervalIndex, intervalIndex), event, sign);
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
