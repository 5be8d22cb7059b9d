import type { ProtocolStats } from '../api';
import { sumDisplayCounts } from '../counts';
import { getDayStart, getTimeRange, type DateRange } from '../dates';
import { getProtocolUsage, listAnimalProtocols, listLiveProtocolStocks } from '../protocols';
import { getLab, type LabState } from '../state';
import { listEventSums, type EventSums } from './eventSums';
import { getIntervalUnit, splitDateRange } from './intervals';
import { addTotals, createPeriodTotals, sumTotals } from './periodTotals';

/** The animal-care statistics, on the server and on the device. The events of `range` must be loaded. */
export function computeProtocolStats(state: LabState, range: DateRange): ProtocolStats {
  const { timeZone } = getLab(state);
  const intervalUnit = getIntervalUnit(range);
  const intervalRanges = splitDateRange(range, intervalUnit);
  const partialSums = listEventSums(state, {
    ...getTimeRange(range, timeZone),
    intervalStarts: intervalRanges.map(({ from }) => getDayStart(from, timeZone)),
  });
  const intervals = intervalRanges.map((intervalRange, index) => ({
    ...intervalRange,
    ...sumTotals(partialSums.flatMap((sums) => sums.byIntervalIndex.get(index) ?? [])),
  }));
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
    byStockId.forEach((stockTotals, stockId) => {
      const protocolTotals = totalsByProtocolId.get(state.stock.get(stockId)?.protocolId ?? '');
      addTotals(protocolTotals ?? withoutProtocol, stockTotals);
    });
  }
  return { protocols, withoutProtocol };
}
