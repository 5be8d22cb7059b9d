import type { Checkpoint } from '@tankside/domain/collections';
import { listLiveStocks } from '@tankside/domain/counts';
import type { TimeRange } from '@tankside/domain/dates';
import type { Entry, EventType } from '@tankside/domain/model';
import { listEntries, type LabState } from '@tankside/domain/state';
import { listRequiredEvents, type ChangeSet } from '@tankside/domain/sync';
import { listVoidedSeriesKeys } from '@tankside/domain/water';

import type { Chunk } from '../storage/chunks';
import type { LabStorage } from '../storage/LabStorage';
import { findPartitions, listPartitionChunkNames, type Partition } from '../storage/partitions';
import { RETAINED_EVENT_COUNT } from '../storage/retainedEvents';
import {
  putMissingRows,
  readEvents,
  readReadingSeries,
  readRecentRows,
  readStockHistories,
} from './eventLoading';

/** The rows of a lab that are in memory, and the loading of others. Loads must not overlap. */
export class LoadedRows {
  /** The confirmed rows with the outbox replayed on top. */
  visibleState: LabState;
  /**
   * Events that were loaded into `visibleState` and are not yet in `confirmedState`. Each switch
   * between the two costs time per pending change, so a tap does not touch the confirmed one.
   */
  private deferredChunks: Chunk[] = [];
  /** The series of water readings that are loaded in full. */
  private readonly loadedSeriesKeys = new Set<string>();
  private hasLiveStockEvents = false;

  private constructor(
    private readonly storage: LabStorage,
    private confirmedState: LabState,
    /** The states may lack rows of these. They have those of the journal and of every other chunk. */
    public unloadedPartitions: readonly Partition[],
  ) {
    this.visibleState = confirmedState;
  }

  static async loadRecentRows(storage: LabStorage, now: string): Promise<LoadedRows> {
    const { state, unloadedPartitions } = await readRecentRows(storage, now);
    return new LoadedRows(storage, state, unloadedPartitions);
  }

  getConfirmedState(): LabState {
    this.setConfirmedState(putMissingRows(this.confirmedState, this.deferredChunks));
    return this.confirmedState;
  }

  /** `state` must have every row that is loaded. */
  setConfirmedState(state: LabState): void {
    this.confirmedState = state;
    this.deferredChunks = [];
  }

  /** The stocks of `state` tell which quarters to read. */
  async loadStockEvents(stockIds: readonly string[], state = this.visibleState): Promise<void> {
    const stocks = stockIds.flatMap((stockId) => state.stock.get(stockId) ?? []);
    this.addChunks(await readStockHistories(this.storage, this.unloadedPartitions, stocks));
  }

  /** Loads what `applyChangeSet` needs to apply `changeSets` to `state`. */
  async loadRequiredEvents(state: LabState, changeSets: readonly ChangeSet[]): Promise<void> {
    const { stockIds, events } = listRequiredEvents(state, changeSets);
    await this.loadStockEvents(stockIds, state);
    this.addChunks(await readEvents(this.storage, events));
  }

  async loadEventRange(timeRange: TimeRange, eventTypes: readonly EventType[]): Promise<void> {
    const partitions = findPartitions(this.unloadedPartitions, timeRange, eventTypes);
    this.addChunks(await this.storage.readChunks(listPartitionChunkNames(partitions)));
    this.unloadedPartitions = this.unloadedPartitions.filter(
      (partition) => !partitions.includes(partition),
    );
  }

  /** Once all the retained readings of a series are voided, an older one decides its alert. */
  async loadVoidedSeries(): Promise<void> {
    const seriesKeys = listVoidedSeriesKeys(this.visibleState, RETAINED_EVENT_COUNT).filter(
      (key) => !this.loadedSeriesKeys.has(key),
    );
    if (seriesKeys.length === 0) return;
    this.addChunks(await readReadingSeries(this.storage, this.unloadedPartitions, seriesKeys));
    seriesKeys.forEach((key) => this.loadedSeriesKeys.add(key));
  }

  /** Returns the argument of `addLiveStockEvents`. It changes nothing, so it can overlap any call. */
  readLiveStockEvents(checkpoint: Checkpoint): Promise<Chunk[]> {
    const stocks = this.hasLiveStockEvents ? [] : listLiveStocks(this.visibleState);
    return readStockHistories(this.storage, this.unloadedPartitions, stocks, checkpoint);
  }

  addLiveStockEvents(chunks: readonly Chunk[]): void {
    this.addChunks(chunks);
    this.hasLiveStockEvents = true;
  }

  /** Returns every visible row, loaded or not. It changes nothing, so it can overlap any call. */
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

  private addChunks(chunks: readonly Chunk[]): void {
    const isStateShared = this.visibleState === this.confirmedState;
    this.visibleState = putMissingRows(this.visibleState, chunks);
    if (isStateShared) this.confirmedState = this.visibleState;
    else this.deferredChunks = this.deferredChunks.concat(chunks);
  }
}
