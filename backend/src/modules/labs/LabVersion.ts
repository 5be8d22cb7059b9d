import { EVENT_TYPES, isEventEntry, type Entry } from '@tankside/domain/model';
import type { Cursor } from '@tankside/domain/server';
import { putEntries, Table, type LabState } from '@tankside/domain/state';

/** Every record of a lab at `head`, and some of its events. */
export interface LabVersion {
  head: Cursor;
  state: LabState;
  /** An upper bound of the events in `state`. */
  eventCount: number;
}

export function countEvents(entries: readonly Entry[]): number {
  return entries.filter(isEventEntry).length;
}

export function addEntries(
  { head, state, eventCount }: LabVersion,
  entries: readonly Entry[],
): LabVersion {
  return { head, state: putEntries(state, entries), eventCount: eventCount + countEvents(entries) };
}

export function removeEvents({ head, state }: LabVersion): LabVersion {
  const emptyTables = Object.fromEntries(EVENT_TYPES.map((type) => [type, Table.createEmpty()]));
  return { head, state: { ...state, ...emptyTables }, eventCount: 0 };
}
