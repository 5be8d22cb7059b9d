import { createFailure } from '@tankside/domain/commands';
import { canManageFacility } from '@tankside/domain/permissions';
import { createLabState, type LabState } from '@tankside/domain/state';

import type { PickedFile } from '@/device';
import type { AppServices } from '@/services/AppServices';
import type { AutomaticBackupFile } from '@/services/backup/AutomaticBackupFiles';
import { listFileRefs, MAX_BACKUP_BYTES, type Backup } from '@/services/backup/backupFormat';
import { decodeBackup, type BackupFileErrorCode } from '@/services/backup/decodeBackup';
import { encodeBackup } from '@/services/backup/encodeBackup';
import { encodeTableArchive } from '@/services/backup/encodeTableArchive';
import type { Result } from '@/services/result';
import { ignoreStorageError, wrapStorageErrors } from '@/services/storage/errors';
import { createYieldingCheckpoint } from '@/services/timeSlicing';

import type { AppThunk } from './createAppStore';
import { createStableSelector } from './createStableSelector';
import { selectCurrentUser } from './labSelectors';
import { exportSoloLab, replaceSoloLab } from './sessionThunks';
import { createStorageFailure, getStorageResult, type StorageResult } from './thunkResults';

/** A validated backup, and what restoring it would replace. */
export interface RestorePreview {
  backup: Backup;
  backupState: LabState;
  /** Undefined if the device has no solo lab, or an unreadable one. */
  currentState: LabState | undefined;
  /** The PDFs that are neither in the backup nor on the device. */
  missingPdfCount: number;
}

export type RestorePreviewErrorCode = BackupFileErrorCode | 'unreadable';
export type RestorePreviewResult = Result<RestorePreviewErrorCode, RestorePreview>;

export const selectAutomaticBackupStatus = createStableSelector(
  [(state) => state.automaticBackup],
  (status) => status,
);

/** The value is a backup file of the solo lab, with its PDFs. */
export function createBackupFile(): AppThunk<Result<'tooLarge' | 'storageFailed', Uint8Array>> {
  return async (dispatch, _getState, { documents, getTimestamp }) => {
    const createdAt = getTimestamp();
    const exportResult = await dispatch(exportSoloLab());
    const archive = exportResult.ok && exportResult.value;
    if (!archive) return createFailure('storageFailed');

    const pdfsByFileRef = new Map<string, Uint8Array>();
    let pdfByteCount = 0;
    for (const fileRef of listFileRefs(archive)) {
      const readResult = await getStorageResult(documents.files.readPdf(fileRef));
      if (!readResult.ok) return readResult;
      if (!readResult.value) continue;
      pdfByteCount += readResult.value.length;
      if (pdfByteCount > MAX_BACKUP_BYTES) return createFailure('tooLarge');
      pdfsByFileRef.set(fileRef, readResult.value);
    }
    return encodeBackup({ createdAt, archive, pdfsByFileRef }, createYieldingCheckpoint());
  };
}

/** Validates `file`. It changes nothing. */
export function previewPickedBackup(file: PickedFile): AppThunk<RestorePreviewResult> {
  return async (_dispatch, _getState, services) =>
    file.byteCount > MAX_BACKUP_BYTES
      ? createFailure('tooLarge')
      : previewBackup(services, () => file.readBytes());
}

export function previewAutomaticBackup(file: AutomaticBackupFile): AppThunk<RestorePreviewResult> {
  return (_dispatch, _getState, services) =>
    previewBackup(services, () => services.automaticBackups.files.readFile(file));
}

/**
 * Makes `backup` the solo lab and opens it. The former lab remains as an automatic backup. The first
 * failure to write that one stops the restore; a known failure does not, or a damaged lab could
 * never be replaced.
 */
export function restoreBackup(
  backup: Backup,
): AppThunk<Result<'invalidArchive' | 'storageFailed', void>> {
  return async (dispatch, _getState, { automaticBackups, documents: { files } }) => {
    const wasFailureKnown = automaticBackups.getStatus().hasFailed;
    await automaticBackups.updateNow(createYieldingCheckpoint());
    if (automaticBackups.getStatus().hasFailed && !wasFailureKnown) {
      return createFailure('storageFailed');
    }

    const writtenFileRefs: string[] = [];
    // The PDFs come first, so that no record names a missing file. A file never changes.
    async function writeBackup() {
      for (const [fileRef, bytes] of backup.pdfsByFileRef) {
        if (await files.getPdfUri(fileRef)) continue;
        await files.writePdf(fileRef, bytes);
        writtenFileRefs.push(fileRef);
      }
      return dispatch(replaceSoloLab(backup.archive));
    }

    const result = await writeBackup().catch(createStorageFailure);
    if (result.ok) return result;
    for (const fileRef of writtenFileRefs) await files.deletePdf(fileRef).catch(ignoreStorageError);
    return result;
  };
}

/** Updates the automatic backup without a delay or a timer, since timers stop in the background. */
export function flushAutomaticBackup(): AppThunk<void> {
  return (_dispatch, _getState, services) => services.automaticBackups.updateNow();
}

export function deleteAutomaticBackup({
  storageId,
  writeCount,
}: AutomaticBackupFile): AppThunk<StorageResult> {
  return (_dispatch, _getState, { automaticBackups }) =>
    getStorageResult(
      automaticBackups.deleteFiles(
        (file) => file.storageId === storageId && file.writeCount === writeCount,
      ),
    );
}

/** The value is a ZIP file with every table of the open lab as CSV, pending changes included. */
export function createTableArchive(
  onProgress: (ratio: number) => void,
): AppThunk<Result<'forbidden' | 'storageFailed', Uint8Array>> {
  return async (_dispatch, getState, services) => {
    const replica = services.findOpenSession()?.replica;
    if (!replica || !canManageFacility(selectCurrentUser(getState()))) {
      return createFailure('forbidden');
    }
    const checkpoint = createYieldingCheckpoint();
    const state = replica.visibleState;
    return getStorageResult(
      replica
        .readVisibleEntries(checkpoint)
        .then((entries) => encodeTableArchive(state, entries, checkpoint, onProgress)),
    );
  };
}

async function previewBackup(
  services: AppServices,
  readBytes: () => Promise<Uint8Array>,
): Promise<RestorePreviewResult> {
  try {
    const result = await decodeBackup(
      await wrapStorageErrors(readBytes),
      createYieldingCheckpoint(),
    );
    return result.ok ? { ok: true, value: await createPreview(services, result.value) } : result;
  } catch (error) {
    ignoreStorageError(error);
    return createFailure('unreadable');
  }
}

async function createPreview(
  { device, replicas, documents }: AppServices,
  backup: Backup,
): Promise<RestorePreview> {
  const { soloLab } = device.data;
  const replica = soloLab && (await replicas.openReadableSoloLab(soloLab));
  const deviceUris = await Promise.all(
    listFileRefs(backup.archive)
      .filter((fileRef) => !backup.pdfsByFileRef.has(fileRef))
      .map((fileRef) => documents.files.getPdfUri(fileRef)),
  );
  return {
    backup,
    backupState: createLabState(backup.archive.entries),
    currentState: replica?.visibleState,
    missingPdfCount: deviceUris.filter((uri) => uri === null).length,
  };
}
