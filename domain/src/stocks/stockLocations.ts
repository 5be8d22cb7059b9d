import { listOpenAssignments, type FishGroup } from '../counts';
import { formatPosition, getQualifiedRackName } from '../facility';
import { isTankPositioned } from '../integrity';
import type { Stock } from '../model';
import { sortByText } from '../search';
import type { LabState } from '../state';

/** The fish of a stock in one tank, or without a tank if `tankId` is null. */
export interface StockLocation extends FishGroup {
  tankId: string | null;
}

function getTankSortText(state: LabState, tankId: string): string {
  const tank = state.tank.get(tankId);
  if (!tank || !isTankPositioned(tank)) return tank?.labelCode ?? '';
  return `${getQualifiedRackName(state, state.rack.getOrThrow(tank.rackId))} ${formatPosition(tank)}`;
}

/** Returns where the live fish of `stock` are: those without a tank first, then by rack and slot. */
export function listStockLocations(state: LabState, stock: Stock): StockLocation[] {
  const assignments = sortByText(listOpenAssignments(state, stock.id), ({ tankId }) =>
    getTankSortText(state, tankId),
  );
  if (stock.unassignedCount <= 0) return assignments;
  return [
    { tankId: null, count: stock.unassignedCount, femaleCount: null, maleCount: null },
    ...assignments,
  ];
}

export function sumFishCounts(groups: readonly { count: number }[]): number {
  return groups.reduce((sum, group) => sum + group.count, 0);
}
