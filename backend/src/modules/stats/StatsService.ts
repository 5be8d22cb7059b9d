import { buildProtocolStats, dividePeriod, resolveStatsRange } from '@tankside/domain/animalCare';
import type { ProtocolStats, ProtocolStatsQuery } from '@tankside/domain/api';
import { getToday } from '@tankside/domain/commands';
import type { DateRange } from '@tankside/domain/dates';
import { getLab } from '@tankside/domain/state';
import { LRUCache } from 'lru-cache';

import { createDomainContext } from '../../createDomainContext';
import type { Executor } from '../../db/Database';
import type { LabStore } from '../labs/LabStore';
import type { LabVersion } from '../labs/LabVersion';
import { IntervalSumCache } from './IntervalSumCache';

const MAX_CACHED_RESULT_COUNT = 64;

/** Every device asks after the same commit, so requests for one period and commit share a result. */
export class StatsService {
  private readonly cache = new LRUCache<string, ProtocolStats, () => Promise<ProtocolStats>>({
    max: MAX_CACHED_RESULT_COUNT,
    fetchMethod: (_key, _staleStats, { context: computeStats }) => computeStats(),
    // An eviction must not fail the requests that are waiting for the result.
    ignoreFetchAbort: true,
  });
  private readonly intervalSumCache = new IntervalSumCache();

  constructor(private readonly labStore: LabStore) {}

  getProtocolStats(labId: string, query: ProtocolStatsQuery): Promise<ProtocolStats> {
    return this.labStore.readLab(labId, (transaction, version) => {
      const range = resolveStatsRange(query, getToday(version.state, createDomainContext()));
      const key = [labId, version.head.commitId, range.from, range.to].join(' ');
      const context = () => this.computeStats(transaction, labId, version, range);
      return this.cache.forceFetch(key, { context });
    });
  }

  private async computeStats(
    transaction: Executor,
    labId: string,
    { head, state }: LabVersion,
    range: DateRange,
  ): Promise<ProtocolStats> {
    const { intervalStarts, end } = dividePeriod(range, getLab(state).timeZone);
    const intervals = intervalStarts.map((start, index) => ({
      start,
      end: intervalStarts[index + 1] ?? end,
    }));
    const sums = await this.intervalSumCache.listSums(transaction, labId, head, intervals);
    return buildProtocolStats(
      state,
      range,
      sums.map(({ byStockId, total }, index) => ({
        byStockId,
        byIntervalIndex: new Map([[index, total]]),
      })),
    );
  }
}
