import { memoizeByObject } from '../state';
import { normalizeSearchText } from './searchText';

/** Cannot be typed, so a match never spans two terms. */
const TERM_SEPARATOR = '\0';

export type Search<Item> = (items: readonly Item[], query: string) => Item[];

/**
 * Creates a literal substring search over the terms of each item. Exact matches come first, then
 * prefixes, then the rest, each in the order of `items`. An empty query matches every item.
 * Call it at module level: the normalized terms are cached per item object.
 */
export function createSearch<Item extends object>(
  listTerms: (item: Item) => readonly string[],
): Search<Item> {
  const getSearchText = memoizeByObject((item: Item) =>
    ['', ...listTerms(item).map(normalizeSearchText), ''].join(TERM_SEPARATOR),
  );

  return (items, query) => {
    const substring = normalizeSearchText(query.trim());
    if (substring === '') return [...items];
    const prefix = TERM_SEPARATOR + substring;
    const wholeTerm = prefix + TERM_SEPARATOR;

    const exactMatches: Item[] = [];
    const prefixMatches: Item[] = [];
    const otherMatches: Item[] = [];
    items.forEach((item) => {
      const searchText = getSearchText(item);
      if (!searchText.includes(substring)) return;
      if (searchText.includes(wholeTerm)) exactMatches.push(item);
      else if (searchText.includes(prefix)) prefixMatches.push(item);
      else otherMatches.push(item);
    });
    return exactMatches.concat(prefixMatches, otherMatches);
  };
}
