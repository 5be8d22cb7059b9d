import { createFailure } from '@tankside/domain/commands';
import type { User } from '@tankside/domain/model';
import { canManageFacility } from '@tankside/domain/permissions';

import type { LabReplica } from '@/services/replica/LabReplica';
import type { Result } from '@/services/result';
import { getChangeSetId, isChangePending, type JournalItem } from '@/services/storage/journal';
import {
  listRejectedWithDependants,
  rebaseEdits,
  requeueChanges,
} from '@/services/sync/outboxEdits';

import type { AppThunk } from './createAppStore';
import { selectCurrentUser } from './labSelectors';
import { canResolveChange } from './syncSelectors';
import { getStorageResult } from './thunkResults';

type OutboxThunk = AppThunk<Result<'forbidden' | 'storageFailed', void>>;

/** Queues a rejected or replaced change and its dependants again. An edit becomes the last write. */
export function retryChange(changeId: string): OutboxThunk {
  return editOutbox(createChangeCheck(changeId), ({ syncData, visibleState }) =>
    requeueChanges(
      rebaseEdits(visibleState, listRejectedWithDependants(syncData.outbox, changeId)),
    ),
  );
}

/** Removes a rejected or replaced change and its dependants. */
export function discardChange(changeId: string): OutboxThunk {
  return editOutbox(createChangeCheck(changeId), ({ syncData }) => ({
    removedChangeSetIds: listRejectedWithDependants(syncData.outbox, changeId).map(getChangeSetId),
  }));
}

/** Makes the current user, a manager, the author of every orphaned change. The order is kept. */
export function resubmitOrphanedChanges(): OutboxThunk {
  return (dispatch, getState) =>
    dispatch(
      editOutbox(canManageFacility, ({ syncData }, user) => {
        const { authorizedUserIds } = getState().sync;
        return requeueChanges(
          syncData.outbox
            .filter(isChangePending)
            .map((change) =>
              authorizedUserIds.includes(change.userId) ? change : { ...change, userId: user.id },
            ),
        );
      }),
    );
}

function createChangeCheck(changeId: string) {
  return (user: User, { syncData }: LabReplica) =>
    syncData.outbox.every(
      (change) => change.actionId !== changeId || canResolveChange(user, change),
    );
}

function editOutbox(
  isPermitted: (user: User, replica: LabReplica) => boolean,
  createItem: (replica: LabReplica, user: User) => JournalItem | null,
): OutboxThunk {
  return async (_dispatch, getState, services) => {
    const session = services.findOpenSession();
    if (!session || getState().session.status !== 'ready') return createFailure('forbidden');
    const { replica, sync } = session;
    const user = selectCurrentUser(getState());
    if (!isPermitted(user, replica)) return createFailure('forbidden');

    const result = await getStorageResult(replica.commit(() => createItem(replica, user)));
    void sync?.loop.syncNow();
    return result;
  };
}
