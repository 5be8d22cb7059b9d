import type { TimeRange } from '@tankside/domain/dates';
import {
  isEventEntry,
  type Entry,
  type EntryType,
  type TankAssignment,
} from '@tankside/domain/model';

/*
 * A chunk holds rows of one type. Its name is `TYPE/PERIOD/BUCKET`, such as `stock/current/7` or
 * `healthEvent/2026Q4/19`.
 */

/** The period of the chunks that every start-up loads. */
const CURRENT_PERIOD = 'current';
const BUCKET_COUNT = 64;
const BUCKETED_RECORD_TYPES = new Set<EntryType>(['stock', 'tank', 'tankAssignment', 'cross']);

/** The chunk with a copy of `listRetainedEvents`. */
export function getRetainedEventChunkName(type: EntryType): string {
  return `${type}/${CURRENT_PERIOD}/0`;
}

/** Returns the UTC quarter of `timestamp`, such as `2026Q4`. Periods compare as strings. */
export function getPeriod(timestamp: string): string {
  return `${timestamp.slice(0, 4)}Q${Math.ceil(getMonth(timestamp) / 3)}`;
}

export function isPeriodInTimeRange(period: string, { start, end }: TimeRange): boolean {
  return period >= getPeriod(start) && period <= getPeriod(end);
}

export function getChunkName(entry: Entry): string {
  const { type, data } = entry;
  if (type === 'healthEvent' || type === 'countEvent') {
    return getStockHistoryChunkName(type, getPeriod(data.at), data.stockId);
  }
  if (isEventEntry(entry)) return getMonthlyChunkName(type, entry.data.at);
  // A closed assignment has count 0, unless it is a discrepancy. Only a full fold reads it.
  if (type === 'tankAssignment' && data.count === 0) return getClosedAssignmentChunkName(data);
  return getRecordChunkName(type, data.id);
}

/** Returns every chunk that a version of the row can be in. */
export function listPossibleChunkNames(entry: Entry): string[] {
  const { type, data } = entry;
  if (type !== 'tankAssignment') return [getChunkName(entry)];
  return [getRecordChunkName(type, data.id), getClosedAssignmentChunkName(data)];
}

function getRecordChunkName(type: EntryType, id: string): string {
  return `${type}/${CURRENT_PERIOD}/${BUCKETED_RECORD_TYPES.has(type) ? getBucket(id) : 0}`;
}

/** It has the period and the bucket of the event that opened the assignment, so both load together. */
function getClosedAssignmentChunkName({ from, stockId }: TankAssignment): string {
  return getStockHistoryChunkName('tankAssignment', getPeriod(from), stockId);
}

export function getStockHistoryChunkName(type: EntryType, period: string, stockId: string): string {
  return `${type}/${period}/${getBucket(stockId)}`;
}

/** For the events that are not loaded by stock. */
export function getMonthlyChunkName(type: EntryType, at: string): string {
  return `${type}/${getPeriod(at)}/${getMonth(at)}`;
}

export function getChunkType(chunkName: string): EntryType {
  return chunkName.slice(0, chunkName.indexOf('/')) as EntryType;
}

export function getChunkPeriod(chunkName: string): string {
  return chunkName.slice(chunkName.indexOf('/') + 1, chunkName.lastIndexOf('/'));
}

/** Returns the distinct quarters of `chunkNames`. */
export function listEventPeriods(chunkNames: readonly string[]): string[] {
  return [...new Set(chunkNames.map(getChunkPeriod))].filter((period) => period !== CURRENT_PERIOD);
}

function getMonth(timestamp: string): number {
  return Number(timestamp.slice(5, 7));
}

/** The last byte of a UUID is random, so it serves as the hash. */
function getBucket(id: string): number {
  return Number.parseInt(id.slice(-2), 16) % BUCKET_COUNT;
}
