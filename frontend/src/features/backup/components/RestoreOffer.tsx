import { ActionButton, Column, Notice } from '@/components/ui';
import { useAppSelector } from '@/hooks';
import { selectAutomaticBackupStatus, selectSession } from '@/store';

import { formatBackupTime } from '../services/formatBackupTime';
import { RestorePrompt } from './RestorePrompt';
import { useRestorePreview } from './useRestorePreview';

/** For a device with no open lab. It offers the automatic backup of a lost or unreadable solo lab. */
export function RestoreOffer() {
  const { status, hasSoloLab } = useAppSelector(selectSession);
  const { currentFile, earlierFiles } = useAppSelector(selectAutomaticBackupStatus);
  const { result, isChecking, pickBackupFile, openAutomaticBackup, clearResult } =
    useRestorePreview();
  const isSoloLabAvailable = hasSoloLab && status !== 'storageError';
  const offeredFile = isSoloLabAvailable ? undefined : (currentFile ?? earlierFiles[0]);

  return (
    <Column>
      {offeredFile && (
        <Notice
          tone="info"
          icon="shield-checkmark-outline"
          title="Missing your rack?"
          message={`This device has an automatic backup from ${formatBackupTime(offeredFile.createdAt)}.`}
          action={{ label: 'Restore', onPress: () => openAutomaticBackup(offeredFile) }}
        />
      )}
      {result && <RestorePrompt result={result} onClose={clearResult} />}
      <ActionButton
        variant="text"
        icon="folder-open-outline"
        label={isChecking ? 'Opening the backup…' : 'Restore from a backup file'}
        isBusy={isChecking}
        onPress={pickBackupFile}
      />
    </Column>
  );
}
