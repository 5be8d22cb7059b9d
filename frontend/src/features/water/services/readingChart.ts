import {
  addCalendarDays,
  getDayStart,
  getRecentDateRange,
  getTimeRange,
} from '@tankside/domain/dates';
import type { WaterParam, WaterReading } from '@tankside/domain/model';
import { getLab, type LabState } from '@tankside/domain/state';
import { getWaterRange, isOutOfRange, listReadings } from '@tankside/domain/water';

import type { LinePoint, RangeLineData } from '@/components/charts';
import { formatShortDate } from '@/utils';

import { formatWaterRange } from './waterText';

export const CHART_DAY_COUNT = 30;
const TICK_DAY_OFFSETS = [0, 7, 14, 21, 28];

interface ReadingChart {
  /** Newest first, voided ones included. */
  readings: WaterReading[];
  data: RangeLineData<LinePoint & { reading: WaterReading }>;
}

export function getReadingChart(
  state: LabState,
  sourceId: string,
  param: WaterParam,
  today: string,
): ReadingChart {
  const { timeZone } = getLab(state);
  const dateRange = getRecentDateRange(today, CHART_DAY_COUNT);
  const timeRange = getTimeRange(dateRange, timeZone);
  const readings = listReadings(state, { timeRange, sourceId, param });
  const { min, max } = getWaterRange(state, param);

  const points = readings
    .filter((reading) => reading.voidedAt === null)
    .reverse()
    .map((reading) => ({
      key: reading.id,
      x: Date.parse(reading.at),
      y: reading.value,
      isFlagged: isOutOfRange(state, reading),
      reading,
    }));
  const xTicks = TICK_DAY_OFFSETS.map((dayOffset) => {
    const date = addCalendarDays(dateRange.from, dayOffset);
    return { x: Date.parse(getDayStart(date, timeZone)), label: formatShortDate(date) };
  });
  const band = { min, max, label: `Range ${formatWaterRange({ min, max })}` };
  const xDomain = [Date.parse(timeRange.start), Date.parse(timeRange.end)] as const;
  return { readings, data: { points, band, xDomain, xTicks } };
}
