import { RECORD_TYPES } from '@tankside/domain/model';
import type { Cursor } from '@tankside/domain/server';
import { createLabState } from '@tankside/domain/state';
import { LRUCache } from 'lru-cache';

import type { Database, Executor } from '../../db/Database';
import { isCursorKnown, selectHead } from './commitRepository';
import { CommitWriter } from './CommitWriter';
import { selectEntries, selectEntryRange } from './entryRepository';
import { addEntries, removeEvents, type LabVersion } from './LabVersion';

const MAX_CACHED_LAB_COUNT = 8;
const MAX_CACHED_EVENT_COUNT = 150_000;

/**
 * Reads and writes whole labs through a per-process cache. Each use checks the cached version
 * against the lab's head, so neither another process nor a restore can make it stale.
 */
export class LabStore {
  private readonly cache = new LRUCache<string, LabVersion>({ max: MAX_CACHED_LAB_COUNT });

  constructor(private readonly database: Database) {}

  /** Commits what `operation` writes, under the lab's lock. Returns its result and the new head. */
  async writeLab<Result>(
    labId: string,
    operation: (writer: CommitWriter) => Promise<Result>,
  ): Promise<{ result: Result; head: Cursor }> {
    const commit = await this.database.runTransaction(async (transaction) => {
      const head = await selectHead(transaction, labId, { shouldLock: true });
      const version = await loadVersion(transaction, labId, head, this.cache.get(labId));
      const writer = new CommitWriter(transaction, labId, version);
      const result = await operation(writer);
      return { result, version: await writer.finishCommit() };
    });
    this.cacheVersion(labId, commit.version);
    return { result: commit.result, head: commit.version.head };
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
