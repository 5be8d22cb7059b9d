import { buildProtocolStats, dividePeriod, resolveStatsRange } from '@tankside/domain/animalCare';
import type { ProtocolStats, ProtocolStatsQuery } from '@tankside/domain/api';
import { getToday } from '@tankside/domain/commands';
import { getLab } from '@tankside/domain/state';
import { LRUCache } from 'lru-cache';

import { createDomainContext } from '../../createDomainContext';
import type { LabStore } from '../labs/LabStore';
import { selectPeriodSums } from './statsRepository';

const MAX_CACHED_RESULT_COUNT = 64;

/** Every device asks after the same commit, so requests for one period and commit share a result. */
export class StatsService {
  private readonly cache = new LRUCache<string, ProtocolStats, () => Promise<ProtocolStats>>({
    max: MAX_CACHED_RESULT_COUNT,
    fetchMethod: (_key, _staleStats, { context: computeStats }) => computeStats(),
    // An eviction must not fail the requests that are waiting for the result.
    ignoreFetchAbort: true,
  });

  constructor(private readonly labStore: LabStore) {}

  getProtocolStats(labId: string, query: ProtocolStatsQuery): Promise<ProtocolStats> {
    return this.labStore.readLab(labId, (transaction, { head, state }) => {
      const range = resolveStatsRange(query, getToday(state, createDomainContext()));
      const computeStats = async () => {
        const period = dividePeriod(range, getLab(state).timeZone);
        return buildProtocolStats(state, range, await selectPeriodSums(transaction, labId, period));
      };
      const key = [labId, head.commitId, range.from, range.to].join(' ');
      return this.cache.forceFetch(key, { context: computeStats });
    });
  }
}
