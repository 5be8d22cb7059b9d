import { groupBy } from '@tankside/domain/collections';
import type { Entry, EntryType, WaterReading } from '@tankside/domain/model';
import { createLabState, putEntries, putRows, type LabState } from '@tankside/domain/state';
import type { RequiredEvents } from '@tankside/domain/sync';
import { getReadingSeriesKey } from '@tankside/domain/water';
import { subDays } from 'date-fns/subDays';

import {
  getChunkPeriod,
  getChunkType,
  getMonthlyChunkName,
  getPeriod,
  getStockHistoryChunkName,
  isPeriodInTimeRange,
  listEventPeriods,
} from '../storage/chunks';
import type { Chunk, LabStorage } from '../storage/LabStorage';

const RECENT_EVENT_DAYS = 35;
const STOCK_HISTORY_TYPES = ['healthEvent', 'countEvent', 'tankAssignment'] as const;

/** The confirmed rows in memory. They always include the rows of the journal. */
export interface ConfirmedData {
  state: LabState;
  /** The quarters of which `state` may lack events. */
  unloadedPeriods: readonly string[];
  /** The series of water readings that `state` has in full. */
  loadedSeriesKeys: readonly string[];
}

/** Reads the records, apart from older closed assignments, and the recent events. */
export async function readRecentData(storage: LabStorage, now: string): Promise<ConfirmedData> {
  const firstPeriod = getPeriod(subDays(now, RECENT_EVENT_DAYS).toISOString());
  const chunkNames = storage.listChunkNames();
  const unloadedPeriods = listEventPeriods(chunkNames).filter((period) => period < firstPeriod);
  const chunks = await storage.readChunks(
    chunkNames.filter((name) => !unloadedPeriods.includes(getChunkPeriod(name))),
  );
  const state = putEntries(putChunks(createLabState(), chunks), storage.listJournalEntries());
  return { state, unloadedPeriods, loadedSeriesKeys: [] };
}

export function readPeriods(storage: LabStorage, periods: readonly string[]): Promise<Chunk[]> {
  return storage.readChunks(
    storage.listChunkNames().filter((name) => periods.includes(getChunkPeriod(name))),
  );
}

/** Returns the water readings of `seriesKeys` in `periods`. */
export async function readReadingSeries(
  storage: LabStorage,
  periods: readonly string[],
  seriesKeys: readonly string[],
): Promise<Chunk[]> {
  const chunkNames = storage
    .listChunkNames()
    .filter(
      (name) => getChunkType(name) === 'waterReading' && periods.includes(getChunkPeriod(name)),
    );
  const isInSeries = (row: Entry['data']) =>
    seriesKeys.includes(getReadingSeriesKey(row as WaterReading));
  const chunks = await storage.readChunks(chunkNames);
  return chunks.map(({ type, rows }) => ({ type, rows: rows.filter(isInSeries) }));
}

/** Returns only the required events and the stocks' closed assignments; their chunks hold more. */
export async function readRequiredEvents(
  storage: LabStorage,
  confirmed: ConfirmedData,
  { stockIds, events }: RequiredEvents,
): Promise<Chunk[]> {
  const chunkNames = new Set([
    ...stockIds.flatMap((stockId) => listStockChunkNames(confirmed, stockId)),
    ...events.map(({ type, at }) => getMonthlyChunkName(type, at)),
  ]);
  if (chunkNames.size === 0) return [];

  const requiredIds = new Set([...stockIds, ...events.map((event) => event.id)]);
  const isRequired = (row: Entry['data']) =>
    requiredIds.has(('stockId' in row && row.stockId) || row.id);
  const chunks = await storage.readChunks([...chunkNames]);
  return chunks.map(({ type, rows }) => ({ type, rows: rows.filter(isRequired) }));
}

/** A row that `state` already has is at least as new as the stored one, and is kept. */
export function putMissingRows(state: LabState, chunks: readonly Chunk[]): LabState {
  return putChunks(
    state,
    chunks.map(({ type, rows }) => ({
      type,
      rows: rows.filter((row) => !state[type].get(row.id)),
    })),
  );
}

/** Writes each table once, since one large write is cheaper than many small ones. */
function putChunks(state: LabState, chunks: readonly Chunk[]): LabState {
  let nextState = state;
  for (const [type, typeChunks] of groupBy(chunks, (chunk) => chunk.type)) {
    const rows = typeChunks.flatMap((chunk) => chunk.rows);
    nextState = putRows(nextState, type as EntryType, rows);
  }
  return nextState;
}

function listStockChunkNames({ state, unloadedPeriods }: ConfirmedData, stockId: string): string[] {
  const { firstEventAt: start, lastEventAt: end } = state.stock.get(stockId) ?? {};
  if (!start || !end) return [];
  return unloadedPeriods
    .filter((period) => isPeriodInTimeRange(period, { start, end }))
    .flatMap((period) =>
      STOCK_HISTORY_TYPES.map((type) => getStockHistoryChunkName(type, period, stockId)),
    );
}
