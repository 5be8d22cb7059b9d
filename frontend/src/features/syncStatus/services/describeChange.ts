import { isEventEntry, type Entry, type EntryType, type EventType } from '@tankside/domain/model';
import { memoizeByObject, putEntries, type LabState } from '@tankside/domain/state';
import { parseChangeSet, type RecordEdit } from '@tankside/domain/sync';

import type { OutboxChange } from '@/store';

import { describeEvent } from './describeEvent';
import { describeRecordEdit, getEditVerb } from './describeRecordEdit';
import type { ChangeDescription, EntryDescription } from './EntryDescription';

export type ChangeEntry = RecordEdit | Entry<EventType>;
type Change = Pick<OutboxChange, 'changeSets'>;

/** A change is named after its entry of the lowest rank: a new stock, not the tank made for it. */
const TYPE_RANKS: Record<EntryType, number> = {
  transferEvent: 0,
  transfer: 1,
  stock: 2,
  voidEvent: 3,
  healthEvent: 3,
  countEvent: 3,
  waterReading: 3,
  roundEvent: 3,
  cross: 4,
  experiment: 4,
  bioTool: 4,
  waterSystem: 4,
  rack: 5,
  room: 6,
  tank: 6,
  tankAssignment: 6,
  strain: 6,
  protocol: 6,
  paramRange: 6,
  user: 6,
  lab: 6,
};

const UNREADABLE_CHANGE: ChangeDescription = {
  icon: 'help-outline',
  tone: 'neutral',
  title: 'A change that cannot be read',
};

/** Returns the entries of the readable change sets of `change`, the most significant first. */
export const listChangeEntries = memoizeByObject(({ changeSets }: Change): ChangeEntry[] =>
  changeSets
    .map(parseChangeSet)
    .flatMap((result) =>
      result.ok ? [...result.changeSet.records, ...result.changeSet.events] : [],
    )
    .sort((first, second) => TYPE_RANKS[first.type] - TYPE_RANKS[second.type]),
);

export function describeEntry(state: LabState, entry: ChangeEntry): EntryDescription {
  return isEventEntry(entry) ? describeEvent(state, entry) : describeRecordEdit(state, entry);
}

/** Sums up one user action: `2 deaths · Rack A · B4`, or `Added 120 stocks`. */
export function describeChange(state: LabState, change: Change): ChangeDescription {
  const entries = listChangeEntries(change);
  const [mainEntry] = entries;
  if (!mainEntry) return UNREADABLE_CHANGE;
  const description = describeEntry(state, mainEntry);
  const mainKind = getEntryKind(mainEntry);
  const group = entries.filter(
    (entry) => entry.type === mainEntry.type && getEntryKind(entry) === mainKind,
  );
  if (group.length === 1) return description;
  return { ...description, title: description.formatGroupTitle(group.length) };
}

/** Adds the records that only `changes` create, so that a rejected change can name them. */
export function addMissingRecords(state: LabState, changes: readonly Change[]): LabState {
  const missingRecords = changes
    .flatMap(listChangeEntries)
    .filter((entry) => !isEventEntry(entry) && !state[entry.type].get(entry.data.id));
  return putEntries(state, missingRecords);
}

function getEntryKind(entry: ChangeEntry): string {
  if (!isEventEntry(entry)) return getEditVerb(entry);
  return 'kind' in entry.data ? entry.data.kind : entry.type;
}
