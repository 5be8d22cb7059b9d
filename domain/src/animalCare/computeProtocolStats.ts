import type { ProtocolStats } from '../api';
import { sumDisplayCounts } from '../counts';
import { getDayStart, getTimeRange, type DateRange } from '../dates';
import { getProtocolUsage, listAnimalProtocols, listLiveProtocolStocks } from '../protocols';
import { getLab, type LabState } from '../state';
import { listEventSums, type DividedPeriod, type EventSums } from './eventSums';
import { getIntervalUnit, splitDateRange } from './intervals';
import { addTotals, createPeriodTotals, sumTotals } from './periodTotals';

export function dividePeriod(range: DateRange, timeZone: string): DividedPeriod {
  const intervalRanges = splitDateRange(range, getIntervalUnit(range));
  return {
    ...getTimeRange(range, timeZone),
    intervalStarts: intervalRanges.map(({ from }) => getDayStart(from, timeZone)),
  };
}

/** The animal-care statistics from the events of `range`, which must be loaded. */
export function computeProtocolStats(state: LabState, range: DateRange): ProtocolStats {
  const partialSums = listEventSums(state, dividePeriod(range, getLab(state).timeZone));
  return buildProtocolStats(state, range, partialSums);
}

/** The animal-care statistics from `partialSums`, whose intervals are those of `dividePeriod`. */
export function buildProtocolStats(
  state: LabState,
  range: DateRange,
  partialSums: readonly EventSums[],
): ProtocolStats {
  const intervalUnit = getIntervalUnit(range);
  const intervals = splitDateRange(range, intervalUnit).map((intervalRange) => ({
    ...intervalRange,
    ...createPeriodTotals(),
  }));
  for (const [intervalIndex, totals] of partialSums.flatMap((sums) => [...sums.byIntervalIndex])) {
    const interval = intervals[intervalIndex];
    if (interval) addTotals(interval, totals);
  }
  return {
    from: range.from,
    to: range.to,
    ...sumByProtocol(state, partialSums),
    total: sumTotals(intervals),
    intervalUnit,
    intervals,
  };
}

export function countLiveFish(state: LabState, protocolId: string | null): number {
  return sumDisplayCounts(listLiveProtocolStocks(state, protocolId));
}

function sumByProtocol(state: LabState, partialSums: readonly EventSums[]) {
  const protocols = listAnimalProtocols(state).map((protocol) => ({
    protocolId: protocol.id,
    ...getProtocolUsage(state, protocol),
    liveCount: countLiveFish(state, protocol.id),
    ...createPeriodTotals(),
  }));
  const withoutProtocol = { liveCount: countLiveFish(state, null), ...createPeriodTotals() };

  const totalsByProtocolId = new Map(protocols.map((totals) => [totals.protocolId, totals]));
  for (const { byStockId } of partialSums) {
    byStockId.forEach((totals, stockId) => {
      const protocolId = state.stock.get(stockId)?.protocolId ?? '';
      addTotals(totalsByProtocolId.get(protocolId) ?? withoutProtocol, totals);
    });
  }
  return { protocols, withoutProtocol };
}
