import { listLiveStocks, sumDisplayCounts } from '../counts';
import { getTimeRange, type DateRange } from '../dates';
import { listRackTanks } from '../integrity';
import type { Rack } from '../model';
import { getLab, listUnvoidedEvents, type LabState } from '../state';

interface Occupancy {
  /** The slots whose tank holds fish. */
  usedSlotCount: number;
  slotCount: number;
}

export function getOccupancy(state: LabState, racks: readonly Rack[]): Occupancy {
  const occupancy = { usedSlotCount: 0, slotCount: 0 };
  for (const rack of racks) {
    occupancy.slotCount += rack.rows * rack.cols;
    for (const tank of listRackTanks(state, rack.id)) {
      if (tank.stockId !== null) occupancy.usedSlotCount += tank.columnSpan;
    }
  }
  return occupancy;
}

interface FacilityTotals extends Occupancy {
  fishCount: number;
  stockCount: number;
}

export function getFacilityTotals(state: LabState): FacilityTotals {
  const stocks = listLiveStocks(state);
  return {
    fishCount: sumDisplayCounts(stocks),
    stockCount: stocks.length,
    ...getOccupancy(state, state.rack.getAll()),
  };
}

/** Counts the fish that died in `dateRange`, whose events must be loaded. */
export function countDeaths(state: LabState, dateRange: DateRange): number {
  return listUnvoidedEvents(
    state.healthEvent,
    getTimeRange(dateRange, getLab(state).timeZone),
  ).reduce((sum, event) => sum + (event.kind === 'death' ? event.count : 0), 0);
}
