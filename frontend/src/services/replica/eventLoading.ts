import { groupBy, type Checkpoint } from '@tankside/domain/collections';
import type {
  Entry,
  EntryType,
  Stock,
  StockEvent,
  TankAssignment,
  WaterReading,
} from '@tankside/domain/model';
import { createLabState, putEntries, putRows, type LabState } from '@tankside/domain/state';
import type { RequiredEvents } from '@tankside/domain/sync';
import { getReadingSeriesKey } from '@tankside/domain/water';
import { subDays } from 'date-fns/subDays';

import {
  formatChunkName,
  getBucket,
  getMonthlyChunkName,
  STOCK_HISTORY_TYPES,
  type Chunk,
} from '../storage/chunks';
import type { LabStorage } from '../storage/LabStorage';
import { listPartitionChunkNames, partitionChunks, type Partition } from '../storage/partitions';

const RECENT_EVENT_DAYS = 35;

type HistoryRow = StockEvent | TankAssignment;

/** Reads the records, apart from older closed assignments, and the recent events. */
export async function readRecentRows(
  storage: LabStorage,
  now: string,
): Promise<{ state: LabState; unloadedPartitions: Partition[] }> {
  const recentStart = subDays(now, RECENT_EVENT_DAYS).toISOString();
  const isRecent = (partition: Partition) => partition.timeRange.end > recentStart;
  const { currentChunkNames, partitions } = partitionChunks(storage.listChunkNames());
  const chunks = await storage.readChunks(
    currentChunkNames.concat(listPartitionChunkNames(partitions.filter(isRecent))),
  );
  return {
    state: putEntries(putChunks(createLabState(), chunks), storage.listJournalEntries()),
    unloadedPartitions: partitions.filter((partition) => !isRecent(partition)),
  };
}

/** Returns the water readings of `seriesKeys` in `partitions`. */
export async function readReadingSeries(
  storage: LabStorage,
  partitions: readonly Partition[],
  seriesKeys: readonly string[],
): Promise<Chunk[]> {
  const chunks = await storage.readChunks(
    listPartitionChunkNames(partitions.filter((partition) => partition.type === 'waterReading')),
  );
  return filterRows(chunks, (row) => seriesKeys.includes(getReadingSeriesKey(row as WaterReading)));
}

/** Returns the events of `stocks` in `partitions`, and their closed assignments. */
export async function readStockHistories(
  storage: LabStorage,
  partitions: readonly Partition[],
  stocks: readonly Stock[],
  checkpoint?: Checkpoint,
): Promise<Chunk[]> {
  const chunks: Chunk[] = [];
  for (const [bucket, bucketStocks] of groupBy(stocks, (stock) => getBucket(stock.id))) {
    const chunkNames = partitions
      .filter((partition) => canHoldHistory(partition, bucketStocks))
      .map(({ type, quarter }) => formatChunkName(type, quarter, bucket));
    const stockIds = new Set(bucketStocks.map((stock) => stock.id));
    const bucketChunks = await storage.readChunks(chunkNames);
    chunks.push(...filterRows(bucketChunks, (row) => stockIds.has((row as HistoryRow).stockId)));
    await checkpoint?.();
  }
  return chunks;
}

/** Returns events that belong to no stock. */
export async function readEvents(
  storage: LabStorage,
  events: RequiredEvents['events'],
): Promise<Chunk[]> {
  const chunkNames = new Set(events.map(({ type, at }) => getMonthlyChunkName(type, at)));
  const eventIds = new Set(events.map((event) => event.id));
  return filterRows(await storage.readChunks([...chunkNames]), (row) => eventIds.has(row.id));
}

/** A row that `state` already has is at least as new as the stored one, and is kept. */
export function putMissingRows(state: LabState, chunks: readonly Chunk[]): LabState {
  return putChunks(
    state,
    filterRows(chunks, (row, type) => !state[type].get(row.id)),
  );
}

/** Writes each table once, since one large write is cheaper than many small ones. */
function putChunks(state: LabState, chunks: readonly Chunk[]): LabState {
  let nextState = state;
  for (const [type, [firstChunk, ...laterChunks]] of groupBy(chunks, (chunk) => chunk.type)) {
    // `concat` copies whole arrays, whereas `flatMap` visits each row.
    const rows = firstChunk.rows.concat(...laterChunks.map((chunk) => chunk.rows));
    nextState = putRows(nextState, type, rows);
  }
  return nextState;
}

function filterRows(
  chunks: readonly Chunk[],
  isIncluded: (row: Entry['data'], type: EntryType) => boolean,
): Chunk[] {
  return chunks.map(({ type, rows }) => ({
    type,
    rows: rows.filter((row) => isIncluded(row, type)),
  }));
}

function canHoldHistory({ type, timeRange }: Partition, stocks: readonly Stock[]): boolean {
  const isInPartition = ({ firstEventAt, lastEventAt }: Stock) =>
    firstEventAt !== null &&
    lastEventAt !== null &&
    firstEventAt < timeRange.end &&
    lastEventAt >= timeRange.start;
  return STOCK_HISTORY_TYPES.has(type) && stocks.some(isInPartition);
}
