import type { Stock } from '../model';
import type { LabState, TableIndex } from '../state';

const stocksByStrainAndStatus: TableIndex<Stock> = (stock) => `${stock.strainId}/${stock.status}`;

/** Returns the stocks of `strainId` that have `status`, in no particular order. */
export function listStrainStocks(
  state: Pick<LabState, 'stock'>,
  strainId: string,
  status: Stock['status'],
): readonly Stock[] {
  return state.stock.findBy(stocksByStrainAndStatus, `${strainId}/${status}`);
}
