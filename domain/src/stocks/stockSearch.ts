import { findTankByLabel } from '../integrity';
import type { Stock, Strain } from '../model';
import { createSearch } from '../search';
import { memoizeByObject, type LabState, type Table } from '../state';
import { listStrainSearchTerms } from '../strains';

const getStockSearch = memoizeByObject((strains: Table<Strain>) =>
  createSearch<Stock>(({ code, genotype, notes, strainId }) =>
    [code, genotype, notes].concat(listStrainSearchTerms(strains.getOrThrow(strainId))),
  ),
);

/**
 * Returns the one of `stocks` whose tank has `query` as its label, then those whose code, genotype,
 * notes or strain match it.
 */
export function searchStocks(
  state: LabState,
  stocks: readonly Stock[],
  query: string,
): readonly Stock[] {
  if (query.trim() === '') return stocks;
  const matches = getStockSearch(state.strain)(stocks, query);
  const labelledStock = state.stock.get(findTankByLabel(state, query)?.stockId);
  if (!labelledStock || !stocks.includes(labelledStock)) return matches;
  return [labelledStock].concat(matches.filter((stock) => stock !== labelledStock));
}
