import { countDaysBetween } from '../dates';
import type { Stock } from '../model';
import { memoizeByObject, stocksByStatus, type LabState } from '../state';
import { getLifeStage, type LifeStage } from './lifeStage';
import { sortStocks } from './stockSearch';

/** A null field matches every stock. */
export interface StockFilter {
  status: Stock['status'] | null;
  strainId: string | null;
  ownerId: string | null;
  lifeStage: LifeStage | null;
}

// Cached per status, so that a save on a live stock does not sort the archive again.
const sortStatusGroup = memoizeByObject(sortStocks);

/** Returns the live stocks, then the archived ones, each youngest first. A null `status` lists both. */
export function listSortedStocks(state: LabState, status: StockFilter['status']): readonly Stock[] {
  if (status === null)
    return listSortedStocks(state, 'live').concat(listSortedStocks(state, 'archived'));
  return sortStatusGroup(state.stock.findBy(stocksByStatus, status));
}

/** Returns the stocks that match `filter`, in the order of `listSortedStocks`. */
export function filterStocks(state: LabState, filter: StockFilter, today: string): Stock[] {
  const { status, strainId, ownerId, lifeStage } = filter;
  return listSortedStocks(state, status).filter(
    (stock) =>
      (strainId === null || stock.strainId === strainId) &&
      (ownerId === null || stock.ownerId === ownerId) &&
      (lifeStage === null || getLifeStage(countDaysBetween(stock.birthDate, today)) === lifeStage),
  );
}
