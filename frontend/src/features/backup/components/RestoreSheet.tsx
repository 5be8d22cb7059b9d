import { getLab } from '@tankside/domain/state';
import { isLabEmpty } from '@tankside/domain/sync';
import { useState } from 'react';

import { useFileTask } from '@/components/export';
import { SAVE_ERROR_MESSAGES } from '@/components/form';
import { ActionButton, Notice, Sheet, useFeedback } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks';
import {
  restoreBackup,
  selectAutomaticBackupStatus,
  selectSession,
  type RestorePreview,
} from '@/store';
import { formatCount, joinDetails } from '@/utils';

import { formatBackupTime } from '../services/formatBackupTime';
import { TotalsComparison } from './TotalsComparison';

interface RestoreSheetProps {
  preview: RestorePreview;
  onClose: () => void;
}

export function RestoreSheet({ preview, onClose }: RestoreSheetProps) {
  const { backup, backupState, currentState, missingPdfCount } = preview;
  const dispatch = useAppDispatch();
  const { showSnackbar } = useFeedback();
  const { hasSoloLab } = useAppSelector(selectSession);
  const automaticBackup = useAppSelector(selectAutomaticBackupStatus);
  const { runningTaskName, runTask } = useFileTask<'restore'>();
  const [hasFailed, setHasFailed] = useState(false);
  const isReplacing = currentState !== undefined && !isLabEmpty(currentState);
  const backupColumn = { title: 'Backup', state: backupState };

  async function restoreLab() {
    const result = await dispatch(restoreBackup(backup));
    setHasFailed(!result.ok);
    if (!result.ok) return;
    onClose();
    showSnackbar('Backup restored');
  }

  return (
    <Sheet
      title="Restore this backup?"
      subtitle={joinDetails(
        getLab(backupState).name,
        `Saved ${formatBackupTime(backup.createdAt)}`,
      )}
      onClose={onClose}
      footer={
        <>
          {hasFailed && (
            <Notice
              tone="error"
              title="Nothing was changed."
              message={SAVE_ERROR_MESSAGES.storageFailed}
            />
          )}
          <ActionButton
            label={isReplacing ? 'Replace records' : 'Restore backup'}
            variant={isReplacing ? 'danger' : 'primary'}
            isBusy={runningTaskName !== null}
            onPress={() => void runTask('restore', 'Could not restore the backup', restoreLab)}
          />
        </>
      }
    >
      {isReplacing && (
        <Notice
          tone="warning"
          title={`This replaces every record of “${getLab(currentState).name}”.`}
          message={
            automaticBackup.hasFailed
              ? 'Its automatic backup has failed, so this cannot be undone.'
              : 'A copy stays on this device, under Earlier backups.'
          }
        />
      )}
      {hasSoloLab && !currentState && (
        <Notice
          tone="warning"
          title="This replaces the records that could not be opened."
          message="Changes made after the backup was saved are lost."
        />
      )}
      {missingPdfCount > 0 && (
        <Notice
          tone="info"
          title={`The backup lacks ${formatCount(missingPdfCount, 'PDF file')}.`}
          message={`Attach ${missingPdfCount === 1 ? 'it' : 'each one'} to its document again after the restore.`}
        />
      )}
      <TotalsComparison
        labs={isReplacing ? [{ title: 'Now', state: currentState }, backupColumn] : [backupColumn]}
      />
    </Sheet>
  );
}
