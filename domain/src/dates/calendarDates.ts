import { addDays, differenceInCalendarDays, formatISO, parseISO } from 'date-fns';

import { memoizeByText } from '../collections';
import { formatZonedTime, parseZonedTime } from './timeZones';

/** Calendar dates; both ends are included. */
export interface DateRange {
  from: string;
  to: string;
}

/** Timestamps; `start` is included and `end` is not. */
export interface TimeRange {
  start: string;
  end: string;
}

const EPOCH_DATE = parseISO('1970-01-01');

/** Lists compute an age per row, and a lab has few distinct dates. */
const getEpochDay = memoizeByText((date) => differenceInCalendarDays(parseISO(date), EPOCH_DATE));

/** Returns the number of calendar days from `startDate` to `endDate`; an age, for a birth date. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return getEpochDay(endDate) - getEpochDay(startDate);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

/** Returns the calendar date of `timestamp` in `timeZone`. For many events, use `getTimeRange`. */
export function getCalendarDate(timestamp: string, timeZone: string): string {
  return formatZonedTime(timestamp, timeZone, 'yyyy-MM-dd');
}

/** A time zone conversion is slow, and screens ask for the same few days after every save. */
const getDayStartLookup = memoizeByText((timeZone) =>
  memoizeByText((date) => computeDayStart(date, timeZone)),
);

/** Returns the first timestamp of `date` in `timeZone`. */
export function getDayStart(date: string, timeZone: string): string {
  return getDayStartLookup(timeZone)(date);
}

function computeDayStart(date: string, timeZone: string): string {
  const midnight = parseZonedTime(`${date}T00:00:00`, timeZone);
  if (getCalendarDate(midnight, timeZone) === date) return midnight;
  // Daylight saving time skips midnight on this date.
  return parseZonedTime(`${date}T01:00:00`, timeZone);
}

export function getTimeRange({ from, to }: DateRange, timeZone: string): TimeRange {
  return { start: getDayStart(from, timeZone), end: getDayStart(addCalendarDays(to, 1), timeZone) };
}

export function isInTimeRange(timestamp: string, { start, end }: TimeRange): boolean {
  return timestamp >= start && timestamp < end;
}

/** Returns the `dayCount` days that end with `today`. */
export function getRecentDateRange(today: string, dayCount: number): DateRange {
  return { from: addCalendarDays(today, 1 - dayCount), to: today };
}
