import isEqual from 'fast-deep-equal';

import { stocksBySourceStockId } from '../../state';
import { getInheritedFields } from '../rules/stockRules';
import type { Transaction } from '../Transaction';

/** Copies a corrected strain, birth date or parent to the stocks distributed from the edited one. */
export function deriveInheritedFields(transaction: Transaction): void {
  // A restored stock missed the corrections made while it was deleted, so its source is included.
  const sources = transaction.listWrittenRows('stock').flatMap((stock) => {
    const source = transaction.state.stock.get(stock.sourceStockId);
    return source ? [source, stock] : [stock];
  });
  // The loop also visits the stocks that it appends.
  for (const source of sources) {
    const inheritedFields = getInheritedFields(transaction.state.stock.get(source.id) ?? source);
    for (const stock of transaction.state.stock.findBy(stocksBySourceStockId, source.id)) {
      if (isEqual(getInheritedFields(stock), inheritedFields)) continue;
      transaction.put('stock', { ...stock, ...inheritedFields });
      sources.push(stock);
    }
  }
}
