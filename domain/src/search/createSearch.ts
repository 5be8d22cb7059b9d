import { memoizeByObject } from '../state';
import { normalizeSearchText } from './searchText';

/** Cannot be typed, so a match never spans two terms. */
const TERM_SEPARATOR = '\0';

type Search<Item> = (items: readonly Item[], query: string) => Item[];

/**
 * Creates a literal substring search over the terms of each item. Exact matches come first, then
 * prefixes, then the rest, each in the order of `items`. An empty query matches every item.
 * The normalized terms are cached per `items` array, so pass the same array at each keystroke.
 */
export function createSearch<Item>(listTerms: (item: Item) => readonly string[]): Search<Item> {
  const listSearchTexts = memoizeByObject((items: readonly Item[]) =>
    items.map((item) =>
      normalizeSearchText(TERM_SEPARATOR + listTerms(item).join(TERM_SEPARATOR) + TERM_SEPARATOR),
    ),
  );

  return (items, query) => {
    const substring = normalizeSearchText(query.trim());
    if (substring === '') return [...items];
    const prefix = TERM_SEPARATOR + substring;
    const wholeTerm = prefix + TERM_SEPARATOR;

    const exactMatches: Item[] = [];
    const prefixMatches: Item[] = [];
    const otherMatches: Item[] = [];
    const searchTexts = listSearchTexts(items);
    items.forEach((item, index) => {
      const searchText = searchTexts[index];
      if (!searchText?.includes(substring)) return;
      if (!searchText.includes(prefix)) otherMatches.push(item);
      else if (!searchText.includes(wholeTerm)) prefixMatches.push(item);
      else exactMatches.push(item);
    });
    return exactMatches.concat(prefixMatches, otherMatches);
  };
}
