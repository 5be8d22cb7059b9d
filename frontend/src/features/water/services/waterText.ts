import { getCalendarDate } from '@tankside/domain/dates';
import { getQualifiedRackName } from '@tankside/domain/facility';
import type { WaterParam, WaterReading } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';
import {
  findWaterSource,
  getReadingSourceId,
  getWaterLevel,
  getWaterRange,
  MAX_READING_AGE_DAYS,
  type WaterLevel,
  type WaterRange,
  type WaterSource,
} from '@tankside/domain/water';

import { formatMeasurement, WATER_PARAM_UNITS } from '@/components/lab';
import type { PillProps } from '@/components/ui';
import {
  formatNumber,
  formatRelativeDate,
  formatTime,
  lowerFirstLetter,
  type LabCalendar,
} from '@/utils';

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

/** Returns `0–50 mg/L`. */
export function formatWaterRangeWithUnit(param: WaterParam, range: WaterRange): string {
  return `${formatWaterRange(range)} ${WATER_PARAM_UNITS[param]}`.trim();
}

export function getSourceName(state: LabState, source: WaterSource): string {
  return 'roomId' in source ? getQualifiedRackName(state, source) : source.name;
}

export function getReadingSourceName(state: LabState, reading: WaterReading): string {
  const source = findWaterSource(state, getReadingSourceId(reading));
  return source ? getSourceName(state, source) : '';
}

/** Returns `today at 08:40` or `5 Jan at 08:40`, for the middle of a sentence. */
export function formatReadingTime({ at }: WaterReading, { today, timeZone }: LabCalendar): string {
  const dateText = formatRelativeDate(getCalendarDate(at, timeZone), today);
  return `${lowerFirstLetter(dateText)} at ${formatTime(at, timeZone)}`;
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
