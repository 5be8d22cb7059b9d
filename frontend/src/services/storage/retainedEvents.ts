import { groupBy } from '@tankside/domain/collections';
import type { Entry, EntryType, RoundEvent, WaterReading } from '@tankside/domain/model';
import { compareStrings } from '@tankside/domain/search';
import { compareReadings, getReadingSeriesKey } from '@tankside/domain/water';

/** The types of which start-up loads some events however old they are. */
export const RETAINED_EVENT_TYPES = ['waterReading', 'roundEvent'] as const;

/** More than one, so that voiding a retained event reveals the next without a read. */
export const RETAINED_EVENT_COUNT = 3;

/**
 * Returns the newest readings of each series, which decide the water alerts, or the first
 * signatures of each rack, from which its missed days are counted.
 */
export function listRetainedEvents(type: EntryType, rows: Entry['data'][]): Entry['data'][] {
  if (type === 'waterReading') {
    const newestFirst = [...(rows as WaterReading[])].sort(compareReadings).reverse();
    return listLeadingEvents(newestFirst, getReadingSeriesKey);
  }
  const oldestFirst = [...(rows as RoundEvent[])].sort((first, second) =>
    compareStrings(first.at, second.at),
  );
  return listLeadingEvents(oldestFirst, (signature) => signature.rackId);
}

/** Cuts each group after `RETAINED_EVENT_COUNT` unvoided events. Voided ones before the cut stay. */
function listLeadingEvents<Event extends WaterReading | RoundEvent>(
  events: readonly Event[],
  getKey: (event: Event) => string,
): Event[] {
  return [...groupBy(events, getKey).values()].flatMap((group) => {
    const lastEvent = group.filter((event) => event.voidedAt === null)[RETAINED_EVENT_COUNT - 1];
    return lastEvent ? group.slice(0, group.indexOf(lastEvent) + 1) : group;
  });
}
