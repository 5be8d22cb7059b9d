import type { Stock, StockEvent, TankAssignment } from '../model';
import {
  byStockId,
  openAssignmentsByTankId,
  stocksByStatus,
  type LabState,
  type TableIndex,
} from '../state';

type StockEventTables = Pick<LabState, 'healthEvent' | 'countEvent'>;

const openAssignmentsByStockId: TableIndex<TankAssignment> = (assignment) =>
  assignment.to === null ? assignment.stockId : null;

/** Returns the loaded health and count events of a stock, in no particular order. */
export function listStockEvents(state: StockEventTables, stockId: string): StockEvent[] {
  return [
    ...state.healthEvent.findBy(byStockId, stockId),
    ...state.countEvent.findBy(byStockId, stockId),
  ];
}

export function areStockEventsLoaded(
  state: StockEventTables,
  stock: Pick<Stock, 'id' | 'eventCount'>,
): boolean {
  return listStockEvents(state, stock.id).length >= stock.eventCount;
}

export function listLiveStocks(state: Pick<LabState, 'stock'>): readonly Stock[] {
  return state.stock.findBy(stocksByStatus, 'live');
}

export function findOpenAssignment(
  state: Pick<LabState, 'tankAssignment'>,
  tankId: string,
): TankAssignment | undefined {
  return state.tankAssignment.findBy(openAssignmentsByTankId, tankId)[0];
}

export function listOpenAssignments(
  state: Pick<LabState, 'tankAssignment'>,
  stockId: string,
): readonly TankAssignment[] {
  return state.tankAssignment.findBy(openAssignmentsByStockId, stockId);
}

/** Returns the count that users see. `Stock.currentCount` can be negative. */
export function getDisplayCount(stock: Pick<Stock, 'currentCount'>): number {
  return Math.max(0, stock.currentCount);
}

/** Sex counts are not lowered by deaths, so they can exceed `count`. */
export function doSexCountsExceedCount(group: {
  count: number;
  femaleCount?: number | null;
  maleCount?: number | null;
}): boolean {
  return (group.femaleCount ?? 0) + (group.maleCount ?? 0) > group.count;
}

export function sumDisplayCounts(stocks: readonly Pick<Stock, 'currentCount'>[]): number {
  return stocks.reduce((sum, stock) => sum + getDisplayCount(stock), 0);
}
