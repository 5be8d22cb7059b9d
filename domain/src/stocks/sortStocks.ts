import { groupBy } from '../collections';
import type { Stock } from '../model';
import { compareStrings } from '../search';

/** Returns `stocks` youngest first, then by code. */
export function sortStocksByAge(stocks: readonly Stock[]): Stock[] {
  // A lab has far fewer birth dates than stocks, and text sorts natively, without a comparator.
  const stocksByBirthDate = groupBy(stocks, (stock) => stock.birthDate);
  return [...stocksByBirthDate.keys()]
    .sort()
    .reverse()
    .flatMap((birthDate) => stocksByBirthDate.get(birthDate)?.sort(compareCodes) ?? []);
}

function compareCodes(first: Stock, second: Stock): number {
  return compareStrings(first.code, second.code);
}

/** Returns `stocks` with the live ones first, then youngest first. */
export function sortStocks(stocks: readonly Stock[]): Stock[] {
  return sortStocksByAge(stocks).sort(
    (first, second) => Number(second.status === 'live') - Number(first.status === 'live'),
  );
}
