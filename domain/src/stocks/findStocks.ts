import type { Stock } from '../model';
import { memoizeByObject, stocksByStatus, type LabState } from '../state';
import { getBirthDateRange, type LifeStage } from './lifeStage';
import { sortStocksByAge } from './sortStocks';
import { searchStocks } from './stockSearch';

/** A null field matches every stock. */
export interface StockFilter {
  status: Stock['status'] | null;
  strainId: string | null;
  ownerId: string | null;
  lifeStage: LifeStage | null;
}

// Cached per status, so that a save on a live stock does not sort and index the archive again.
const sortStatusGroup = memoizeByObject(sortStocksByAge);

/** Searches the lab's stocks of `status`, youngest first. Null lists live ones, then archived ones. */
export function findStocks(
  state: LabState,
  status: StockFilter['status'],
  query: string,
): readonly Stock[] {
  if (status === null)
    return findStocks(state, 'live', query).concat(findStocks(state, 'archived', query));
  return searchStocks(state, sortStatusGroup(state.stock.findBy(stocksByStatus, status)), query);
}

/** Returns the results of `findStocks` that match `filter`. */
export function findFilteredStocks(
  state: LabState,
  { status, strainId, ownerId, lifeStage }: StockFilter,
  query: string,
  today: string,
): readonly Stock[] {
  let stocks = findStocks(state, status, query);
  if (strainId !== null) stocks = stocks.filter((stock) => stock.strainId === strainId);
  if (ownerId !== null) stocks = stocks.filter((stock) => stock.ownerId === ownerId);
  if (lifeStage !== null) {
    const { from, to } = getBirthDateRange(lifeStage, today);
    stocks = stocks.filter((stock) => stock.birthDate >= from && stock.birthDate <= to);
  }
  return stocks;
}
