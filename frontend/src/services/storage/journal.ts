import type { Entry } from '@tankside/domain/model';
import type { ChangeSet, Rejection } from '@tankside/domain/sync';

/** `accepted`: the server has the change set. `confirmed`: the device also has its result. */
export type ChangeStatus =
  { status: 'pending' | 'accepted' | 'confirmed' } | { status: 'rejected'; rejection: Rejection };

/** One entry of the change-set log. Those that are not confirmed are the outbox. */
export type LoggedChange = ChangeStatus & {
  changeSet: ChangeSet;
  /** The author. */
  userId: string;
  /** Shared by the change sets of one user action. */
  actionId: string;
  /** Set when the change is pushed again because the server was restored from a backup. */
  wasAccepted?: boolean;
};

export interface SyncPosition {
  /** Null until a pull from the start has finished. */
  cursor: string | null;
  lastSyncedAt: string | null;
}

export interface SyncData extends SyncPosition {
  outbox: readonly LoggedChange[];
}

/** One atomic write. Its outbox fields apply in the order in which they are declared. */
export interface JournalItem {
  /** Confirmed rows. */
  entries?: readonly Entry[];
  position?: Partial<SyncPosition>;
  removedChangeSetIds?: readonly string[];
  statusByChangeSetId?: Record<string, ChangeStatus>;
  appendedChanges?: readonly LoggedChange[];
}

/** Returns `syncData` after `item`, and the changes that left the outbox as confirmed. */
export function applyJournalItem(
  syncData: SyncData,
  { position, removedChangeSetIds, statusByChangeSetId, appendedChanges }: JournalItem,
): { syncData: SyncData; confirmedChanges: LoggedChange[] } {
  let { outbox } = syncData;
  if (removedChangeSetIds) {
    const removedIds = new Set(removedChangeSetIds);
    outbox = outbox.filter((change) => !removedIds.has(change.changeSet.id));
  }
  if (statusByChangeSetId) {
    outbox = outbox.map((change) => {
      const status = statusByChangeSetId[change.changeSet.id];
      return status ? setChangeStatus(change, status) : change;
    });
  }
  if (appendedChanges) outbox = outbox.concat(appendedChanges);

  const confirmedChanges = outbox.filter((change) => change.status === 'confirmed');
  if (confirmedChanges.length > 0)
    outbox = outbox.filter((change) => change.status !== 'confirmed');
  return { syncData: { ...syncData, ...position, outbox }, confirmedChanges };
}

export function setChangeStatus(
  { changeSet, userId, actionId, wasAccepted }: LoggedChange,
  status: ChangeStatus,
): LoggedChange {
  return { changeSet, userId, actionId, wasAccepted, ...status };
}

export function isChangePending(change: LoggedChange): boolean {
  return change.status === 'pending';
}

export function getChangeSetId(change: LoggedChange): string {
  return change.changeSet.id;
}
