import { lookupResponseSchema, MAX_PUSH_CHANGE_SET_COUNT } from '@tankside/domain/api';

import { parseResponse } from '../api/requestErrors';
import { getChangeSetId, isChangePending } from '../storage/journal';
import type { SyncContext } from './syncContext';

/**
 * An orphaned change cannot be pushed, yet the server can have it: its response was lost, or it was
 * queued again after a restore. Rows cannot tell, since another edit can reach the same version.
 */
export class OrphanLookup {
  private readonly checkedIds = new Set<string>();

  constructor(private readonly context: SyncContext) {}

  /** Marks the orphaned changes that the server has as accepted. It asks once about each. */
  async acceptStoredChanges(accountId: string, signal: AbortSignal): Promise<void> {
    const { api, replica } = this.context;
    const uncheckedIds = this.listOrphanIds().filter((id) => !this.checkedIds.has(id));
    while (uncheckedIds.length > 0) {
      const changeSetIds = uncheckedIds.splice(0, MAX_PUSH_CHANGE_SET_COUNT);
      const data = { changeSetIds, cursor: replica.syncData.cursor };
      const config = { method: 'POST', url: '/sync/lookup', data, signal };
      const body = await api.sendAuthenticatedRequest(accountId, config);
      const { storedIds, cursor } = parseResponse(lookupResponseSchema, body);
      await replica.commitSyncData(() => ({
        statusByChangeSetId: Object.fromEntries(
          storedIds.map((id) => [id, { status: 'accepted' } as const]),
        ),
        position: { cursor },
      }));
      changeSetIds.forEach((id) => this.checkedIds.add(id));
    }
  }

  forgetAnswers(): void {
    this.checkedIds.clear();
  }

  private listOrphanIds(): string[] {
    const { device, replica, labId } = this.context;
    const accountsByUserId = device.getAccountsByUserId(labId);
    return replica.syncData.outbox
      .filter((change) => isChangePending(change) && !accountsByUserId.has(change.userId))
      .map(getChangeSetId);
  }
}
