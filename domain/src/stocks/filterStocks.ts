import { countDaysBetween } from '../dates';
import type { Stock } from '../model';
import { memoizeByObject, stocksByStatus, type LabState, type Table } from '../state';
import { getLifeStage, type LifeStage } from './lifeStage';
import { sortStocks } from './stockSearch';

/** A null field matches every stock. */
export interface StockFilter {
  status: Stock['status'] | null;
  strainId: string | null;
  ownerId: string | null;
  lifeStage: LifeStage | null;
}

// Sorted per status, so that the default list never sorts the archive.
const sortLiveStocks = memoizeByObject((stocks: Table<Stock>) =>
  sortStocks(stocks.findBy(stocksByStatus, 'live')),
);
const sortArchivedStocks = memoizeByObject((stocks: Table<Stock>) =>
  sortStocks(stocks.findBy(stocksByStatus, 'archived')),
);

/** Returns the stocks that match `filter`, the live ones first, then youngest first. */
export function filterStocks(state: LabState, filter: StockFilter, today: string): Stock[] {
  const { status, strainId, ownerId, lifeStage } = filter;
  const liveStocks = status === 'archived' ? [] : sortLiveStocks(state.stock);
  const archivedStocks = status === 'live' ? [] : sortArchivedStocks(state.stock);
  return liveStocks
    .concat(archivedStocks)
    .filter(
      (stock) =>
        (strainId === null || stock.strainId === strainId) &&
        (ownerId === null || stock.ownerId === ownerId) &&
        (lifeStage === null ||
          getLifeStage(countDaysBetween(stock.birthDate, today)) === lifeStage),
    );
}
