import { findTankByLabel } from '../integrity';
import type { Stock } from '../model';
import { compareStrings, createSearch } from '../search';
import type { LabState } from '../state';
import { findMatchingStrains } from '../strains';

const findMatchingStocks = createSearch<Stock>((stock) => [
  stock.code,
  stock.genotype,
  stock.notes,
]);

/** Returns `stocks` with the live ones first, then youngest first. */
export function sortStocks(stocks: readonly Stock[]): Stock[] {
  return [...stocks].sort(
    (first, second) =>
      compareStrings(second.status, first.status) ||
      compareStrings(second.birthDate, first.birthDate) ||
      compareStrings(first.code, second.code),
  );
}

/**
 * Returns the `stocks` whose code, genotype or notes match `query`, then those whose strain matches
 * it or whose tank has it as its label.
 */
export function searchStocks(
  state: LabState,
  stocks: readonly Stock[],
  query: string,
): readonly Stock[] {
  if (query.trim() === '') return stocks;
  const strainIds = new Set(
    findMatchingStrains(state.strain.getAll(), query).map((strain) => strain.id),
  );
  const labelledStockId = findTankByLabel(state, query)?.stockId;
  const directMatches = findMatchingStocks(stocks, query);
  const directMatchSet = new Set(directMatches);
  const relatedStocks = stocks.filter(
    (stock) =>
      (stock.id === labelledStockId || strainIds.has(stock.strainId)) && !directMatchSet.has(stock),
  );
  return directMatches.concat(relatedStocks);
}
