import type { Checkpoint } from '@tankside/domain/collections';
import { createFailure, type Command } from '@tankside/domain/commands';
import { listLiveStocks } from '@tankside/domain/counts';
import type { TimeRange } from '@tankside/domain/dates';
import type { Entry, EventType } from '@tankside/domain/model';
import { listEntries, putEntries, type LabState } from '@tankside/domain/state';
import {
  applyChangeSet,
  listRequiredEvents,
  type ChangeSet,
  type RequiredEvents,
} from '@tankside/domain/sync';
import { listVoidedSeriesKeys } from '@tankside/domain/water';
import { Mutex } from 'async-mutex';

import type { SaveResult } from '../result';
import type { Chunk } from '../storage/chunks';
import { ignoreStorageError } from '../storage/errors';
import type { JournalItem, LoggedChange, SyncData } from '../storage/journal';
import { LabStorage, type LabStorageOptions } from '../storage/LabStorage';
import { findPartitions, listPartitionChunkNames, type Partition } from '../storage/partitions';
import { RETAINED_EVENT_COUNT } from '../storage/retainedEvents';
import { isChangeSetTooLarge } from '../sync/pushBatches';
import {
  putMissingRows,
  readEvents,
  readReadingSeries,
  readRecentData,
  readStockHistories,
  type ConfirmedData,
} from './eventLoading';

const SERVER_LOG_RETENTION_DAYS = 30;

export interface ReplicaOptions extends Omit<LabStorageOptions, 'logRetentionDays'> {
  /** A solo lab confirms its own change sets. */
  isSolo: boolean;
  generateId: () => string;
  onChange: () => void;
}

/** The device's copy of one lab. Operations run one at a time; each is stored before it is shown. */
export class LabReplica {
  /** The confirmed rows with the outbox replayed on top. */
  visibleState: LabState;
  private readonly mutex = new Mutex();
  /**
   * Events that were loaded into `visibleState` and are not yet in `confirmed`. Each switch between
   * the two states costs time per pending change, so a tap does not touch the confirmed one.
   */
  private deferredChunks: Chunk[] = [];
  private replacementCount = 0;

  private constructor(
    private readonly options: ReplicaOptions,
    private readonly storage: LabStorage,
    private confirmed: ConfirmedData,
  ) {
    this.visibleState = confirmed.state;
  }

  static async open(options: ReplicaOptions): Promise<LabReplica> {
    const logRetentionDays = options.isSolo ? null : SERVER_LOG_RETENTION_DAYS;
    const storage = await LabStorage.open({ ...options, logRetentionDays });
    const confirmed = await readRecentData(storage, options.getTimestamp());
    const replica = new LabReplica(options, storage, confirmed);
    await replica.replayOutbox();
    return replica;
  }

  get syncData(): SyncData {
    return this.storage.syncData;
  }

  get unloadedPartitions(): readonly Partition[] {
    return this.confirmed.unloadedPartitions;
  }

  getConfirmedState(): LabState {
    const state = putMissingRows(this.confirmed.state, this.deferredChunks);
    this.confirmed = { ...this.confirmed, state };
    this.deferredChunks = [];
    return state;
  }

  get writeCount(): number {
    return this.storage.writeCount;
  }

