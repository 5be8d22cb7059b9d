import { normalizeSearchText } from './searchText';

const NUMBER_PATTERN = /\d+/g;
const NUMBER_WIDTH = 12;

/** Compares by code unit, which orders calendar dates, timestamps and sort keys. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Returns a key that ignores case and accents, and orders "Rack 2" before "Rack 10". */
export function getSortKey(text: string): string {
  return normalizeSearchText(text).replace(NUMBER_PATTERN, (digits) =>
    digits.padStart(NUMBER_WIDTH, '0'),
  );
}

/** Returns `items` in natural order. `Intl.Collator` is too slow on Hermes for long lists. */
export function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, sortKey: getSortKey(getText(item)) }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ item }) => item);
}
