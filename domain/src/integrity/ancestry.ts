import type { Stock } from '../model';
import type { LabState } from '../state';

/** Whether `stock`, with the parents given, descends from itself or from a stock distributed from it. */
export function isOwnAncestor(
  state: Pick<LabState, 'stock'>,
  stock: Pick<Stock, 'id' | 'femaleParentId' | 'maleParentId' | 'sourceStockId'>,
): boolean {
  const ancestorIds = new Set([stock.femaleParentId, stock.maleParentId, stock.sourceStockId]);
  // Iteration over a Set also visits the values that are added during it.
  for (const ancestorId of ancestorIds) {
    if (ancestorId === stock.id) return true;
    const ancestor = state.stock.get(ancestorId);
    if (ancestor)
      ancestorIds
        .add(ancestor.femaleParentId)
        .add(ancestor.maleParentId)
        .add(ancestor.sourceStockId);
  }
  return false;
}
