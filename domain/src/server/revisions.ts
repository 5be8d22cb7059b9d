import { HISTORY_PAGE_SIZE, type HistoryParams, type HistoryResponse, type Revision } from '../api';
import { isEventEntry, type RecordType, type RowByType, type Stock } from '../model';
import {
  capEventTime,
  listChangedFields,
  type ApplyContext,
  type EntryWrite,
  type ParsedChangeSet,
} from '../sync';

export type RecordRevision = Revision & HistoryParams;

/** `deleted` is reported as the action. The others change with each of a stock's events. */
const UNREPORTED_FIELDS: readonly string[] = [
  'deleted',
  'currentCount',
  'unassignedCount',
  'eventCount',
  'firstEventAt',
  'lastEventAt',
] satisfies (keyof Stock)[];

/** Compares the records that `changeSet` wrote with the rows that they replace. */
export function listRevisions(
  writes: readonly EntryWrite[],
  changeSet: ParsedChangeSet,
  { userId, now }: ApplyContext,
): RecordRevision[] {
  return writes.flatMap((entry) => {
    if (isEventEntry(entry) || entry.type === 'tankAssignment') return [];
    const difference = compareRecords(entry.stored as typeof entry.data | undefined, entry.data);
    if (!difference) return [];
    return {
      ...difference,
      recordType: entry.type,
      recordId: entry.data.id,
      changeSetId: changeSet.id,
      userId,
      at: capEventTime(changeSet.createdAt, now),
      receivedAt: now,
    };
  });
}

function compareRecords<Row extends RowByType[RecordType]>(
  stored: Row | undefined,
  next: Row,
): Pick<Revision, 'action' | 'changes'> | undefined {
  if (!stored) return { action: 'created', changes: [] };
  const changes = listChangedFields(stored, next)
    .filter((field) => !UNREPORTED_FIELDS.includes(field))
    .map((field) => ({ field, from: stored[field], to: next[field] }));
  if (stored.deleted !== next.deleted)
    return { action: next.deleted ? 'deleted' : 'restored', changes };
  return changes.length > 0 ? { action: 'edited', changes } : undefined;
}

/** `rows` are newest first. A row beyond `HISTORY_PAGE_SIZE` shows that another page exists. */
export function createHistoryResponse(
  rows: readonly (Revision & { sequence: number })[],
): HistoryResponse {
  const pageRows = rows.slice(0, HISTORY_PAGE_SIZE);
  return {
    revisions: pageRows.map(({ changeSetId, userId, at, receivedAt, action, changes }) => ({
      changeSetId,
      userId,
      at,
      receivedAt,
      action,
      changes,
    })),
    nextCursor: rows.length > pageRows.length ? String(pageRows.at(-1)?.sequence) : null,
  };
}