  /** Saves all of the command's change sets or none. Rejects if storage fails. */
  runCommand<Input, ErrorCode extends string, Value>(
    command: Command<Input, ErrorCode, Value>,
    input: Input,
    userId: string,
  ): Promise<SaveResult<ErrorCode, Value>> {
    return this.runOperation(async () => {
      const { getTimestamp, generateId, isSolo } = this.options;
      const result = command(this.visibleState, input, { userId, now: getTimestamp(), generateId });
      if (!result.ok) return result;
      const { changeSets, value } = result;
      const actionId = changeSets[0]?.id;
      if (actionId === undefined) return { ok: true, value };
      if (changeSets.some(isChangeSetTooLarge)) return createFailure('changeTooLarge');

      await this.loadEvents(listRequiredEvents(this.visibleState, changeSets));
      let state = this.visibleState;
      let entries: Entry[] = [];
      for (const changeSet of changeSets) {
        const outcome = this.applyChange(state, { changeSet, userId });
        if (outcome.status !== 200) return createFailure(outcome.code);
        state = outcome.state;
        entries = entries.concat(outcome.entries);
      }

      const status = isSolo ? 'confirmed' : 'pending';
      await this.storage.append({
        appendedChanges: changeSets.map((changeSet) => ({ changeSet, userId, actionId, status })),
        entries: isSolo ? entries : undefined,
      });
      this.visibleState = state;
      if (isSolo) this.confirmed = { ...this.confirmed, state };
      // The save has succeeded, and the next one repeats a failed read.
      await this.loadVoidedSeries().catch(ignoreStorageError);
      return { ok: true, value };
    });
  }

  /** Stores the item that `createItem` returns, if any, and recomputes the visible state. */
  commit(createItem: () => JournalItem | null): Promise<void> {
    return this.runOperation(async () => {
      const item = createItem();
      if (!item) return;
      await this.storage.append(item);
      const state = putEntries(this.getConfirmedState(), item.entries ?? []);
      this.confirmed = { ...this.confirmed, state };
      await this.replayOutbox();
    });
  }

  /** Like `commit`, for an item that leaves the visible state as it is. */
  commitSyncData(createItem: () => Omit<JournalItem, 'entries'>): Promise<void> {
    return this.runOperation(() => this.storage.append(createItem()));
  }

  /** Like `commit`, but the item's entries replace all confirmed rows. */
  commitReplacement(createItem: () => JournalItem): Promise<void> {
    return this.runOperation(async () => {
      const { position, ...item } = createItem();
      await this.storage.replaceEntries(item);
      this.confirmed = await readRecentData(this.storage, this.options.getTimestamp());
      this.replacementCount += 1;
      this.deferredChunks = [];
      await this.replayOutbox();
      // Last, so that the cursor does not advance past rows that memory failed to take in.
      if (position) await this.storage.append({ position });
    });
  }

  loadStockEvents(stockIds: string[]): Promise<void> {
    return this.runOperation(() => this.loadEvents({ stockIds, events: [] }));
  }

  loadEventRange(timeRange: TimeRange, eventTypes: readonly EventType[]): Promise<void> {
    return this.runOperation(async () => {
      const { unloadedPartitions } = this.confirmed;
      const partitions = findPartitions(unloadedPartitions, timeRange, eventTypes);
      this.addLoadedRows(await this.storage.readChunks(listPartitionChunkNames(partitions)));
      this.confirmed = {
        ...this.confirmed,
        unloadedPartitions: unloadedPartitions.filter((other) => !partitions.includes(other)),
      };
    });
  }

  /** Unlike the other loads, it lets saves and pulls run while it reads. */
  async loadLiveStockEvents(checkpoint: Checkpoint): Promise<void> {
    if (this.confirmed.hasLiveStockEvents) return;
    const { storage, unloadedPartitions, replacementCount } = this;
    const stocks = listLiveStocks(this.visibleState);
    const chunks = await readStockHistories(storage, unloadedPartitions, stocks, checkpoint);
    await this.runOperation(async () => {
      // A replacement can have removed rows that were read before it.
      if (replacementCount !== this.replacementCount) return;
      this.addLoadedRows(chunks);
      this.confirmed = { ...this.confirmed, hasLiveStockEvents: true };
    });
  }

  /** Returns those of `changes` that would apply, in order, to the visible state. */
  listApplicableChanges(changes: readonly LoggedChange[]): Promise<LoggedChange[]> {
    return this.runOperation(async () => {
      await this.loadEventsFor(changes, this.visibleState);
      return this.replayChanges(this.visibleState, changes).appliedChanges;
    });
  }

  readLog(checkpoint?: Checkpoint): Promise<LoggedChange[]> {
    return this.storage.readLog(checkpoint);
  }

