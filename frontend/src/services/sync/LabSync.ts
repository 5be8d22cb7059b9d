import { getRequestErrorCode, hasResponseStatus } from '../api/requestErrors';
import type { Account } from '../storage/DeviceStorage';
import { commitPull } from './commitPull';
import { OrphanLookup } from './OrphanLookup';
import { requeueLog } from './outboxEdits';
import { PagedPull } from './PagedPull';
import { listPushableChanges, pushNextBatch } from './pushChanges';
import { advanceSoloUpload, isSoloUploadRunning } from './soloUpload';
import { INITIAL_SYNC_STATUS, type SyncContext, type SyncStatus } from './syncContext';
import { SyncLoop, type CycleOptions, type CycleOutcome } from './SyncLoop';

/** Syncs one server lab. While nobody is signed in to it, it only pushes and revokes tokens. */
export class LabSync {
  status = INITIAL_SYNC_STATUS;
  readonly loop = new SyncLoop((options) => this.runCycle(options));
  private readonly orphanLookup: OrphanLookup;
  private unfinishedPull: PagedPull | null = null;

  constructor(
    private readonly context: SyncContext,
    private readonly onChange: () => void,
  ) {
    this.orphanLookup = new OrphanLookup(context);
  }

  /** Forgets the outcome of earlier attempts, and starts a new one. */
  restart(): void {
    this.orphanLookup.forgetAnswers();
    this.updateStatus({ connection: 'syncing', errorCode: null });
    void this.loop.syncNow();
  }

  private async runCycle(options: CycleOptions): Promise<CycleOutcome> {
    try {
      return await this.pushAndPull(options).catch((error) =>
        this.recoverFromRestore(error, options),
      );
    } catch (error) {
      if (options.stopSignal.aborted) return 'finished';
      this.updateStatus({ connection: 'offline', errorCode: getRequestErrorCode(error) });
      return 'failed';
    }
  }

  private async pushAndPull({ stopSignal, wakeSignal }: CycleOptions): Promise<CycleOutcome> {
    const { context } = this;
    const { device } = context;
    await this.obtainCursor(stopSignal);
    const hasChanges = listPushableChanges(context).length > 0;
    // An offline device stays offline until a request succeeds.
    if (this.status.connection === 'online' && (hasChanges || !wakeSignal)) {
      this.updateStatus({ connection: 'syncing' });
    }
    while (await pushNextBatch(context, stopSignal)) {
      this.updateStatus({ connection: 'syncing', errorCode: null });
    }
    await this.revokeUnusedAccounts(stopSignal);

    const account = device.findSessionAccount();
    if (account?.labId !== context.labId) return 'finished';
    await this.orphanLookup.acceptStoredChanges(account.id, stopSignal);
    const isUploading = isSoloUploadRunning(device.data.session?.soloUploadStatus);
    const canWait = this.status.connection === 'online' && !isUploading;
    const outcome = await this.pull(account, {
      stopSignal,
      wakeSignal: canWait ? wakeSignal : null,
    });
    if (!isUploading) return outcome;
    await advanceSoloUpload(context, account, stopSignal);
    return this.pushAndPull({ stopSignal, wakeSignal: null });
  }

  /** A push needs a cursor: without one, a restore that loses the push would go unnoticed. */
  private async obtainCursor(stopSignal: AbortSignal): Promise<void> {
    const { device, replica, labId } = this.context;
    const { cursor, outbox } = replica.syncData;
    if (cursor !== null || outbox.length === 0) return;
    const newestAccount = device.data.accounts.filter((account) => account.labId === labId).at(-1);
    if (newestAccount) await this.pull(newestAccount, { stopSignal, wakeSignal: null });
  }

  private async pull(
    account: Account,
    { stopSignal, wakeSignal }: CycleOptions,
  ): Promise<CycleOutcome> {
    const { api, replica, getTimestamp } = this.context;
    const { cursor } = replica.syncData;
    const pull =
      this.unfinishedPull?.startCursor === cursor ? this.unfinishedPull : new PagedPull(cursor);
    this.unfinishedPull = pull;

    const shouldWait = wakeSignal !== null;
    try {
      await pull.fetchPage(api, account.id, { signal: wakeSignal ?? stopSignal, shouldWait });
    } catch (error) {
      if (wakeSignal?.aborted) return 'progressed';
      throw error;
    }
    while (pull.hasMore) {
      this.updateStatus({ connection: 'syncing', errorCode: null, pullProgress: pull.progress });
      await pull.fetchPage(api, account.id, { signal: stopSignal, shouldWait: false });
    }
    await commitPull(this.context, pull);
    this.unfinishedPull = null;

    const isIdle = shouldWait && pull.entries.length === 0;
    this.updateStatus({
      connection: 'online',
      errorCode: null,
      lastPulledAt: getTimestamp(),
      pullCount: this.status.pullCount + (isIdle ? 0 : 1),
      pullProgress: 0,
    });
    this.context.documents.startUploads();
    return isIdle ? 'idle' : 'progressed';
  }

  /** A 410 means that the server has lost history. Any other error is thrown again. */
  private async recoverFromRestore(error: unknown, options: CycleOptions): Promise<CycleOutcome> {
    if (!hasResponseStatus(error, 410)) throw error;
    const { replica, documents, labId } = this.context;
    this.unfinishedPull = null;
    this.orphanLookup.forgetAnswers();
    await documents.deleteReceipts(labId);
    const log = await replica.readLog();
    await replica.commitSyncData(() => requeueLog(log, replica.syncData.outbox));
    return this.pushAndPull({ ...options, wakeSignal: null });
  }

  /** Revokes the accounts that are signed out and have nothing to push. */
  private async revokeUnusedAccounts(signal: AbortSignal): Promise<void> {
    const { api, device, labId } = this.context;
    const accountsByUserId = device.getAccountsByUserId(labId);
    const usedAccountIds = new Set([
      device.data.session?.accountId,
      ...listPushableChanges(this.context).map(({ userId }) => accountsByUserId.get(userId)?.id),
    ]);
    for (const account of device.data.accounts) {
      if (account.labId !== labId || usedAccountIds.has(account.id)) continue;
      await api.revokeAccount(account, signal);
    }
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    this.status = { ...this.status, ...changes };
    this.onChange();
  }
}
