import { countDaysBetween, formatZonedTime, getCalendarDate } from '@tankside/domain/dates';
import { differenceInMinutes, format, formatDistanceStrict, parseISO } from 'date-fns';

/** What it takes to show a timestamp in the lab's time. `useLabCalendar` returns it. */
export interface LabCalendar {
  today: string;
  timeZone: string;
}

/** Returns `8 Jun 2026` for a calendar date. */
export function formatDate(date: string): string {
  return format(parseISO(date), 'd MMM yyyy');
}

/** Returns `8 Jun` for a calendar date. */
export function formatShortDate(date: string): string {
  return format(parseISO(date), 'd MMM');
}

/** Returns `Today`, `Yesterday`, `5 Jan`, or the full date if it is half a year away or more. */
export function formatRelativeDate(date: string, today: string): string {
  const ageDays = countDaysBetween(date, today);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  return Math.abs(ageDays) < 180 ? formatShortDate(date) : formatDate(date);
}

/** Returns `08:40`. */
export function formatTime(timestamp: string, timeZone: string): string {
  return formatZonedTime(timestamp, timeZone, 'HH:mm');
}

/** Returns `['2027-01-08', '08:40']`, for the date and time columns of an export. */
export function splitTimestamp(timestamp: string, timeZone: string): string[] {
  return formatZonedTime(timestamp, timeZone, 'yyyy-MM-dd HH:mm').split(' ');
}

/** Returns `Today 08:40` or `5 Jan 08:40`. */
export function formatTimestamp(timestamp: string, { today, timeZone }: LabCalendar): string {
  return `${formatRelativeDate(getCalendarDate(timestamp, timeZone), today)} ${formatTime(timestamp, timeZone)}`;
}

/** Returns `just now` or `5 minutes ago`. */
export function formatElapsedTime(timestamp: string, now: Date): string {
  if (differenceInMinutes(now, timestamp) < 1) return 'just now';
  return formatDistanceStrict(timestamp, now, { addSuffix: true });
}
