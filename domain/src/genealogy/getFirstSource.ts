import type { Stock } from '../model';
import type { LabState } from '../state';

/** Follows `sourceStockId` to the stock that was not distributed, which can be `stock` itself. */
export function getFirstSource(state: Pick<LabState, 'stock'>, stock: Stock): Stock {
  const source = state.stock.get(stock.sourceStockId);
  return source ? getFirstSource(state, source) : stock;
}
