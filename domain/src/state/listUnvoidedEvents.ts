import { addCalendarDays, isInTimeRange, type TimeRange } from '../dates';
import type { Table, TableIndex } from './Table';

interface VoidableRow {
  id: string;
  at: string;
  voidedAt: string | null;
}

function getUtcDate(timestamp: string): string {
  return timestamp.slice(0, 10);
}

const unvoidedEventsByUtcDate: TableIndex<VoidableRow> = (event) =>
  event.voidedAt === null ? getUtcDate(event.at) : null;

/** Returns the loaded, unvoided events of `table` in `timeRange`, in no particular order. */
export function listUnvoidedEvents<Event extends VoidableRow>(
  table: Table<Event>,
  timeRange: TimeRange,
): Event[] {
  const utcDates: string[] = [];
  for (
    let date = getUtcDate(timeRange.start);
    date < timeRange.end;
    date = addCalendarDays(date, 1)
  )
    utcDates.push(date);
  return utcDates
    .flatMap((date) => table.findBy(unvoidedEventsByUtcDate, date))
    .filter((event) => isInTimeRange(event.at, timeRange));
}
