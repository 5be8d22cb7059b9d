import type { Entry } from '@tankside/domain/model';
import { parseChangeSet, type ChangeSet } from '@tankside/domain/sync';

import type { ChangeStatus, JournalItem } from '../storage/journal';
import { requeueChanges } from './outboxEdits';
import type { PagedPull } from './PagedPull';
import type { SyncContext } from './syncContext';

/** How often pulls that bring nothing still store their time. */
const SYNC_TIME_WRITE_INTERVAL_MS = 300_000;

/** Stores a finished pull, and confirms the changes whose results it holds. */
export async function commitPull(context: SyncContext, pull: PagedPull): Promise<void> {
  const { replica } = context;
  const { entries, cursor, startCursor } = pull;
  const position = { cursor, lastSyncedAt: context.getTimestamp() };
  const statusByChangeSetId = getNewStatuses(context, pull);
  const item: JournalItem = { entries, position, statusByChangeSetId };

  if (startCursor === null) {
    await replica.commitReplacement(() => item);
  } else if (entries.length > 0 || Object.keys(statusByChangeSetId).length > 0) {
    await replica.commit(() => item);
  } else if (cursor !== startCursor || isStoredSyncTimeStale(context)) {
    await replica.commitSyncData(() => ({ position }));
  }
  if (entries.length > 0) await retryUnblockedChanges(context);
}

function isStoredSyncTimeStale({ replica, getTimestamp }: SyncContext): boolean {
  const { lastSyncedAt } = replica.syncData;
  return (
    lastSyncedAt === null ||
    Date.parse(getTimestamp()) - Date.parse(lastSyncedAt) >= SYNC_TIME_WRITE_INTERVAL_MS
  );
}

function getNewStatuses(
  { replica, device, labId }: SyncContext,
  { entries, startCursor }: PagedPull,
): Record<string, ChangeStatus> {
  const accountsByUserId = device.getAccountsByUserId(labId);
  let rowsById: Map<string, Entry['data']> | undefined;
  const isPulled = (changeSet: ChangeSet) => {
    rowsById ??= new Map(entries.map(({ data }) => [data.id, data]));
    return doRowsInclude(rowsById, changeSet);
  };

  const statuses: Record<string, ChangeStatus> = {};
  for (const { changeSet, status, userId, wasAccepted } of replica.syncData.outbox) {
    if (status === 'accepted') {
      // Requests run one at a time, so only a restore can keep an accepted change out of the pull.
      // With a cursor, that would have been a 410.
      const isLost = startCursor === null && !isPulled(changeSet);
      statuses[changeSet.id] = { status: isLost ? 'pending' : 'confirmed' };
    } else if (status === 'pending' && !accountsByUserId.has(userId)) {
      // An orphaned change cannot be pushed, so only the rows can tell that the server has it. An
      // event's ID proves that; a record's version does only if the change was once accepted.
      const isIdentifiable = wasAccepted || changeSet.events.length > 0;
      if (isIdentifiable && isPulled(changeSet)) statuses[changeSet.id] = { status: 'confirmed' };
    }
  }
  return statuses;
}

function doRowsInclude(
  rowsById: ReadonlyMap<string, Entry['data']>,
  changeSet: ChangeSet,
): boolean {
  const result = parseChangeSet(changeSet);
  if (!result.ok) return false;
  const { records, events } = result.changeSet;
  return (
    events.every(({ data }) => rowsById.has(data.id)) &&
    records.every(({ data }) => {
      const row = rowsById.get(data.id);
      return row !== undefined && 'version' in row && row.version >= data.version;
    })
  );
}

/** After a server restore, a change can arrive before the one from another device that it needs. */
async function retryUnblockedChanges({ replica }: SyncContext): Promise<void> {
  const blockedChanges = replica.syncData.outbox.filter(
    (change) => change.status === 'rejected' && change.rejection.code === 'missingReference',
  );
  if (blockedChanges.length === 0) return;
  const unblockedChanges = new Set(await replica.listApplicableChanges(blockedChanges));
  await replica.commit(() =>
    requeueChanges(replica.syncData.outbox.filter((change) => unblockedChanges.has(change))),
  );
}
