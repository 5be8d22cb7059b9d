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

export interface Chunk {
  type: EntryType;
  rows: Entry['data'][];
}

/** The period of the chunks that every start-up loads. Any other period is a UTC quarter. */
export const CURRENT_PERIOD = 'current';
const BUCKET_COUNT = 64;
const BUCKETED_RECORD_TYPES = new Set<EntryType>(['stock', 'tank', 'tankAssignment', 'cross']);

/** In a quarter, the bucket of these types is that of the stock. That of other events is the month. */
export const STOCK_HISTORY_TYPES = new Set<EntryType>([
  'healthEvent',
  'countEvent',
  'tankAssignment',
]);

export function getChunkName(entry: Entry): string {
  const { type, data } = entry;
  if (type === 'healthEvent' || type === 'countEvent') {
    return formatChunkName(type, getQuarter(data.at), getBucket(data.stockId));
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

/** The chunk with a copy of `listRetainedEvents`. */
export function getRetainedEventChunkName(type: EntryType): string {
  return formatChunkName(type, CURRENT_PERIOD, 0);
}

/** For the events that are not loaded by stock. */
export function getMonthlyChunkName(type: EntryType, at: string): string {
  return formatChunkName(type, getQuarter(at), getMonthNumber(at));
}

export function formatChunkName(type: EntryType, period: string, bucket: number): string {
  return `${type}/${period}/${bucket}`;
}

export function parseChunkName(chunkName: string) {
  const [type, period, bucket] = chunkName.split('/') as [EntryType, string, string];
  return { type, period, bucket: Number(bucket) };
}

/** The last byte of a UUID is random, so it serves as the hash. */
export function getBucket(id: string): number {
  return Number.parseInt(id.slice(-2), 16) % BUCKET_COUNT;
}

function getRecordChunkName(type: EntryType, id: string): string {
  return formatChunkName(type, CURRENT_PERIOD, BUCKETED_RECORD_TYPES.has(type) ? getBucket(id) : 0);
}

/** It has the quarter and the bucket of the event that opened the assignment, so both load together. */
function getClosedAssignmentChunkName({ from, stockId }: TankAssignment): string {
  return formatChunkName('tankAssignment', getQuarter(from), getBucket(stockId));
}

/** Returns the UTC quarter of `timestamp`, such as `2026Q4`. */
function getQuarter(timestamp: string): string {
  return `${timestamp.slice(0, 4)}Q${Math.ceil(getMonthNumber(timestamp) / 3)}`;
}

function getMonthNumber(timestamp: string): number {
  return Number(timestamp.slice(5, 7));
}
