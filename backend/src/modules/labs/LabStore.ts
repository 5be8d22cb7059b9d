import { getTimeRange, type DateRange } from '@tankside/domain/dates';
import { EVENT_TYPES, RECORD_TYPES } from '@tankside/domain/model';
import type { Cursor, LabCommit } from '@tankside/domain/server';
import { createLabState, getLab, putEntries, Table, type LabState } from '@tankside/domain/state';
import { and, gte, lt } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import type { Database, Executor } from '../../db/Database';
import { insertCommit, isCursorKnown, selectHead } from './commitRepository';
import { selectEntries, selectEntryRange } from './entryRepository';

/** Every record of a lab at `head`, and some of its events. */
export interface LabVersion {
  head: Cursor;
  state: LabState;
}

const MAX_CACHED_LAB_COUNT = 8;
const MAX_CACHED_EVENT_COUNT = 150_000;

/**
 * Reads and writes whole labs through a per-process cache. Each use checks the cached version
 * against the lab's head, so neither another process nor a restore can make it stale.
 */
export class LabStore {
  private readonly cache = new LRUCache<string, LabVersion>({ max: MAX_CACHED_LAB_COUNT });

  constructor(private readonly database: Database) {}

  /** Stores the commit that `prepareCommit` derives from the lab's current version, under its lock. */
  async writeLab<Commit extends LabCommit & { state: LabState }>(
    labId: string,
    prepareCommit: (transaction: Executor, version: LabVersion) => Promise<Commit>,
    writeDependentRows?: (transaction: Executor) => Promise<void>,
  ): Promise<{ commit: Commit; head: Cursor }> {
    const result = await this.database.runTransaction(async (transaction) => {
      const lockedHead = await selectHead(transaction, labId, { shouldLock: true });
      const state = await loadState(transaction, labId, lockedHead, this.cache.get(labId));
      const commit = await prepareCommit(transaction, { head: lockedHead, state });
      const head = await insertCommit(transaction, labId, lockedHead, commit);
      await writeDependentRows?.(transaction);
      return { commit, head };
    });
    this.cacheVersion(labId, { head: result.head, state: result.commit.state });
    return result;
  }

  /** Returns the lab's current records, with the health and count events of `dateRange` only. */
  readLabState(labId: string, dateRange: DateRange): Promise<LabState> {
    // Taken before the snapshot, so that it is not newer than the snapshot's head.
    const cachedVersion = this.cache.get(labId);
    return this.database.readSnapshot(async (transaction) => {
      const head = await selectHead(transaction, labId);
      const state = await loadState(transaction, labId, head, cachedVersion);
      if (state !== cachedVersion?.state) this.cacheVersion(labId, { head, state });

      const { start, end } = getTimeRange(dateRange, getLab(state).timeZone);
      const events = await selectEntries(
        transaction,
        labId,
        ['healthEvent', 'countEvent'],
        ({ at }) => and(gte(at, start), lt(at, end)),
      );
      return putEntries(removeEvents(state), events);
    });
  }

  private cacheVersion(labId: string, { head, state }: LabVersion): void {
    const eventCount = EVENT_TYPES.reduce((sum, type) => sum + state[type].getAll().length, 0);
    this.cache.set(labId, {
      head,
      state: eventCount > MAX_CACHED_EVENT_COUNT ? removeEvents(state) : state,
    });
  }
}

async function loadState(
  transaction: Executor,
  labId: string,
  head: Cursor,
  cached: LabVersion | undefined,
): Promise<LabState> {
  if (cached?.head.commitId === head.commitId) return cached.state;
  if (
    cached &&
    head.sequence - cached.head.sequence <= MAX_CACHED_EVENT_COUNT &&
    (await isCursorKnown(transaction, labId, cached.head, head))
  ) {
    const changes = await selectEntryRange(transaction, labId, cached.head.sequence, head.sequence);
    return putEntries(cached.state, changes);
  }
  return createLabState(await selectEntries(transaction, labId, RECORD_TYPES));
}

function removeEvents(state: LabState): LabState {
  return {
    ...state,
    ...Object.fromEntries(EVENT_TYPES.map((type) => [type, Table.createEmpty()])),
  };
}
