import { createChangeSet, editRecord } from '@tankside/domain/commands';
import { labThresholdsSchema, type Lab } from '@tankside/domain/model';
import { canManageFacility } from '@tankside/domain/permissions';
import { getLab } from '@tankside/domain/state';
import { isLabEmpty, listChangedFields, type ChangeSet } from '@tankside/domain/sync';

import type { LabReplica } from '../replica/LabReplica';
import type { Account, LabIdentity, SoloUploadStatus } from '../storage/DeviceStorage';
import { getChangeSetId, isChangePending, type LoggedChange } from '../storage/journal';
import { pushChangeSets } from './pushChanges';
import type { SyncContext } from './syncContext';

export function isSoloUploadRunning(status: SoloUploadStatus | null | undefined): boolean {
  return status === 'checking' || status === 'uploading';
}

/** Takes the next step of the upload, after a finished pull. Each step can be repeated. */
export async function advanceSoloUpload(
  context: SyncContext,
  account: Account,
  signal: AbortSignal,
): Promise<void> {
  const { device, replica, replicas } = context;
  const { soloLab, session } = device.data;
  const soloReplica = soloLab && (await replicas.openReadableSoloLab(soloLab));
  if (!soloReplica || isLabEmpty(soloReplica.visibleState)) {
    return setUploadStatus(context, account, null);
  }
  const sourceLab = getLab(soloReplica.visibleState);
  if (session?.soloUploadStatus === 'uploading') {
    return finishUpload(context, account, soloLab, sourceLab.id);
  }

  const state = replica.getConfirmedState();
  const isClaimed = getLab(state).sourceLabId === sourceLab.id;
  if (!isClaimed && !isLabEmpty(state)) return setUploadStatus(context, account, 'labNotEmpty');
  const user = state.user.get(account.userId);
  if (!user || !canManageFacility(user)) return setUploadStatus(context, account, 'forbidden');

  if (isClaimed) {
    await queueSoloLog(context, account, soloLab, soloReplica);
    return setUploadStatus(context, account, 'uploading');
  }
  const claim = createClaim(context, account, sourceLab);
  // It is logged like any change, so that it is pushed again after a server restore.
  await replica.commitSyncData(() => ({
    appendedChanges: [{ changeSet: claim, userId: user.id, actionId: claim.id, status: 'pending' }],
  }));
  const [result] = await pushChangeSets(context, account, [claim], signal);
  if (!result || result.status === 200) return;
  await replica.commitSyncData(() => ({ removedChangeSetIds: [claim.id] }));
  // After a concurrent edit of the lab, the next pull decides.
  if (result.code !== 'staleVersion') {
    await setUploadStatus(context, account, result.status === 403 ? 'forbidden' : 'labNotEmpty');
  }
}

/** Sets `sourceLabId` and the thresholds that the solo user changed. The lab keeps its name. */
function createClaim(context: SyncContext, { userId }: Account, sourceLab: Lab): ChangeSet {
  const thresholds = labThresholdsSchema.parse(sourceLab);
  const changedThresholds = listChangedFields(labThresholdsSchema.parse({}), thresholds).map(
    (field) => [field, thresholds[field]],
  );
  const edit = editRecord('lab', getLab(context.replica.getConfirmedState()), {
    ...Object.fromEntries(changedThresholds),
    sourceLabId: sourceLab.id,
  });
  const { getTimestamp, generateId } = context;
  return createChangeSet({ userId, now: getTimestamp(), generateId }, { records: [edit] });
}

/** The change sets keep their IDs, so the server ignores those that it already has. */
async function queueSoloLog(
  { replica, labId }: SyncContext,
  { userId }: Account,
  soloLab: LabIdentity,
  soloReplica: LabReplica,
): Promise<void> {
  const sourceLabId = getLab(soloReplica.visibleState).id;
  const changes = (await soloReplica.readLog()).flatMap((soloChange): LoggedChange[] => {
    const text = JSON.stringify(soloChange.changeSet)
      .replaceAll(soloLab.userId, userId)
      .replaceAll(sourceLabId, labId);
    const changeSet = JSON.parse(text) as ChangeSet;
    const records = changeSet.records.filter(({ type }) => type !== 'lab' && type !== 'user');
    if (records.length + changeSet.events.length === 0) return [];
    const { actionId } = soloChange;
    return [{ changeSet: { ...changeSet, records }, userId, actionId, status: 'pending' }];
  });

  // No screen shows the lab until the upload ends, so the changes are not replayed.
  await replica.commitSyncData(() => ({
    removedChangeSetIds: changes.map(getChangeSetId),
    appendedChanges: changes,
  }));
}

/** A change that the server rejected stays in the outbox, so removing the solo lab loses nothing. */
async function finishUpload(
  context: SyncContext,
  account: Account,
  soloLab: LabIdentity,
  sourceLabId: string,
): Promise<void> {
  const { outbox } = context.replica.syncData;
  if (outbox.some((change) => isChangePending(change) && change.userId === account.userId)) return;
  // Before the status, which ends the retries: a lab that a server has must not be offered again.
  await context.automaticBackups.deleteFiles((file) => file.labId === sourceLabId);
  await setUploadStatus(context, account, 'uploaded');
  if (context.device.data.soloLab === null) await context.replicas.removeSoloLab(soloLab);
}

/** Does nothing if `account` has signed out meanwhile. */
function setUploadStatus(
  { device }: SyncContext,
  account: Account,
  soloUploadStatus: SoloUploadStatus | null,
): Promise<void> {
  return device.update(({ session, soloLab }) => {
    if (session?.accountId !== account.id) return {};
    return {
      session: { ...session, soloUploadStatus },
      soloLab: soloUploadStatus === 'uploaded' ? null : soloLab,
      // After `forbidden`, a manager who signs in later can still upload.
      isSoloUploadDue: soloUploadStatus === 'uploading' || soloUploadStatus === 'forbidden',
    };
  });
}
