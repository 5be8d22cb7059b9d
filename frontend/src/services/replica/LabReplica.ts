import type { Checkpoint } from '@tankside/domain/collections';
import { createFailure, type Command } from '@tankside/domain/commands';
import type { TimeRange } from '@tankside/domain/dates';
import type { Entry, EventType } from '@tankside/domain/model';
import { putEntries, type LabState } from '@tankside/domain/state';
import { applyChangeSet, type ChangeSet } from '@tankside/domain/sync';
import { Mutex } from 'async-mutex';

import type { SaveResult } from '../result';
import { ignoreStorageError } from '../storage/errors';
import type { JournalItem, LoggedChange, SyncData } from '../storage/journal';
import { LabStorage, type LabStorageOptions } from '../storage/LabStorage';
import type { Partition } from '../storage/partitions';
import { isChangeSetTooLarge } from '../sync/pushBatches';
import { LoadedRows } from './LoadedRows';

const SERVER_LOG_RETENTION_DAYS = 30;

export interface ReplicaOptions extends Omit<LabStorageOptions, 'logRetentionDays'> {
  /** A solo lab confirms its own change sets. */
  isSolo: boolean;
  generateId: () => string;
  onChange: () => void;
}

/** The device's copy of one lab. Operations run one at a time; each is stored before it is shown. */
export class LabReplica {
  private readonly mutex = new Mutex();

  private constructor(
    private readonly options: ReplicaOptions,
    private readonly storage: LabStorage,
    private rows: LoadedRows,
  ) {}

  static async open(options: ReplicaOptions): Promise<LabReplica> {
    const logRetentionDays = options.isSolo ? null : SERVER_LOG_RETENTION_DAYS;
    const storage = await LabStorage.open({ ...options, logRetentionDays });
    const rows = await LoadedRows.loadRecentRows(storage, options.getTimestamp());
    const replica = new LabReplica(options, storage, rows);
    await replica.replayOutbox(rows);
    return replica;
  }

  /** The confirmed rows with the outbox replayed on top. */
  get visibleState(): LabState {
    return this.rows.visibleState;
  }

  get unloadedPartitions(): readonly Partition[] {
    return this.rows.unloadedPartitions;
  }

  get syncData(): SyncData {
    return this.storage.syncData;
  }

  get writeCount(): number {
    return this.storage.writeCount;
  }

  getConfirmedState(): LabState {
    return this.rows.getConfirmedState();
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

      await this.rows.loadRequiredEvents(this.visibleState, changeSets);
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
      this.rows.visibleState = state;
      if (isSolo) this.rows.setConfirmedState(state);
      // The save has succeeded, and the next one repeats a failed read.
      await this.rows.loadVoidedSeries().catch(ignoreStorageError);
      return { ok: true, value };
    });
  }

  /** Stores the item that `createItem` returns, if any, and recomputes the visible state. */
  commit(createItem: () => JournalItem | null): Promise<void> {
    return this.runOperation(async () => {
      const item = createItem();
      if (!item) return;
      await this.storage.append(item);
      this.rows.setConfirmedState(putEntries(this.getConfirmedState(), item.entries ?? []));
      await this.replayOutbox(this.rows);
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
      const rows = await LoadedRows.loadRecentRows(this.storage, this.options.getTimestamp());
      await this.replayOutbox(rows);
      this.rows = rows;
      // Last, so that the cursor does not advance past rows that memory failed to take in.
      if (position) await this.storage.append({ position });
    });
  }

  loadStockEvents(stockIds: string[]): Promise<void> {
    return this.runOperation(() => this.rows.loadStockEvents(stockIds));
  }

  loadEventRange(timeRange: TimeRange, eventTypes: readonly EventType[]): Promise<void> {
    return this.runOperation(() => this.rows.loadEventRange(timeRange, eventTypes));
  }

  /** Unlike the other loads, it lets saves and pulls run while it reads. */
  async loadLiveStockEvents(checkpoint: Checkpoint): Promise<void> {
    // If `commitReplacement` runs meanwhile, the events go to the rows that it has discarded.
    const { rows } = this;
    const chunks = await rows.readLiveStockEvents(checkpoint);
    await this.runOperation(async () => rows.addLiveStockEvents(chunks));
  }

  /** Returns those of `changes` that would apply, in order, to the visible state. */
  listApplicableChanges(changes: readonly LoggedChange[]): Promise<LoggedChange[]> {
    return this.runOperation(async () => {
      await this.rows.loadRequiredEvents(this.visibleState, changes.map(getChangeSet));
      return this.replayChanges(this.visibleState, changes).appliedChanges;
    });
  }

  readLog(checkpoint?: Checkpoint): Promise<LoggedChange[]> {
    return this.storage.readLog(checkpoint);
  }

  /** Reads every visible row, without keeping the older events in memory. Saves can run meanwhile. */
  readVisibleEntries(checkpoint?: Checkpoint): Promise<Entry[]> {
    return this.rows.readVisibleEntries(checkpoint);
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

  private async replayOutbox(rows: LoadedRows): Promise<void> {
    const changes = this.syncData.outbox.filter((change) => change.status !== 'rejected');
    await rows.loadRequiredEvents(rows.getConfirmedState(), changes.map(getChangeSet));
    rows.visibleState = this.replayChanges(rows.getConfirmedState(), changes).state;
    await rows.loadVoidedSeries();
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

function getChangeSet(change: LoggedChange): ChangeSet {
  return change.changeSet;
}
