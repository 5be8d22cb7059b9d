import type { WaterReading } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';
import {
  findWaterSource,
  getReadingSourceId,
  getWaterLevel,
  getWaterRange,
  MAX_READING_AGE_DAYS,
  type WaterLevel,
  type WaterRange,
} from '@tankside/domain/water';

import { formatMeasurement } from '@/components/lab';
import type { PillProps } from '@/components/ui';
import { formatNumber, formatTimestamp, type LabCalendar } from '@/utils';

export const STALE_WATER_MESSAGE = `No water reading in the last ${MAX_READING_AGE_DAYS} days.`;

export const LEVEL_APPEARANCES: Record<WaterLevel, Required<PillProps>> = {
  low: { label: 'Too low', icon: 'arrow-down', tone: 'error' },
  inRange: { label: 'In range', icon: 'checkmark', tone: 'success' },
  high: { label: 'Too high', icon: 'arrow-up', tone: 'error' },
};

/** Returns `6.8–7.8`. */
export function formatWaterRange({ min, max }: WaterRange): string {
  return `${formatNumber(min)}–${formatNumber(max)}`;
}

export function getReadingSourceName(state: LabState, reading: WaterReading): string {
  return findWaterSource(state, getReadingSourceId(reading))?.name ?? '';
}

/** Returns `today 08:40` or `5 Jan 08:40`, for the middle of a sentence. */
export function formatReadingTime({ at }: WaterReading, calendar: LabCalendar): string {
  return formatTimestamp(at, calendar).replace(/^[A-Z]/, (letter) => letter.toLowerCase());
}

/** Describes an out-of-range reading: `pH 8.2 on Rack C`, and how it misses the range. */
export function describeWaterAlert(
  state: LabState,
  reading: WaterReading,
  calendar: LabCalendar,
): { title: string; detail: string } {
  const direction = getWaterLevel(state, reading) === 'low' ? 'Below' : 'Above';
  const rangeText = formatWaterRange(getWaterRange(state, reading.param));
  return {
    title: `${formatMeasurement(reading)} on ${getReadingSourceName(state, reading)}`,
    detail: `${direction} the range of ${rangeText}, read ${formatReadingTime(reading, calendar)}`,
  };
}
