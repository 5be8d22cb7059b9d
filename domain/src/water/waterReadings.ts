import { isInTimeRange, type TimeRange } from '../dates';
import {
  WATER_PARAMS,
  type Rack,
  type WaterParam,
  type WaterReading,
  type WaterSystem,
} from '../model';
import { compareStrings } from '../search';
import type { LabState, OrderedIndex, TableIndex } from '../state';

/** What a reading is taken from. */
export type WaterSource = Rack | WaterSystem;

export function getReadingSourceId({ rackId, waterSystemId }: WaterReading): string {
  return rackId ?? waterSystemId ?? '';
}

/** Also finds a deleted source, which old readings still name. */
export function findWaterSource(
  state: LabState,
  sourceId: string | null | undefined,
): WaterSource | undefined {
  return state.rack.get(sourceId) ?? state.waterSystem.get(sourceId);
}

/** Orders readings by measurement time, then by time of entry; never by arrival. */
export function compareReadings(first: WaterReading, second: WaterReading): number {
  return (
    compareStrings(first.at, second.at) ||
    compareStrings(first.enteredAt, second.enteredAt) ||
    compareStrings(first.id, second.id)
  );
}

export function findNewestReading(
  readings: readonly (WaterReading | undefined)[],
): WaterReading | undefined {
  let newestReading: WaterReading | undefined;
  for (const reading of readings) {
    if (reading && (!newestReading || compareReadings(reading, newestReading) > 0))
      newestReading = reading;
  }
  return newestReading;
}

function getSeriesKey(sourceId: string, param: WaterParam): string {
  return `${sourceId}/${param}`;
}

/** A series is the readings of one parameter from one source. */
export function getReadingSeriesKey(reading: WaterReading): string {
  return getSeriesKey(getReadingSourceId(reading), reading.param);
}

const voidedReadings: TableIndex<WaterReading> = (reading) =>
  reading.voidedAt === null ? null : 'voided';

const unvoidedReadingsBySeries: OrderedIndex<WaterReading> = {
  getKeys: (reading) => (reading.voidedAt === null ? getReadingSeriesKey(reading) : null),
  compare: compareReadings,
};

/** A rack has its own readings and those of its water system. */
function listSeriesKeys(state: LabState, sourceId: string, param: WaterParam): string[] {
  const waterSystemId = state.rack.get(sourceId)?.waterSystemId;
  const sourceIds = waterSystemId ? [sourceId, waterSystemId] : [sourceId];
  return sourceIds.map((id) => getSeriesKey(id, param));
}

/** Returns the newest unvoided reading of `param` that applies to a rack or a water system. */
export function findLatestReading(
  state: LabState,
  sourceId: string,
  param: WaterParam,
): WaterReading | undefined {
  return findNewestReading(
    listSeriesKeys(state, sourceId, param).map((key) =>
      state.waterReading.findLastBy(unvoidedReadingsBySeries, key),
    ),
  );
}

/** Returns `findLatestReading` of each parameter that has one. */
export function listLatestReadings(state: LabState, sourceId: string): WaterReading[] {
  return WATER_PARAMS.flatMap((param) => findLatestReading(state, sourceId, param) ?? []);
}

/** Returns the keys of the series whose newest `readingCount` loaded readings are all voided. */
export function listVoidedSeriesKeys(state: LabState, readingCount: number): string[] {
  const countsByKey = new Map<string, number>();
  for (const reading of state.waterReading.findBy(voidedReadings, 'voided')) {
    const key = getReadingSeriesKey(reading);
    const latestReading = state.waterReading.findLastBy(unvoidedReadingsBySeries, key);
    if (!latestReading || compareReadings(reading, latestReading) > 0)
      countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  }
  return [...countsByKey].filter(([, count]) => count >= readingCount).map(([key]) => key);
}

interface ReadingFilter {
  timeRange: TimeRange;
  /** Null is every source. */
  sourceId: string | null;
  /** Null is every parameter. */
  param: WaterParam | null;
}

/** Returns the loaded readings that match, voided ones included, newest first. */
export function listReadings(
  state: LabState,
  { timeRange, sourceId, param }: ReadingFilter,
): WaterReading[] {
  const params: readonly WaterParam[] = param === null ? WATER_PARAMS : [param];
  const readings =
    sourceId === null
      ? state.waterReading.getAll().filter((reading) => params.includes(reading.param))
      : params
          .flatMap((seriesParam) => listSeriesKeys(state, sourceId, seriesParam))
          .flatMap((key) => state.waterReading.findBy(getReadingSeriesKey, key));
  return readings
    .filter((reading) => isInTimeRange(reading.at, timeRange))
    .sort((first, second) => compareReadings(second, first));
}
