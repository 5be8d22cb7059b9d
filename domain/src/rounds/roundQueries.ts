import { groupBy } from '../collections';
import { getTimeRange, isInTimeRange } from '../dates';
import type { HealthEvent, RoundEvent } from '../model';
import { compareStrings } from '../search';
import { getLab, listUnvoidedEvents, type LabState, type Table, type TableIndex } from '../state';

type DatedEvent = Pick<RoundEvent, 'id' | 'at' | 'voidedAt'>;

/** Returns the unvoided events of `table` on the calendar date `date`, oldest first. */
function listEventsOnDate<Event extends DatedEvent>(
  table: Table<Event>,
  date: string,
  timeZone: string,
): Event[] {
  const timeRange = getTimeRange({ from: date, to: date }, timeZone);
  return listUnvoidedEvents(table, timeRange).sort((first, second) =>
    compareStrings(first.at, second.at),
  );
}

/** Returns the unvoided signatures of `date` by rack ID. Its keys are the racks that were checked. */
export function getRackSignatures(state: LabState, date: string): Map<string, RoundEvent[]> {
  const signatures = listEventsOnDate(state.roundEvent, date, getLab(state).timeZone);
  return groupBy(signatures, (signature) => signature.rackId);
}

const voidedSignaturesByRackId: TableIndex<RoundEvent> = (signature) =>
  signature.voidedAt === null ? null : signature.rackId;

export function listVoidedSignatures(state: LabState, rackId: string, date: string): RoundEvent[] {
  const timeRange = getTimeRange({ from: date, to: date }, getLab(state).timeZone);
  return state.roundEvent
    .findBy(voidedSignaturesByRackId, rackId)
    .filter((signature) => isInTimeRange(signature.at, timeRange));
}

/** Returns the unvoided deaths and sickness of `date`, oldest first. */
export function listFindings(state: LabState, date: string): HealthEvent[] {
  return listEventsOnDate(state.healthEvent, date, getLab(state).timeZone);
}

/** Returns `listFindings` by the ID of the rack on which each was found; under '' if none. */
export function getRackFindings(state: LabState, date: string): Map<string, HealthEvent[]> {
  return groupBy(listFindings(state, date), (finding) => finding.rackId ?? '');
}
