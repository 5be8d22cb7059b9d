import { pushResponseSchema, type PushResult } from '@tankside/domain/api';
import type { ChangeSet } from '@tankside/domain/sync';

import { hasResponseStatus, parseResponse, RequestError } from '../api/requestErrors';
import type { Account } from '../storage/DeviceStorage';
import { isChangePending, type ChangeStatus, type LoggedChange } from '../storage/journal';
import { takeBatch } from './pushBatches';
import type { SyncContext } from './syncContext';

/**
 * `records` is not used: a stock in it can count events that the device has not pulled. The pull
 * that follows brings the same rows as part of a consistent state.
 */
const pushOutcomeSchema = pushResponseSchema.omit({ records: true });

/** Returns the pending changes whose author has an account on the device. */
export function listPushableChanges({ labId, replica, device }: SyncContext): LoggedChange[] {
  const accountsByUserId = device.getAccountsByUserId(labId);
  return replica.syncData.outbox.filter(
    (change) => isChangePending(change) && accountsByUserId.has(change.userId),
  );
}

/** Pushes one batch with its author's token. Resolves to false if there was nothing to push. */
export async function pushNextBatch(context: SyncContext, signal: AbortSignal): Promise<boolean> {
  const { device, labId } = context;
  const batch = takeBatch(listPushableChanges(context));
  const account = batch[0] && device.getAccountsByUserId(labId).get(batch[0].userId);
  if (!account) return false;

  try {
    const changeSets = batch.map((change) => change.changeSet);
    await pushChangeSets(context, account, changeSets, signal);
  } catch (error) {
    // If the server refused this author's refresh token, the other authors' changes continue.
    if (device.findAccount(account.id)) throw error;
  }
  return true;
}

/** Stores the results in the outbox, and resolves to them. They can cover a prefix of the batch. */
export async function pushChangeSets(
  context: SyncContext,
  account: Account,
  changeSets: ChangeSet[],
  signal: AbortSignal,
): Promise<PushResult[]> {
  const { results, cursor } = await sendPush(context, account, changeSets, signal);
  const statusByChangeSetId: Record<string, ChangeStatus> = {};
  for (const result of results) statusByChangeSetId[result.id] = getChangeStatus(result);
  const createItem = () => ({
    statusByChangeSetId,
    position: cursor === undefined ? undefined : { cursor },
  });
  const { replica } = context;
  const isAllAccepted = results.every((result) => result.status === 200);
  await (isAllAccepted ? replica.commitSyncData(createItem) : replica.commit(createItem));
  return results;
}

async function sendPush(
  context: SyncContext,
  account: Account,
  changeSets: ChangeSet[],
  signal: AbortSignal,
): Promise<{ results: PushResult[]; cursor?: string }> {
  const data = {
    changeSets,
    cursor: context.replica.syncData.cursor ?? undefined,
    omitRecords: true,
  };
  try {
    const config = { method: 'POST', url: '/sync/push', data, signal };
    const body = await context.api.sendAuthenticatedRequest(account.id, config);
    const outcome = parseResponse(pushOutcomeSchema, body);
    if (changeSets.some(({ id }, index) => outcome.results[index]?.id !== id)) {
      throw new RequestError('unexpectedResponse', 'results must match changeSets in order');
    }
    return outcome;
  } catch (error) {
    if (!hasResponseStatus(error, 413)) throw error;
  }

  // A proxy can have a lower size limit than the server, and that must not block the queue.
  if (changeSets.length > 1) {
    return sendPush(
      context,
      account,
      changeSets.slice(0, Math.ceil(changeSets.length / 2)),
      signal,
    );
  }
  const message = 'The change set exceeds the request size limit';
  return {
    results: changeSets.map(({ id }) => ({ id, status: 422, code: 'invalidEntry', message })),
  };
}

function getChangeStatus(result: PushResult): ChangeStatus {
  if (result.status === 200) return { status: 'accepted' };
  const { status, code, message } = result;
  return { status: 'rejected', rejection: { status, code, message } };
}
