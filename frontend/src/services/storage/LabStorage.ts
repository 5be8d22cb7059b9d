import { splitIntoBatches, type Checkpoint } from '@tankside/domain/collections';
import type { Entry } from '@tankside/domain/model';
import { Mutex } from 'async-mutex';
import { subDays } from 'date-fns/subDays';

import type { KeyValueStorage } from '@/device';

import { parseChunkName, type Chunk } from './chunks';
import { ignoreStorageError } from './errors';
import { applyJournalItem, type JournalItem, type LoggedChange, type SyncData } from './journal';
import { JsonStorage } from './JsonStorage';
import {
  commitSnapshot,
  getJournalItemName,
  isLiveJournalItemName,
  readSnapshot,
  removeUnreferencedValues,
  type Snapshot,
} from './snapshot';
import { listChunkValueNames, writeChunks } from './writeChunks';

const MAX_JOURNAL_ITEM_COUNT = 200;
const MAX_JOURNAL_ENTRY_COUNT = 10_000;
/** Keeps the parsing of one segment within a frame. */
const MAX_LOG_SEGMENT_LENGTH = 500;

export interface LabStorageOptions {
  storage: KeyValueStorage;
  /** Namespaces the keys. */
  storageId: string;
  getTimestamp: () => string;
  /** How long confirmed changes are kept. Null keeps them for good. */
  logRetentionDays: number | null;
}

/** One lab's stored data: a snapshot in chunks, and a journal of the writes since. */
export class LabStorage {
  syncData: SyncData;
  private readonly journal: { entries: readonly Entry[]; confirmedChanges: LoggedChange[] }[] = [];
  private lastGeneration: number;
  private readonly compactionMutex = new Mutex();
  /** Keeps a compaction from removing the values that a read has begun to use. */
  private readonly readMutex = new Mutex();

  private constructor(
    private readonly options: LabStorageOptions,
    private readonly storage: JsonStorage,
    private snapshot: Snapshot,
  ) {
    this.syncData = snapshot.syncData;
    this.lastGeneration = snapshot.generation;
  }

  /** Writes nothing. A namespace without keys opens as an empty lab. */
  static async open(options: LabStorageOptions): Promise<LabStorage> {
    const storage = new JsonStorage(options.storage, `lab:${options.storageId}:`);
    const [snapshot, names] = await Promise.all([readSnapshot(storage), storage.listNames()]);
    // The items are read by consecutive number, so that a gap fails the read.
    const journalNames = [...names]
      .filter((name) => isLiveJournalItemName(snapshot, name))
      .map((_, index) => getJournalItemName(snapshot.journalStart + index));

    const labStorage = new LabStorage(options, storage, snapshot);
    for (const item of await storage.readValues<JournalItem>(journalNames)) {
      labStorage.applyItem(item);
    }
    return labStorage;
  }

  /** The number of journal items ever appended. It survives a restart. */
  get writeCount(): number {
    return this.snapshot.journalStart + this.journal.length;
  }

  listChunkNames(): string[] {
    return Object.keys(this.snapshot.chunkGenerations);
  }

  /** Returns the rows that are newer than the chunks, oldest first. */
  listJournalEntries(): Entry[] {
    return this.journal.flatMap((item) => item.entries);
  }

  /** Skips the chunks that do not exist. */
  async readChunks(chunkNames: readonly string[]): Promise<Chunk[]> {
    // Most saves read nothing, and must not wait for another read.
    if (chunkNames.length === 0) return [];
    return this.readMutex.runExclusive(async () => {
      const { chunkGenerations } = this.snapshot;
      const storedNames = chunkNames.filter((name) => name in chunkGenerations);
      const rowLists = await this.storage.readValues<Chunk['rows']>(
        listChunkValueNames(chunkGenerations, storedNames),
      );
      return storedNames.map((name, index) => ({
        type: parseChunkName(name).type,
        rows: rowLists[index] ?? [],
      }));
    });
  }

  /** Returns the retained confirmed changes, oldest first. */
  async readLog(checkpoint?: Checkpoint): Promise<LoggedChange[]> {
    const journalChanges = this.listJournalChanges();
    // A change that was pushed again after a server restore has been confirmed twice.
    const changesById = new Map<string, LoggedChange>();
    const addChange = (change: LoggedChange) => changesById.set(change.changeSet.id, change);
    for (const { name } of this.snapshot.logSegments) {
      (await this.readLogSegment(name)).forEach(addChange);
      await checkpoint?.();
    }
    journalChanges.forEach(addChange);
    return [...changesById.values()];
  }

