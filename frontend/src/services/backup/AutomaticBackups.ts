import type { Checkpoint } from '@tankside/domain/collections';
import { getLab } from '@tankside/domain/state';
import { isLabEmpty } from '@tankside/domain/sync';
import { Mutex } from 'async-mutex';

import type { LabReplica } from '../replica/LabReplica';
import type { ReplicaPool } from '../replica/ReplicaPool';
import type { DeviceStorage, LabIdentity } from '../storage/DeviceStorage';
import { ignoreStorageError, reportUnexpectedError, StorageError } from '../storage/errors';
import { createYieldingCheckpoint } from '../timeSlicing';
import type { AutomaticBackupFile, AutomaticBackupFiles } from './AutomaticBackupFiles';
import { encodeBackup } from './encodeBackup';

export const AUTOMATIC_BACKUP_DELAY_MS = 30_000;

export interface AutomaticBackupStatus {
  /** The newest file of the device's solo lab. */
  currentFile: AutomaticBackupFile | undefined;
  /** The files of labs that were replaced or lost, newest first. */
  earlierFiles: readonly AutomaticBackupFile[];
  isUpdateDue: boolean;
  hasFailed: boolean;
}

interface AutomaticBackupContext {
  device: DeviceStorage;
  replicas: ReplicaPool;
  getTimestamp: () => string;
  onChange: () => void;
}

/** The solo lab after `writeCount` writes. */
interface LabVersion extends LabIdentity {
  replica: LabReplica;
  writeCount: number;
}

/** The lab changed while it was being read. */
class StaleVersionError extends Error {}

/** Keeps a copy of the solo lab in a file, which survives the loss of the key-value storage. */
export class AutomaticBackups {
  private storedFiles: AutomaticBackupFile[] = [];
  private hasFailed = false;
  private scheduledVersion: LabVersion | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly fileMutex = new Mutex();

  constructor(
    readonly files: AutomaticBackupFiles,
    private readonly context: AutomaticBackupContext,
  ) {}

  getStatus(): AutomaticBackupStatus {
    const storageId = this.context.device.data.soloLab?.storageId;
    const isUpdateDue = this.findDueVersion() !== undefined;
    return {
      currentFile: this.storedFiles.find((file) => file.storageId === storageId),
      earlierFiles: this.storedFiles.filter((file) => file.storageId !== storageId),
      isUpdateDue,
      hasFailed: isUpdateDue && this.hasFailed,
    };
  }

  async loadFileList(): Promise<void> {
    this.storedFiles = (await this.files.listFiles().catch(ignoreStorageError)) ?? [];
  }

  /** Restarts the delay if the solo lab has changed since the last call. */
  scheduleUpdate(): void {
    const version = this.findDueVersion();
    if (isSameVersion(version, this.scheduledVersion)) return;
    this.scheduledVersion = version;
    clearTimeout(this.timer);
    if (!version) return;
    this.timer = setTimeout(
      () => void this.updateNow(createYieldingCheckpoint()),
      AUTOMATIC_BACKUP_DELAY_MS,
    );
  }

  /** Never rejects. It does not lock the lab: a save aborts it, and schedules the next update. */
  async updateNow(checkpoint?: Checkpoint): Promise<void> {
    const version = this.findDueVersion();
    if (!version) return;
    try {
      await this.writeVersion(version, async () => {
        await checkpoint?.();
        this.assertDue(version);
      });
      this.hasFailed = false;
    } catch (error) {
      if (error instanceof StaleVersionError) return;
      reportUnexpectedError(error);
      this.hasFailed = true;
    }
    this.context.onChange();
  }

  deleteFiles(shouldDelete: (file: AutomaticBackupFile) => boolean): Promise<void> {
    return this.fileMutex.runExclusive(() => this.deleteStoredFiles(shouldDelete));
  }

  /** Call it after the replicas are closed, which aborts a running update. */
  stop(): Promise<void> {
    clearTimeout(this.timer);
    return this.fileMutex.waitForUnlock();
  }

  private findDueVersion(): LabVersion | undefined {
    const { soloLab, session } = this.context.device.data;
    const replica = soloLab && this.context.replicas.find(soloLab.storageId);
    if (!replica || session?.soloUploadStatus === 'uploading') return undefined;
    const { writeCount } = replica;
    const isStored = this.storedFiles.some(
      (file) => file.storageId === soloLab.storageId && file.writeCount === writeCount,
    );
    if (isStored || isLabEmpty(replica.visibleState)) return undefined;
    return { ...soloLab, replica, writeCount };
  }

  private assertDue(version: LabVersion): void {
    if (!isSameVersion(version, this.findDueVersion())) throw new StaleVersionError();
  }

  private async writeVersion(version: LabVersion, checkpoint: Checkpoint): Promise<void> {
    const { replica, storageId, userId, writeCount } = version;
    const createdAt = this.context.getTimestamp();
    const entries = await replica.readVisibleEntries(checkpoint);
    const changeSets = (await replica.readLog(checkpoint)).map((change) => change.changeSet);
    // The PDFs are already in file storage.
    const result = await encodeBackup(
      { createdAt, archive: { userId, entries, changeSets }, pdfsByFileRef: new Map() },
      checkpoint,
      // Compression takes most of the time, and an app in the background has only seconds.
      { isCompressed: false },
    );
    if (!result.ok) throw new StorageError(`The backup of ${storageId} exceeds the size limit`);

    const newFile = { createdAt, labId: getLab(replica.visibleState).id, storageId, writeCount };
    await this.fileMutex.runExclusive(async () => {
      this.assertDue(version);
      await this.files.writeFile(newFile, result.value);
      this.storedFiles = [newFile, ...this.storedFiles];
      await this.deleteStoredFiles((file) => file.storageId === storageId && file !== newFile);
    });
  }

  private async deleteStoredFiles(
    shouldDelete: (file: AutomaticBackupFile) => boolean,
  ): Promise<void> {
    for (const file of this.storedFiles.filter(shouldDelete)) {
      await this.files.deleteFile(file);
      this.storedFiles = this.storedFiles.filter((storedFile) => storedFile !== file);
      this.context.onChange();
    }
  }
}

function isSameVersion(first: LabVersion | undefined, second: LabVersion | undefined): boolean {
  return first?.replica === second?.replica && first?.writeCount === second?.writeCount;
}
