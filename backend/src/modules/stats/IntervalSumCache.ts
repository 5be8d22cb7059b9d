import type { TimeRange } from '@tankside/domain/dates';
import type { Cursor } from '@tankside/domain/server';
import { memoizeByObject } from '@tankside/domain/state';
import { LRUCache } from 'lru-cache';

import type { Executor } from '../../db/Database';
import { isCursorKnown } from '../labs/commitRepository';
import { selectEarliestEventTime, selectIntervalSums, type IntervalSums } from './statsRepository';

const MAX_CACHED_SUM_COUNT = 200_000;

/** Most commits add only today's events, so the sums of earlier intervals stay valid across them. */
export class IntervalSumCache {
  private readonly cache = new LRUCache<string, { head: Cursor; sums: IntervalSums }>({
    maxSize: MAX_CACHED_SUM_COUNT,
    sizeCalculation: ({ sums }) => sums.byStockId.size + 1,
  });

  /** Returns the sums of each of `intervals`. `transaction` must be a snapshot at `head`. */
  listSums(
    transaction: Executor,
    labId: string,
    head: Cursor,
    intervals: readonly TimeRange[],
  ): Promise<IntervalSums[]> {
    const getValidityCheck = memoizeByObject((cachedHead: Cursor) =>
      createValidityCheck(transaction, labId, cachedHead, head),
    );
    const getSums = async (interval: TimeRange) => {
      const key = [labId, interval.start, interval.end].join(' ');
      const cached = this.cache.get(key);
      const isValid = cached && (await getValidityCheck(cached.head))(interval);
      const sums = isValid ? cached.sums : await selectIntervalSums(transaction, labId, interval);
      this.cache.set(key, { head, sums });
      return sums;
    };
    return Promise.all(intervals.map(getSums));
  }
}

/** Returns a predicate that tells whether an interval's sums at `cachedHead` also hold at `head`. */
async function createValidityCheck(
  transaction: Executor,
  labId: string,
  cachedHead: Cursor,
  head: Cursor,
): Promise<(interval: TimeRange) => boolean> {
  // After a restore, or for a request that started earlier, `cachedHead` does not lead to `head`.
  if (!(await isCursorKnown(transaction, labId, cachedHead, head))) return () => false;
  const earliestTime = await selectEarliestEventTime(transaction, labId, cachedHead.sequence);
  return ({ end }) => earliestTime === undefined || end <= earliestTime;
}
