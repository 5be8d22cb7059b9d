import { groupBy } from './groupBy';

// Both sorts are stable. They call no comparator, which is most of a sort's time without a JIT compiler.

export function sortByNumberKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number,
  isDescending = false,
): Item[] {
  const groups = groupBy(items, getKey);
  return joinGroups(groups, [...new Float64Array(groups.keys()).sort()], isDescending);
}

/** Orders the keys by code unit. */
export function sortByStringKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  isDescending = false,
): Item[] {
  const groups = groupBy(items, getKey);
  return joinGroups(groups, [...groups.keys()].sort(), isDescending);
}

function joinGroups<Item, Key>(
  groups: ReadonlyMap<Key, Item[]>,
  ascendingKeys: Key[],
  isDescending: boolean,
): Item[] {
  const items: Item[] = [];
  const addItem = (item: Item) => items.push(item);
  const keys = isDescending ? ascendingKeys.reverse() : ascendingKeys;
  keys.forEach((key) => groups.get(key)?.forEach(addItem));
  return items;
}