  /** Reads every visible row, without keeping the older events in memory. Saves can run meanwhile. */
  async readVisibleEntries(checkpoint?: Checkpoint): Promise<Entry[]> {
    const state = this.visibleState;
    const entries = listEntries(state);
    for (const chunkName of listPartitionChunkNames(this.unloadedPartitions)) {
      await checkpoint?.();
      for (const { type, rows } of await this.storage.readChunks([chunkName])) {
        const unloadedRows = rows.filter((row) => !state[type].get(row.id));
        unloadedRows.forEach((data) => entries.push({ type, data } as Entry));
      }
    }
    return entries;
  }

  /** Reads every visible row and the log, with no save between them. */
  readAll(): Promise<{ entries: Entry[]; log: LoggedChange[] }> {
    return this.mutex.runExclusive(async () => ({
      entries: await this.readVisibleEntries(),
      log: await this.readLog(),
    }));
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.runExclusive(() => this.storage.waitForCompaction());
  }

  /** Removes the lab from the device. The instance must not be used afterwards. */
  removeAll(): Promise<void> {
    return this.mutex.runExclusive(() => this.storage.removeAll());
  }

  private runOperation<Value>(operation: () => Promise<Value>): Promise<Value> {
    return this.mutex.runExclusive(() => operation().finally(this.options.onChange));
  }

  private async loadEvents(
    { stockIds, events }: RequiredEvents,
    state = this.visibleState,
  ): Promise<void> {
    const stocks = stockIds.flatMap((stockId) => state.stock.get(stockId) ?? []);
    this.addLoadedRows([
      ...(await readStockHistories(this.storage, this.unloadedPartitions, stocks)),
      ...(await readEvents(this.storage, events)),
    ]);
  }

  private loadEventsFor(changes: readonly LoggedChange[], state: LabState): Promise<void> {
    const changeSets = changes.map((change) => change.changeSet);
    return this.loadEvents(listRequiredEvents(state, changeSets), state);
  }

  private addLoadedRows(chunks: readonly Chunk[]): void {
    const isStateShared = this.visibleState === this.confirmed.state;
    this.visibleState = putMissingRows(this.visibleState, chunks);
    if (isStateShared) this.confirmed = { ...this.confirmed, state: this.visibleState };
    else this.deferredChunks = this.deferredChunks.concat(chunks);
  }

  private async replayOutbox(): Promise<void> {
    const changes = this.syncData.outbox.filter((change) => change.status !== 'rejected');
    await this.loadEventsFor(changes, this.getConfirmedState());
    this.visibleState = this.replayChanges(this.getConfirmedState(), changes).state;
    await this.loadVoidedSeries();
  }

  /** Once all the retained readings of a series are voided, an older one decides its alert. */
  private async loadVoidedSeries(): Promise<void> {
    const { unloadedPartitions, loadedSeriesKeys } = this.confirmed;
    const seriesKeys = listVoidedSeriesKeys(this.visibleState, RETAINED_EVENT_COUNT).filter(
      (key) => !loadedSeriesKeys.includes(key),
    );
    if (seriesKeys.length === 0) return;
    this.addLoadedRows(await readReadingSeries(this.storage, unloadedPartitions, seriesKeys));
    this.confirmed = { ...this.confirmed, loadedSeriesKeys: [...loadedSeriesKeys, ...seriesKeys] };
  }

  /** Skips a change that no longer applies: only the server can reject it. */
  private replayChanges(initialState: LabState, changes: readonly LoggedChange[]) {
    let state = initialState;
    const appliedChanges: LoggedChange[] = [];
    for (const change of changes) {
      const outcome = this.applyChange(state, change);
      if (outcome.status !== 200) continue;
      state = outcome.state;
      appliedChanges.push(change);
    }
    return { state, appliedChanges };
  }

  private applyChange(
    state: LabState,
    { changeSet, userId }: { changeSet: ChangeSet; userId: string },
  ) {
    const { generateId } = this.options;
    return applyChangeSet(state, changeSet, { userId, now: changeSet.createdAt, generateId });
  }
}
