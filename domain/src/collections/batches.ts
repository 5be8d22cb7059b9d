/** Few enough that a batch takes less than a frame. */
const ITEMS_PER_CHECKPOINT = 25;

/** A long task awaits it between small steps. It can reject, which aborts the task. */
export type Checkpoint = () => Promise<void>;

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Like `items.forEach`, but it awaits `checkpoint` after every few items. */
export async function forEachInBatches<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
  checkpoint?: Checkpoint,
): Promise<void> {
  for (const batch of splitIntoBatches(items, ITEMS_PER_CHECKPOINT)) {
    batch.forEach((item) => visitItem(item));
    await checkpoint?.();
  }
}

/** Like `items.map`, but it awaits `checkpoint` after every few items. */
export async function mapInBatches<Item, Value>(
  items: readonly Item[],
  mapItem: (item: Item) => Value,
  checkpoint?: Checkpoint,
): Promise<Value[]> {
  const values: Value[] = [];
  await forEachInBatches(items, (item) => values.push(mapItem(item)), checkpoint);
  return values;
}
