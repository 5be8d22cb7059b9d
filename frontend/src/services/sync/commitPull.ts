import type { Entry } from '@tankside/domain/model';
import { parseChangeSet, type ChangeSet } from '@tankside/domain/sync';

import {
  isChangePending,
  type ChangeStatus,
  type JournalItem,
  type LoggedChange,
} from '../storage/journal';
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
  const confirmedChanges = listConfirmedChanges(context, entries);
  const confirmedStatus: ChangeStatus = { status: 'confirmed' };
  const item: JournalItem = {
    entries,
    position,
    statusByChangeSetId: Object.fromEntries(
      confirmedChanges.map((change) => [change.changeSet.id, confirmedStatus]),
    ),
  };

  if (startCursor === null) {
    await replica.commitReplacement(() => item);
  } else if (entries.length > 0 || confirmedChanges.length > 0) {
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

/**
 * Requests run one at a time, so the pull includes every accepted change. A change whose author has
 * no token cannot be pushed, so only the pulled rows can tell that the server already has it.
 */
function listConfirmedChanges(
  { replica, device, labId }: SyncContext,
  entries: readonly Entry[],
): LoggedChange[] {
  const { outbox } = replica.syncData;
  const acceptedChanges = outbox.filter((change) => change.status === 'accepted');
  const accountsByUserId = device.getAccountsByUserId(labId);
  const orphanedChanges = outbox.filter(
    (change) => isChangePending(change) && !accountsByUserId.has(change.userId),
  );
  if (orphanedChanges.length === 0) return acceptedChanges;

  const rowsById = new Map(entries.map(({ data }) => [data.id, data]));
  return acceptedChanges.concat(
    orphanedChanges.filter(
      // An event's ID identifies its change set. A version does so only if it was once accepted.
      ({ changeSet, wasAccepted }) =>
        (wasAccepted || changeSet.events.length > 0) && doRowsInclude(rowsById, changeSet),
    ),
  );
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
