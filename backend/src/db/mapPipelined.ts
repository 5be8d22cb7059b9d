import { setImmediate } from 'node:timers/promises';

/**
 * Calls `sendStatements` for each of `items` in order, without waiting for its result, so that
 * PostgreSQL runs the statements of one item while this process prepares those of the next. A call
 * must send all of its statements before it awaits any. Rejects with the error of the first item
 * that fails: a failed statement aborts its transaction, so later errors only repeat that.
 */
export async function mapPipelined<Item, Result>(
  items: readonly Item[],
  sendStatements: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Promise<Result>[] = [];
  for (const item of items) {
    const result = sendStatements(item);
    // Without a handler, a rejection before `Promise.all` would end the process.
    result.catch(() => {});
    results.push(result);
    await setImmediate();
  }
  return Promise.all(results);
}
