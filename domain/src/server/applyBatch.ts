import type { PushResult } from '../api';
import type { Entry, EntryType } from '../model';
import type { LabState } from '../state';
import {
  applyChangeSet,
  parseChangeSet,
  type ApplyContext,
  type ChangeSet,
  type ParsedChangeSet,
} from '../sync';
import { listRevisions, type RecordRevision } from './revisions';

export interface EntryKey {
  type: EntryType;
  id: string;
}

export interface AcceptedChangeSet {
  changeSet: ParsedChangeSet;
  userId: string;
  receivedAt: string;
  /** The rows that it wrote, derived ones included. */
  writtenKeys: EntryKey[];
}

/** What a server stores in one transaction. */
export interface LabCommit {
  /** The final version of each row that changed. */
  writtenEntries: readonly Entry[];
  acceptedChangeSets: AcceptedChangeSet[];
  revisions: RecordRevision[];
}

export interface BatchOutcome extends LabCommit {
  state: LabState;
  results: PushResult[];
  /** The `records` of the push response. */
  touchedEntries: Entry[];
}

/** Returns the commit of rows that only a server creates: a lab and its users. */
export function createServerCommit(writtenEntries: readonly Entry[]): LabCommit {
  return { writtenEntries, acceptedChangeSets: [], revisions: [] };
}

/** Returns the rows that `changeSet` contains, or none if it is invalid. */
export function listEntryKeys(changeSet: ChangeSet): EntryKey[] {
  const result = parseChangeSet(changeSet);
  if (!result.ok) return [];
  return [...result.changeSet.records, ...result.changeSet.events].map(getEntryKey);
}

/**
 * Applies the change sets of one push in order, each accepted or rejected on its own.
 * `storedKeysByChangeSetId` has the `writtenKeys` of those that an earlier push stored.
 */
export function applyBatch(
  initialState: LabState,
  changeSets: readonly ChangeSet[],
  storedKeysByChangeSetId: ReadonlyMap<string, EntryKey[]>,
  serverContext: Omit<ApplyContext, 'maxEventTime'>,
): BatchOutcome {
  const context = { ...serverContext, maxEventTime: serverContext.now };
  const acceptedById = new Map<string, AcceptedChangeSet>();
  const revisions: RecordRevision[] = [];
  let state = initialState;

  const results = changeSets.map((changeSet): PushResult => {
    const { id } = changeSet;
    if (storedKeysByChangeSetId.has(id) || acceptedById.has(id)) return { id, status: 200 };
    const parseResult = parseChangeSet(changeSet);
    if (!parseResult.ok) return { id, ...parseResult.rejection };
    const result = applyChangeSet(state, changeSet, context);
    if (result.status !== 200) return { id, ...result };

    acceptedById.set(id, {
      changeSet: parseResult.changeSet,
      userId: context.userId,
      receivedAt: context.now,
      writtenKeys: result.entries.map(getEntryKey),
    });
    revisions.push(...listRevisions(state, result.entries, parseResult.changeSet, context));
    state = result.state;
    return { id, status: 200 };
  });

  const acceptedChangeSets = [...acceptedById.values()];
  const writtenKeys = acceptedChangeSets.flatMap((accepted) => accepted.writtenKeys);
  const touchedKeys = changeSets.flatMap(
    (changeSet) =>
      acceptedById.get(changeSet.id)?.writtenKeys ??
      storedKeysByChangeSetId.get(changeSet.id) ??
      listEntryKeys(changeSet),
  );
  return {
    state,
    results,
    touchedEntries: findEntries(state, touchedKeys),
    writtenEntries: findEntries(state, writtenKeys),
    acceptedChangeSets,
    revisions,
  };
}

function getEntryKey({ type, data }: Entry): EntryKey {
  return { type, id: data.id };
}

/** Returns each of the rows that exist, once. */
function findEntries(state: LabState, keys: readonly EntryKey[]): Entry[] {
  const entriesByRow = new Map<Entry['data'], Entry>();
  for (const { type, id } of keys) {
    const data = state[type].get(id);
    if (data) entriesByRow.set(data, { type, data } as Entry);
  }
  return [...entriesByRow.values()];
}
