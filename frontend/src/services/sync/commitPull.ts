import type { ChangeStatus, JournalItem, LoggedChange } from '../storage/journal';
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
  const statusByChangeSetId = confirmAcceptedChanges(replica.syncData.outbox);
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

/** Requests run one at a time, and a pull after a restore that lost one of these gets 410. */
function confirmAcceptedChanges(outbox: readonly LoggedChange[]): Record<string, ChangeStatus> {
  return Object.fromEntries(
    outbox
      .filter((change) => change.status === 'accepted')
      .map((change) => [change.changeSet.id, { status: 'confirmed' }]),
  );
}

/** After a server restore, a change can arrive before the record or the role that it needs. */
function isChangeBlocked(change: LoggedChange): boolean {
  if (change.status !== 'rejected') return false;
  const { code } = change.rejection;
  return code === 'missingReference' || (code === 'forbidden' && change.wasAccepted === true);
}

async function retryUnblockedChanges({ replica }: SyncContext): Promise<void> {
  const blockedChanges = replica.syncData.outbox.filter(isChangeBlocked);
  if (blockedChanges.length === 0) return;
  const unblockedChanges = new Set(await replica.listApplicableChanges(blockedChanges));
  await replica.commit(() =>
    requeueChanges(replica.syncData.outbox.filter((change) => unblockedChanges.has(change))),
  );
}
