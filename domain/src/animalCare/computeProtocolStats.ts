import type { ProtocolStats } from '../api';
import { sumDisplayCounts } from '../counts';
import { getDayStart, type DateRange } from '../dates';
import type { StockEvent } from '../model';
import { getProtocolUsage, listAnimalProtocols, listLiveProtocolStocks } from '../protocols';
import { getLab, type LabState } from '../state';
import { getIntervalUnit, splitDateRange } from './intervals';
import {
  addEventToTotals,
  createPeriodTotals,
  getEventProtocolId,
  listPeriodEvents,
  sumPeriodEvents,
} from './periodEvents';

/** The animal-care statistics, on the server and on the device. The events of `range` must be loaded. */
export function computeProtocolStats(state: LabState, range: DateRange): ProtocolStats {
  const events = listPeriodEvents(state, range);
  const intervalUnit = getIntervalUnit(range);
  return {
    from: range.from,
    to: range.to,
    ...sumByProtocol(state, events),
    total: sumPeriodEvents(events),
    intervalUnit,
    intervals: sumByInterval(events, splitDateRange(range, intervalUnit), getLab(state).timeZone),
  };
}

export function countLiveFish(state: LabState, protocolId: string | null): number {
  return sumDisplayCounts(listLiveProtocolStocks(state, protocolId));
}

function sumByProtocol(state: LabState, events: readonly StockEvent[]) {
  const protocols = listAnimalProtocols(state).map((protocol) => ({
    protocolId: protocol.id,
    ...getProtocolUsage(state, protocol),
    liveCount: countLiveFish(state, protocol.id),
    ...createPeriodTotals(),
  }));
  const withoutProtocol = { liveCount: countLiveFish(state, null), ...createPeriodTotals() };

  const totalsByProtocolId = new Map(protocols.map((totals) => [totals.protocolId, totals]));
  events.forEach((event) => {
    const totals = totalsByProtocolId.get(getEventProtocolId(state, event) ?? '');
    addEventToTotals(totals ?? withoutProtocol, event);
  });
  return { protocols, withoutProtocol };
}

function sumByInterval(events: readonly StockEvent[], ranges: DateRange[], timeZone: string) {
  const intervals = ranges.map((range) => ({ ...range, ...createPeriodTotals() }));
  const startTimes = ranges.map((range) => getDayStart(range.from, timeZone));
  events.forEach((event) => {
    const interval = intervals[findIntervalIndex(startTimes, event.at)];
    if (interval) addEventToTotals(interval, event);
  });
  return intervals;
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
