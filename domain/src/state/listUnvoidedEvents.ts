import { addCalendarDays, isInTimeRange, type TimeRange } from '../dates';
import { byUtcDate } from './indexes';
import type { Table } from './Table';

interface VoidableRow {
  id: string;
  at: string;
  voidedAt: string | null;
}

/** Returns the loaded, unvoided events of `table` in `timeRange`, in no particular order. */
export function listUnvoidedEvents<Event extends VoidableRow>(
  table: Table<Event>,
  timeRange: TimeRange,
): Event[] {
  const firstDate = byUtcDate({ at: timeRange.start });
  const utcDates: string[] = [];
  for (let date = firstDate; date < timeRange.end; date = addCalendarDays(date, 1))
    utcDates.push(date);
  return utcDates
    .flatMap((date) => table.findBy(byUtcDate, date))
    .filter((event) => event.voidedAt === null && isInTimeRange(event.at, timeRange));
}
