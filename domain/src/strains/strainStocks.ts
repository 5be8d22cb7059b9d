import type { Stock } from '../model';
import { stocksByStrainId, type LabState } from '../state';

/** Returns the stocks of `strainId` that have `status`, in no particular order. */
export function listStrainStocks(
  state: Pick<LabState, 'stock'>,
  strainId: string,
  status: Stock['status'],
): readonly Stock[] {
  return state.stock.findBy(stocksByStrainId, strainId).filter((stock) => stock.status === status);
}
