import { listOpenAssignments, sumDisplayCounts } from '../counts';
import type { Stock } from '../model';
import type { LabState } from '../state';
import { listStrainStocks } from '../strains';
import { sortStocks } from './sortStocks';

/** What the lab holds of one strain. */
interface StrainColony {
  /** Youngest first. */
  liveStocks: Stock[];
  archivedStockCount: number;
  fishCount: number;
  tankCount: number;
}

export function getStrainColony(state: LabState, strainId: string): StrainColony {
  const liveStocks = sortStocks(listStrainStocks(state, strainId, 'live'));
  return {
    liveStocks,
    archivedStockCount: listStrainStocks(state, strainId, 'archived').length,
    fishCount: sumDisplayCounts(liveStocks),
    tankCount: liveStocks.flatMap((stock) => listOpenAssignments(state, stock.id)).length,
  };
}
