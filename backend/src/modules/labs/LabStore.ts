import { EVENT_TYPES, isEventEntry, RECORD_TYPES, type Entry } from '@tankside/domain/model';
import type { Cursor, LabCommit } from '@tankside/domain/server';
import { createLabState, putEntries, Table, type LabState } from '@tankside/domain/state';
import { LRUCache } from 'lru-cache';

import type { Database, Executor } from '../../db/Database';
import { insertCommit, isCursorKnown, selectHead } from './commitRepository';
import { selectEntries, selectEntryRange } from './entryRepository';

/** Every record of a lab at `head`, and some of its events. */
export interface LabVersion {
  head: Cursor;
  state: LabState;
  /** An upper bound of the events in `state`. */
  eventCount: number;
}

/** `version` is the locked version, plus any events that were loaded for the commit. */
interface PreparedCommit extends LabCommit {
  version: LabVersion;
  /** The state after the commit. */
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
  async writeLab<Commit extends PreparedCommit>(
    labId: string,
    prepareCommit: (transaction: Executor, version: LabVersion) => Promise<Commit>,
    writeDependentRows?: (transaction: Executor) => Promise<void>,
  ): Promise<{ commit: Commit; head: Cursor }> {
    const result = await this.database.runTransaction(async (transaction) => {
      const lockedHead = await selectHead(transaction, labId, { shouldLock: true });
      const version = await loadVersion(transaction, labId, lockedHead, this.cache.get(labId));
      const commit = await prepareCommit(transaction, version);
      const head = await insertCommit(transaction, labId, lockedHead, commit);
      await writeDependentRows?.(transaction);
      return { commit, head };
    });
    const { state, version, writtenEntries } = result.commit;
    const eventCount = version.eventCount + countEvents(writtenEntries);
    this.cacheVersion(labId, { head: result.head, state, eventCount });
    return result;
  }

  /** Runs `operation` on the lab's current version, in a snapshot of the database at that version. */
  readLab<Result>(
    labId: string,
    operation: (transaction: Executor, version: LabVersion) => Promise<Result>,
  ): Promise<Result> {
    // Taken before the snapshot, so that it is not newer than the snapshot's head.
    const cachedVersion = this.cache.get(labId);
    return this.database.readSnapshot(async (transaction) => {
      const head = await selectHead(transaction, labId);
      const version = await loadVersion(transaction, labId, head, cachedVersion);
      if (version !== cachedVersion) this.cacheVersion(labId, version);

      return operation(transaction, version);
    });
  }

  private cacheVersion(labId: string, version: LabVersion): void {
    const isTooLarge = version.eventCount > MAX_CACHED_EVENT_COUNT;
    this.cache.set(labId, isTooLarge ? removeEvents(version) : version);
  }
}

export function addEntries(
  { head, state, eventCount }: LabVersion,
  entries: readonly Entry[],
): LabVersion {
  return { head, state: putEntries(state, entries), eventCount: eventCount + countEvents(entries) };
}

async function loadVersion(
  transaction: Executor,
  labId: string,
  head: Cursor,
  cached: LabVersion | undefined,
): Promise<LabVersion> {
  if (cached?.head.commitId === head.commitId) return cached;
  if (
    cached &&
    head.sequence - cached.head.sequence <= MAX_CACHED_EVENT_COUNT &&
    (await isCursorKnown(transaction, labId, cached.head, head))
  ) {
    const changes = await selectEntryRange(transaction, labId, cached.head.sequence, head.sequence);
    return addEntries({ ...cached, head }, changes);
  }
  const records = await selectEntries(transaction, labId, RECORD_TYPES);
  return { head, state: createLabState(records), eventCount: 0 };
}

function countEvents(entries: readonly Entry[]): number {
  return entries.filter(isEventEntry).length;
}

function removeEvents({ head, state }: LabVersion): LabVersion {
  const emptyTables = Object.fromEntries(EVENT_TYPES.map((type) => [type, Table.createEmpty()]));
  return { head, state: { ...state, ...emptyTables }, eventCount: 0 };
}
