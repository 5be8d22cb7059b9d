import { groupBy } from '@tankside/domain/collections';
import { canManageFacility, type Actor } from '@tankside/domain/permissions';
import type { ChangeSet, Rejection } from '@tankside/domain/sync';

import type { RequestErrorCode } from '@/services/api/requestErrors';
import { isChangePending, type LoggedChange } from '@/services/storage/journal';
import { listRejectedWithDependants } from '@/services/sync/outboxEdits';

import { createStableSelector } from './createStableSelector';
import type { RootState, SyncState } from './rootState';

export interface SyncSummary extends Pick<SyncState, 'connection' | 'lastSyncedAt'> {
  pendingCount: number;
  /** Includes the replaced changes. */
  rejectedCount: number;
}

/** One user action in the outbox. */
export interface OutboxChange {
  id: string;
  userId: string;
  createdAt: string;
  changeSets: ChangeSet[];
}

export interface PendingChange extends OutboxChange {
  /** The device has no token of the author. The author signs in, or a manager resubmits it. */
  isOrphaned: boolean;
}

export interface RejectedChange extends OutboxChange {
  /** That of the first rejected change set. `changeSets` lists only the rejected ones. */
  rejection: Rejection;
}

/** Whether `user` may retry or discard `change`. */
export function canResolveChange(user: Actor, change: { userId: string }): boolean {
  return change.userId === user.id || canManageFacility(user);
}

/** Why the device is offline; otherwise null. */
export function selectSyncErrorCode(state: RootState): RequestErrorCode | null {
  return state.sync.errorCode;
}

/** Increases when a pull finishes, unless the pull waited for a change and none came. */
export function selectPullCount(state: RootState): number {
  return state.sync.pullCount;
}

const selectOutbox = (state: RootState) => state.sync.outbox;

export const selectSyncSummary = createStableSelector(
  [(state) => state.sync.connection, (state) => state.sync.lastSyncedAt, selectOutbox],
  (connection, lastSyncedAt, outbox): SyncSummary => ({
    connection,
    pendingCount: countActions(outbox.filter(isChangePending)),
    rejectedCount: countActions(outbox.filter((change) => change.status === 'rejected')),
    lastSyncedAt,
  }),
);

/** The pending changes of every user of the device, oldest first. */
export const selectPendingChanges = createStableSelector(
  [selectOutbox, (state) => state.sync.authorizedUserIds],
  (outbox, authorizedUserIds): PendingChange[] =>
    groupByAction(outbox.filter(isChangePending)).map((changes) => ({
      ...describeAction(changes),
      isOrphaned: !authorizedUserIds.includes(changes[0].userId),
    })),
);

/** The changes that the server refused with 403 or 422. */
export const selectRejectedChanges = createStableSelector([selectOutbox], (outbox) =>
  listRefusedChanges(outbox).filter((change) => change.rejection.status !== 409),
);

/** The changes that got 409: the server's version stands in their place. */
export const selectReplacedChanges = createStableSelector([selectOutbox], (outbox) =>
  listRefusedChanges(outbox).filter((change) => change.rejection.status === 409),
);

/** The other changes that a retry or a discard of `changeId` includes. */
export const selectDependantChanges = createStableSelector(
  [selectOutbox, (_state, changeId: string) => changeId],
  (outbox, changeId) =>
    listRefusedChanges(listRejectedWithDependants(outbox, changeId)).filter(
      (change) => change.id !== changeId,
    ),
);

function listRefusedChanges(outbox: readonly LoggedChange[]): RejectedChange[] {
  return groupByAction(outbox.filter((change) => change.status === 'rejected')).map((changes) => ({
    ...describeAction(changes),
    rejection: changes[0].rejection,
  }));
}

function groupByAction<Change extends LoggedChange>(changes: readonly Change[]) {
  return [...groupBy(changes, (change) => change.actionId).values()];
}

function describeAction(changes: [LoggedChange, ...LoggedChange[]]): OutboxChange {
  const [{ actionId, userId, changeSet }] = changes;
  const changeSets = changes.map((change) => change.changeSet);
  return { id: actionId, userId, createdAt: changeSet.createdAt, changeSets };
}

function countActions(changes: readonly LoggedChange[]): number {
  return new Set(changes.map((change) => change.actionId)).size;
}
