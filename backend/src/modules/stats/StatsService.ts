import { computeProtocolStats, resolveStatsRange } from '@tankside/domain/animalCare';
import type { ProtocolStats, ProtocolStatsQuery } from '@tankside/domain/api';
import { getToday } from '@tankside/domain/commands';
import { getTimeRange } from '@tankside/domain/dates';
import type { Cursor } from '@tankside/domain/server';
import { createLabState, getLab } from '@tankside/domain/state';
import { LRUCache } from 'lru-cache';

import { createDomainContext } from '../../ServerContext';
import { isCursorKnown } from '../labs/commitRepository';
import { addEntries, type LabStore, type LabVersion } from '../labs/LabStore';
import { selectPeriodEvents } from './statsRepository';

/** `state` holds only the period's deaths and recounts. */
interface CachedPeriod extends LabVersion {
  stats: ProtocolStats;
}

const MAX_CACHED_PERIOD_COUNT = 64;
const MAX_CACHED_EVENT_COUNT = 400_000;

const START_OF_HISTORY: Cursor = { commitId: '', sequence: 0 };

/**
 * Answers from a per-process cache of each period that was asked for. Devices ask after every pull,
 * so after a commit it reads only the events whose sequence number is new.
 */
export class StatsService {
  private readonly cache = new LRUCache<string, CachedPeriod>({
    max: MAX_CACHED_PERIOD_COUNT,
    maxSize: MAX_CACHED_EVENT_COUNT,
    sizeCalculation: (period) => period.eventCount + 1,
  });

  constructor(private readonly labStore: LabStore) {}

  getProtocolStats(labId: string, query: ProtocolStatsQuery): Promise<ProtocolStats> {
    return this.labStore.readLab(labId, async (transaction, { head, state }) => {
      const { timeZone } = getLab(state);
      const range = resolveStatsRange(query, getToday(state, createDomainContext()));
      const key = [labId, range.from, range.to, timeZone].join(' ');

      const cached = this.cache.get(key);
      if (cached?.head.commitId === head.commitId) return cached.stats;

      // The cached head is unknown after a restore, and can be newer than this snapshot.
      const base =
        cached && (await isCursorKnown(transaction, labId, cached.head, head))
          ? cached
          : { head: START_OF_HISTORY, state: createLabState(), eventCount: 0 };
      const timeRange = getTimeRange(range, timeZone);
      const events = await selectPeriodEvents(transaction, labId, timeRange, base.head.sequence);

      // Every device asks after the same commit, so another request may have finished meanwhile.
      const latest = this.cache.get(key);
      if (latest?.head.commitId === head.commitId) return latest.stats;

      const period = addEntries({ ...base, head }, events);
      const { healthEvent, countEvent } = period.state;
      const stats = computeProtocolStats({ ...state, healthEvent, countEvent }, range);
      this.cache.set(key, { ...period, stats });
      return stats;
    });
  }
}
