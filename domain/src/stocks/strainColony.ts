import { getDisplayCount, listOpenAssignments } from '../counts';
import type { Stock } from '../model';
import type { LabState } from '../state';
import { listStrainStocks } from '../strains';
import { sortStocks } from './stockSearch';

/** What the lab holds of one strain. */
export interface StrainColony {
  /** Youngest first. */
  liveStocks: Stock[];
  archivedStockCount: number;
  fishCount: number;
  tankCount: number;
}

export function countStockFish(stocks: readonly Stock[]): number {
  return stocks.reduce((sum, stock) => sum + getDisplayCount(stock), 0);
}

export function getStrainColony(state: LabState, strainId: string): StrainColony {
  const liveStocks = sortStocks(listStrainStocks(state, strainId, 'live'));
  return {
    liveStocks,
    archivedStockCount: listStrainStocks(state, strainId, 'archived').length,
    fishCount: countStockFish(liveStocks),
    tankCount: liveStocks.flatMap((stock) => listOpenAssignments(state, stock.id)).length,
  };
}
