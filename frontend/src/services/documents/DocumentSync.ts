import { fileListResponseSchema, hasPdfSignature, PDF_MEDIA_TYPE } from '@tankside/domain/api';
import { canManageFacility } from '@tankside/domain/permissions';
import type { LabState } from '@tankside/domain/state';
import type { AxiosRequestConfig } from 'axios';

import type { ApiClient } from '../api/ApiClient';
import { parseResponse, RequestError } from '../api/requestErrors';
import type { ReplicaPool } from '../replica/ReplicaPool';
import type { Account, DeviceStorage } from '../storage/DeviceStorage';
import { ignoreStorageError } from '../storage/errors';
import { getBackoffMs } from '../sync/SyncLoop';
import type { DocumentFiles } from './DocumentFiles';

/** Enough for the largest file at 1 Mbit/s. */
const FILE_TIMEOUT_MS = 300_000;
const RECEIPT_CHECK_INTERVAL_MS = 900_000;

export type UploadStatus = 'uploading' | 'uploaded' | 'failed';

interface DocumentSyncContext {
  api: ApiClient;
  device: DeviceStorage;
  replicas: ReplicaPool;
  onChange: () => void;
}

/**
 * Moves PDF files to and from the server, beside the sync loop. The upload queue is not stored: it is
 * every file of the lab's protocols that is on the device and has no receipt.
 */
export class DocumentSync {
  /** By `fileRef`, for the uploads attempted since start-up. */
  uploadStatuses: Readonly<Record<string, UploadStatus>> = {};
  private readonly failures = new Map<string, { count: number; retryTime: number }>();
  private lastReceiptCheck: { accountId: string; time: number } | undefined;
  private abortController = new AbortController();
  private isPassDue = false;
  private completion: Promise<void> | undefined;

  constructor(
    readonly files: DocumentFiles,
    private readonly context: DocumentSyncContext,
  ) {}

  /** Starts the waiting uploads without waiting for them. The sync loop calls it after each pull. */
  startUploads(): void {
    this.isPassDue = true;
    this.completion ??= this.runPasses().finally(() => {
      this.completion = undefined;
    });
  }

  /** A restored server may have lost files, so each is uploaded again. */
  async deleteReceipts(labId: string): Promise<void> {
    for (const fileRef of await this.files.listReceipts(labId)) {
      await this.files.deleteReceipt(labId, fileRef);
    }
  }

  async downloadPdf(account: Account, fileRef: string): Promise<void> {
    const body = await this.sendFileRequest(account, fileRef, { responseType: 'arraybuffer' });
    const bytes = new Uint8Array(body as ArrayBuffer);
    // A captive portal's page must not be cached as the document.
    if (!hasPdfSignature(bytes))
      throw new RequestError('unexpectedResponse', `file ${fileRef} has no PDF signature`);
    await this.files.writeReceipt(account.labId, fileRef);
    await this.files.writePdf(fileRef, bytes);
  }

  /** Aborts the running requests. */
  async stop(): Promise<void> {
    this.isPassDue = false;
    this.abortController.abort();
    await this.completion;
    this.abortController = new AbortController();
    this.failures.clear();
  }

  private async runPasses(): Promise<void> {
    const { device, replicas } = this.context;
    while (this.isPassDue) {
      this.isPassDue = false;
      const account = device.findSessionAccount();
      const replica = account && replicas.find(account.labId);
      if (!replica) continue;
      await this.checkReceipts(account);
      await this.syncFiles(account, replica.visibleState).catch(ignoreStorageError);
    }
  }

  /** A restore can lose an upload and no change set, and then the cursor stays valid. */
  private async checkReceipts({ id: accountId, labId }: Account): Promise<void> {
    const time = Date.now();
    const last = this.lastReceiptCheck;
    if (last?.accountId === accountId && time - last.time < RECEIPT_CHECK_INTERVAL_MS) return;
    try {
      const receipts = await this.files.listReceipts(labId);
      const fileIds = receipts.length > 0 ? await this.fetchFileIds(accountId) : [];
      for (const lostFileRef of receipts.filter((fileRef) => !fileIds.includes(fileRef))) {
        await this.files.deleteReceipt(labId, lostFileRef);
      }
      this.lastReceiptCheck = { accountId, time };
    } catch {
      // The next pass repeats the check.
    }
  }

  private async fetchFileIds(accountId: string): Promise<string[]> {
    const config = { url: '/files', signal: this.abortController.signal };
    const body = await this.context.api.sendAuthenticatedRequest(accountId, config);
    return parseResponse(fileListResponseSchema, body).fileIds;
  }

  private async syncFiles(account: Account, state: LabState): Promise<void> {
    const fileRefs = state.protocol.getAll().flatMap((protocol) => protocol.fileRef ?? []);
    const receipts = await this.files.listReceipts(account.labId);

    // A solo lab that was restored from a backup can share its files with this lab.
    if (this.context.device.data.soloLab === null) {
      for (const unusedFileRef of receipts.filter((fileRef) => !fileRefs.includes(fileRef))) {
        await this.files.deletePdf(unusedFileRef);
        await this.files.deleteReceipt(account.labId, unusedFileRef);
      }
    }

    const user = state.user.get(account.userId);
    if (!user || !canManageFacility(user)) return;
    for (const fileRef of fileRefs) {
      const isDue = (this.failures.get(fileRef)?.retryTime ?? 0) <= Date.now();
      if (isDue && !receipts.includes(fileRef)) await this.uploadPdf(account, fileRef);
    }
  }

  private async uploadPdf(account: Account, fileRef: string): Promise<void> {
    const bytes = await this.files.readPdf(fileRef);
    if (!bytes) return;

    this.setUploadStatus(fileRef, 'uploading');
    try {
      await this.sendFileRequest(account, fileRef, {
        method: 'PUT',
        headers: { 'Content-Type': PDF_MEDIA_TYPE },
        // axios sends the whole buffer behind a view, so the view is copied.
        data: new Uint8Array(bytes).buffer,
      });
      await this.files.writeReceipt(account.labId, fileRef);
      this.setUploadStatus(fileRef, 'uploaded');
    } catch {
      const count = (this.failures.get(fileRef)?.count ?? 0) + 1;
      this.failures.set(fileRef, { count, retryTime: Date.now() + getBackoffMs(count) });
      this.setUploadStatus(fileRef, 'failed');
    }
  }

  private sendFileRequest(account: Account, fileRef: string, config: AxiosRequestConfig) {
    return this.context.api.sendAuthenticatedRequest(account.id, {
      ...config,
      url: `/files/${fileRef}`,
      timeout: FILE_TIMEOUT_MS,
      signal: this.abortController.signal,
    });
  }

  private setUploadStatus(fileRef: string, status: UploadStatus): void {
    this.uploadStatuses = { ...this.uploadStatuses, [fileRef]: status };
    this.context.onChange();
  }
}
