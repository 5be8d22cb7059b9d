import { createFailure } from '@tankside/domain/commands';

import type { Result } from '@/services/result';
import { closeSession } from '@/services/session/serverSession';
import { parseSoloLabArchive, type SoloLabArchive } from '@/services/session/soloLabArchive';
import {
  openSoloSession,
  readSoloLabArchive,
  restoreSoloLab,
} from '@/services/session/soloSession';
import { isSoloUploadRunning } from '@/services/sync/soloUpload';
import { createYieldingCheckpoint } from '@/services/timeSlicing';

import type { AppThunk } from './createAppStore';
import { getStorageResult, type StorageResult } from './thunkResults';

/** Loads the stored session. It is also the retry after `storageError`. */
export function startApp(): AppThunk<void> {
  return (_dispatch, _getState, services) => services.start();
}

/** Stops the sync loops and timers, and resolves when the last write has ended. */
export function stopApp(): AppThunk<void> {
  return (_dispatch, _getState, services) => services.stop();
}

/** Syncs at once, even during a backoff. Resolves when the attempt has succeeded or failed. */
export function syncNow(): AppThunk<void> {
  return (_dispatch, _getState, services) => services.syncNow();
}

/** Opens the device's solo lab, and creates it first if there is none. */
export function startSoloMode(): AppThunk<StorageResult> {
  return (_dispatch, _getState, services) => getStorageResult(openSoloSession(services));
}

/** Also leaves solo mode. The lab's data and pending changes stay on the device. */
export function signOut(): AppThunk<StorageResult> {
  return (_dispatch, _getState, services) => getStorageResult(closeSession(services));
}

/** Clears a final `soloUploadStatus` after the user has seen it. */
export function dismissSoloUploadOutcome(): AppThunk<StorageResult> {
  return (_dispatch, _getState, { device }) =>
    getStorageResult(
      device.update(({ session }) =>
        session && !isSoloUploadRunning(session.soloUploadStatus)
          ? { session: { ...session, soloUploadStatus: null } }
          : {},
      ),
    );
}

/** The value is null if the device has no solo lab. */
export function exportSoloLab(): AppThunk<StorageResult<SoloLabArchive | null>> {
  return (_dispatch, _getState, services) => getStorageResult(readSoloLabArchive(services));
}

/** Validates a value of `exportSoloLab`, atomically makes it the solo lab, and opens it. */
export function replaceSoloLab(
  value: unknown,
): AppThunk<Result<'invalidArchive' | 'storageFailed', void>> {
  return async (_dispatch, _getState, services) => {
    const archive = await parseSoloLabArchive(value, createYieldingCheckpoint());
    if (!archive) return createFailure('invalidArchive');
    return getStorageResult(restoreSoloLab(services, archive));
  };
}
