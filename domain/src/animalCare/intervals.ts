import { endOfISOWeek, endOfMonth, endOfYear, formatISO, parseISO } from 'date-fns';

import type { ProtocolStats } from '../api';
import { addCalendarDays, countDaysBetween, type DateRange } from '../dates';

type IntervalUnit = ProtocolStats['intervalUnit'];

const MAX_WEEKLY_DAY_COUNT = 100;
const MAX_MONTHLY_DAY_COUNT = 731;

const INTERVAL_END_FUNCTIONS = { week: endOfISOWeek, month: endOfMonth, year: endOfYear };

export function getIntervalUnit({ from, to }: DateRange): IntervalUnit {
  const dayCount = countDaysBetween(from, to) + 1;
  if (dayCount <= MAX_WEEKLY_DAY_COUNT) return 'week';
  return dayCount <= MAX_MONTHLY_DAY_COUNT ? 'month' : 'year';
}

/** Divides `range` at each calendar boundary of `unit`. */
export function splitDateRange(range: DateRange, unit: IntervalUnit): DateRange[] {
  const intervals: DateRange[] = [];
  let { from } = range;
  while (from <= range.to) {
    const end = formatISO(INTERVAL_END_FUNCTIONS[unit](parseISO(from)), { representation: 'date' });
    intervals.push({ from, to: end < range.to ? end : range.to });
    from = addCalendarDays(end, 1);
  }
  return intervals;
}
