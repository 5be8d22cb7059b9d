import { groupBy } from '@tankside/domain/collections';
import type { TimeRange } from '@tankside/domain/dates';
import type { EntryType, EventType } from '@tankside/domain/model';

import { CURRENT_PERIOD, parseChunkName, STOCK_HISTORY_TYPES } from './chunks';

/** The chunks of one type that load together by time: a quarter of stock history, or else a month. */
export interface Partition {
  type: EntryType;
  quarter: string;
  timeRange: TimeRange;
  chunkNames: readonly string[];
}

/** Separates the chunks of `CURRENT_PERIOD`, and groups the others. */
export function partitionChunks(allChunkNames: readonly string[]) {
  const currentChunkNames: string[] = [];
  const partitions: Partition[] = [];
  const removeBucket = (chunkName: string) => chunkName.slice(0, chunkName.lastIndexOf('/'));
  for (const chunkNames of groupBy(allChunkNames, removeBucket).values()) {
    const { type, period } = parseChunkName(chunkNames[0]);
    if (period === CURRENT_PERIOD) currentChunkNames.push(...chunkNames);
    else if (STOCK_HISTORY_TYPES.has(type)) partitions.push(createQuarterPartition(chunkNames));
    else partitions.push(...chunkNames.map(createMonthPartition));
  }
  return { currentChunkNames, partitions };
}

/** Closed assignments are found with the count events, which opened them. */
export function findPartitions(
  partitions: readonly Partition[],
  { start, end }: TimeRange,
  eventTypes: readonly EventType[],
): Partition[] {
  const types = new Set<EntryType>(eventTypes);
  if (types.has('countEvent')) types.add('tankAssignment');
  return partitions.filter(
    ({ type, timeRange }) => types.has(type) && timeRange.start < end && timeRange.end > start,
  );
}

export function listPartitionChunkNames(partitions: readonly Partition[]): string[] {
  return partitions.flatMap((partition) => partition.chunkNames);
}

function createQuarterPartition(chunkNames: [string, ...string[]]): Partition {
  const { type, period: quarter } = parseChunkName(chunkNames[0]);
  const lastMonthNumber = Number(quarter.slice(-1)) * 3;
  const timeRange = getMonthsTimeRange(quarter, lastMonthNumber - 2, lastMonthNumber);
  return { type, quarter, timeRange, chunkNames };
}

function createMonthPartition(chunkName: string): Partition {
  const { type, period: quarter, bucket: monthNumber } = parseChunkName(chunkName);
  const timeRange = getMonthsTimeRange(quarter, monthNumber, monthNumber);
  return { type, quarter, timeRange, chunkNames: [chunkName] };
}

/** Both months are in the year of `quarter`, and January is 1. */
function getMonthsTimeRange(
  quarter: string,
  firstMonthNumber: number,
  lastMonthNumber: number,
): TimeRange {
  const year = Number(quarter.slice(0, 4));
  return {
    start: new Date(Date.UTC(year, firstMonthNumber - 1)).toISOString(),
    end: new Date(Date.UTC(year, lastMonthNumber)).toISOString(),
  };
}
