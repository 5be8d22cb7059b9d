import { countDaysBetween, getCalendarDate } from '../dates';
import { listRacks } from '../facility';
import type { Lab, WaterReading } from '../model';
import { getLab, memoizeByObject, type LabState } from '../state';
import { isOutOfRange, type WaterMeasurement } from './waterRanges';
import { findLatestReading, findNewestReading, listLatestReadings } from './waterReadings';

/** A reading older than this no longer shows that the water is fine. */
export const MAX_READING_AGE_DAYS = 7;

interface RackWaterStatus {
  /** `stale`: no reading in `MAX_READING_AGE_DAYS`. An `alert` holds however old its reading is. */
  kind: 'alert' | 'ok' | 'stale' | 'noReadings';
  /** The latest readings that are out of range, in the order of `WATER_PARAMS`. */
  alertReadings: WaterReading[];
}

interface WaterAlert {
  reading: WaterReading;
  /** Several racks share the alert of a water system's reading. */
  rackIds: string[];
}

/** A time zone conversion is slow, and a floor plan needs one per rack after every save. */
const getReadingDateLookup = memoizeByObject(({ timeZone }: Lab) =>
  memoizeByObject(({ at }: WaterReading) => getCalendarDate(at, timeZone)),
);

export function isReadingStale(state: LabState, reading: WaterReading, today: string): boolean {
  const date = getReadingDateLookup(getLab(state))(reading);
  return countDaysBetween(date, today) > MAX_READING_AGE_DAYS;
}

/** Returns the latest readings of a rack or a water system that are out of range. */
export function listAlertReadings(state: LabState, sourceId: string): WaterReading[] {
  return listLatestReadings(state, sourceId).filter((reading) => isOutOfRange(state, reading));
}

/** Returns the newest unvoided reading of any parameter. */
export function findLastReading(state: LabState, sourceId: string): WaterReading | undefined {
  return findNewestReading(listLatestReadings(state, sourceId));
}

export function getRackWaterStatus(
  state: LabState,
  rackId: string,
  today: string,
): RackWaterStatus {
  const readings = listLatestReadings(state, rackId);
  const alertReadings = readings.filter((reading) => isOutOfRange(state, reading));
  const lastReading = findNewestReading(readings);
  if (!lastReading) return { kind: 'noReadings', alertReadings };
  if (alertReadings.length > 0) return { kind: 'alert', alertReadings };
  return { kind: isReadingStale(state, lastReading, today) ? 'stale' : 'ok', alertReadings };
}

/** Returns one alert per out-of-range reading that is the latest for a rack, in floor-plan order. */
export function listWaterAlerts(state: LabState): WaterAlert[] {
  const alertsByReadingId = new Map<string, WaterAlert>();
  for (const rack of listRacks(state)) {
    for (const reading of listAlertReadings(state, rack.id)) {
      const alert = alertsByReadingId.get(reading.id) ?? { reading, rackIds: [] };
      alert.rackIds.push(rack.id);
      alertsByReadingId.set(reading.id, alert);
    }
  }
  return [...alertsByReadingId.values()];
}

/** Whether `measurement`, taken at `at` (null is now), would end an alert of `sourceId`. */
export function wouldClearAlert(
  state: LabState,
  sourceId: string,
  measurement: WaterMeasurement,
  at: string | null,
): boolean {
  const latestReading = findLatestReading(state, sourceId, measurement.param);
  if (!latestReading || (at !== null && at < latestReading.at)) return false;
  return isOutOfRange(state, latestReading) && !isOutOfRange(state, measurement);
}