  /** Stores `item` atomically. Calls of `append` and `replaceEntries` must not overlap. */
  async append(item: JournalItem): Promise<void> {
    await this.storage.writeValue(getJournalItemName(this.writeCount), item);
    this.applyItem(item);
    // A failed compaction leaves the journal intact, and the next append starts another.
    if (this.isCompactionDue()) this.compact().catch(ignoreStorageError);
  }

  /** Like `append`, but `item.entries` replace all stored rows. */
  replaceEntries(item: JournalItem): Promise<void> {
    return this.compactionMutex.runExclusive(async () => {
      const { syncData, confirmedChanges } = applyJournalItem(this.syncData, item);
      await this.writeSnapshot(
        { chunkGenerations: {}, syncData },
        item.entries ?? [],
        this.listJournalChanges().concat(confirmedChanges),
      );
      this.syncData = syncData;
    });
  }

  /** Folds the journal into the chunks. Appends can continue meanwhile. */
  compact(): Promise<void> {
    return this.compactionMutex.runExclusive(() =>
      this.writeSnapshot(
        { chunkGenerations: this.snapshot.chunkGenerations, syncData: this.syncData },
        this.listJournalEntries(),
        this.listJournalChanges(),
      ),
    );
  }

  waitForCompaction(): Promise<void> {
    return this.compactionMutex.waitForUnlock();
  }

  /** Removes every key of the lab. The instance must not be used afterwards. */
  removeAll(): Promise<void> {
    return this.compactionMutex.runExclusive(() => this.storage.removeValues(() => true));
  }

  /** A segment that has expired meanwhile is empty. */
  private readLogSegment(name: string): Promise<LoggedChange[]> {
    return this.readMutex.runExclusive(async () => {
      if (!this.snapshot.logSegments.some((segment) => segment.name === name)) return [];
      return (await this.storage.readValues<LoggedChange[]>([name])).flat();
    });
  }

  private applyItem(item: JournalItem): void {
    const { syncData, confirmedChanges } = applyJournalItem(this.syncData, item);
    this.syncData = syncData;
    this.journal.push({ entries: item.entries ?? [], confirmedChanges });
  }

  private listJournalChanges(): LoggedChange[] {
    return this.journal.flatMap((item) => item.confirmedChanges);
  }

  private isCompactionDue(): boolean {
    if (this.compactionMutex.isLocked()) return false;
    const entryCount = this.journal.reduce((sum, item) => sum + item.entries.length, 0);
    return this.journal.length >= MAX_JOURNAL_ITEM_COUNT || entryCount >= MAX_JOURNAL_ENTRY_COUNT;
  }

  /** Commits a snapshot that replaces the journal items present at the time of the call. */
  private async writeSnapshot(
    { chunkGenerations, syncData }: Pick<Snapshot, 'chunkGenerations' | 'syncData'>,
    entries: readonly Entry[],
    confirmedChanges: readonly LoggedChange[],
  ): Promise<void> {
    const foldedItemCount = this.journal.length;
    this.lastGeneration += 1;
    const generation = this.lastGeneration;
    let snapshot: Snapshot;
    try {
      snapshot = {
        generation,
        syncData,
        journalStart: this.snapshot.journalStart + foldedItemCount,
        chunkGenerations: await writeChunks(this.storage, chunkGenerations, entries, generation),
        logSegments: await this.writeLogSegments(confirmedChanges, generation),
      };
    } catch (error) {
      // On a full disk, the chunks written so far would take the space that saves need.
      await this.removeUnusedValues();
      throw error;
    }
    await commitSnapshot(this.storage, snapshot);
    this.snapshot = snapshot;
    this.journal.splice(0, foldedItemCount);
    await this.removeUnusedValues();
  }

  /** The next compaction removes whatever a failure leaves. */
  private removeUnusedValues(): Promise<void> {
    return this.readMutex
      .runExclusive(() => removeUnreferencedValues(this.storage, this.snapshot))
      .catch(ignoreStorageError);
  }

  /** Returns the segments that have not expired, followed by the new ones. */
  private async writeLogSegments(
    changes: readonly LoggedChange[],
    generation: number,
  ): Promise<Snapshot['logSegments']> {
    const { getTimestamp, logRetentionDays } = this.options;
    const now = getTimestamp();
    const expiryTime =
      logRetentionDays === null ? '' : subDays(now, logRetentionDays).toISOString();
    const segments = this.snapshot.logSegments.filter((segment) => segment.writtenAt >= expiryTime);
    for (const [index, batch] of splitIntoBatches(changes, MAX_LOG_SEGMENT_LENGTH).entries()) {
      const name = `log:${generation}:${index}`;
      await this.storage.writeValue(name, batch);
      segments.push({ name, writtenAt: now });
    }
    return segments;
  }
}
