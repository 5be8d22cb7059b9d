import type { PushResult } from '../api';
import type { Entry, EntryType } from '../model';
import type { LabState } from '../state';
import {
  applyChangeSet,
  parseChangeSet,
  type ApplyContext,
  type ChangeSet,
  type EntryWrite,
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

/** The `writtenKeys` of accepted change sets. */
type WrittenKeysByChangeSetId = ReadonlyMap<string, EntryKey[]>;

/** What a server stores in one transaction, or a part of that. */
export interface LabCommit {
  /** The final version of each row that changed. */
  writtenEntries: readonly EntryWrite[];
  acceptedChangeSets: AcceptedChangeSet[];
  revisions: RecordRevision[];
}

interface BatchOutcome extends LabCommit {
  state: LabState;
  results: PushResult[];
}

/** Returns the commit of rows that only a server creates: a lab and its users. */
export function createServerCommit(writtenEntries: readonly Entry[]): LabCommit {
  return { writtenEntries, acceptedChangeSets: [], revisions: [] };
}

/** Returns the rows that `changeSet` contains, or none if it is invalid. */
function listEntryKeys(changeSet: ChangeSet): EntryKey[] {
  const result = parseChangeSet(changeSet);
  if (!result.ok) return [];
  return [...result.changeSet.records, ...result.changeSet.events].map(getEntryKey);
}

/**
 * Applies `changeSets` in order, each accepted or rejected on its own.
 * One that is in `writtenKeysByChangeSetId` gets 200 and is not applied again.
 */
export function applyBatch(
  initialState: LabState,
  changeSets: readonly ChangeSet[],
  writtenKeysByChangeSetId: WrittenKeysByChangeSetId,
  serverContext: Omit<ApplyContext, 'maxEventTime'>,
): BatchOutcome {
  const context = { ...serverContext, maxEventTime: serverContext.now };
  const acceptedById = new Map<string, AcceptedChangeSet>();
  const revisions: RecordRevision[] = [];
  const batchWrites: EntryWrite[] = [];
  let state = initialState;

  const results = changeSets.map((changeSet): PushResult => {
    const { id } = changeSet;
    if (writtenKeysByChangeSetId.has(id) || acceptedById.has(id)) return { id, status: 200 };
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
    const writes = result.listWrites();
    batchWrites.push(...writes);
    revisions.push(...listRevisions(writes, parseResult.changeSet, context));
    state = result.state;
    return { id, status: 200 };
  });

  const acceptedChangeSets = [...acceptedById.values()];
  const writtenEntries = mergeWrites(batchWrites);
  return { state, results, writtenEntries, acceptedChangeSets, revisions };
}

/** Returns one write per row: its last `data`, and the `stored` row of its first write. */
export function mergeWrites(writes: readonly EntryWrite[]): EntryWrite[] {
  const writesByKey = new Map<string, EntryWrite>();
  for (const write of writes) {
    const key = `${write.type}/${write.data.id}`;
    const earlierWrite = writesByKey.get(key);
    writesByKey.set(key, earlierWrite ? { ...write, stored: earlierWrite.stored } : write);
  }
  return [...writesByKey.values()];
}

/** Returns the rows that each accepted change set wrote, and those that any other contains. */
export function listTouchedKeys(
  changeSets: readonly ChangeSet[],
  writtenKeysByChangeSetId: WrittenKeysByChangeSetId,
): EntryKey[] {
  return changeSets.flatMap(
    (changeSet) => writtenKeysByChangeSetId.get(changeSet.id) ?? listEntryKeys(changeSet),
  );
}

function getEntryKey({ type, data }: Entry): EntryKey {
  return { type, id: data.id };
}

/** Returns each of the rows that exist, once. */
export function findEntries(state: LabState, keys: readonly EntryKey[]): Entry[] {
  const entriesByRow = new Map<Entry['data'], Entry>();
  for (const { type, id } of keys) {
    const data = state[type].get(id);
    if (data) entriesByRow.set(data, { type, data } as Entry);
  }
  return [...entriesByRow.values()];
}
