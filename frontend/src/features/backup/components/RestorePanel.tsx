import {
  ActionButton,
  Column,
  DividedRows,
  IconAction,
  ListRow,
  Row,
  SectionLabel,
  useFeedback,
} from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks';
import {
  deleteAutomaticBackup,
  selectAutomaticBackupStatus,
  type AutomaticBackupFile,
} from '@/store';

import { formatBackupTime } from '../services/formatBackupTime';
import { RestorePrompt } from './RestorePrompt';
import { TaskPanel } from './TaskPanel';
import { useRestorePreview } from './useRestorePreview';

export function RestorePanel() {
  const dispatch = useAppDispatch();
  const { requestConfirmation, showSnackbar } = useFeedback();
  const { earlierFiles } = useAppSelector(selectAutomaticBackupStatus);
  const { result, isChecking, pickBackupFile, openAutomaticBackup, clearResult } =
    useRestorePreview();

  async function deleteEarlierBackup(file: AutomaticBackupFile) {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this backup?',
      message: `The backup from ${formatBackupTime(file.createdAt)} is deleted for good. Your current records are not affected.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { ok } = await dispatch(deleteAutomaticBackup(file));
    showSnackbar(ok ? 'Backup deleted' : 'Could not delete the backup');
  }

  return (
    <TaskPanel
      icon="refresh-outline"
      title="Restore"
      description="Replace the records on this device with a backup. You see what it holds before anything changes."
    >
      {result && <RestorePrompt result={result} onClose={clearResult} />}
      <ActionButton
        variant="secondary"
        label={isChecking ? 'Opening the backup…' : 'Choose backup file'}
        icon="folder-open-outline"
        isBusy={isChecking}
        onPress={pickBackupFile}
      />
      {earlierFiles.length > 0 && (
        <Column gap="none">
          <SectionLabel>Earlier backups</SectionLabel>
          <DividedRows>
            {earlierFiles.map((file) => (
              <Row key={`${file.storageId}:${file.writeCount}`}>
                <Column fill>
                  <ListRow
                    icon="time-outline"
                    tone="neutral"
                    title={formatBackupTime(file.createdAt)}
                    subtitle="Records this device had before"
                    onPress={() => openAutomaticBackup(file)}
                  />
                </Column>
                <IconAction
                  label={`Delete the backup from ${formatBackupTime(file.createdAt)}`}
                  icon="trash-outline"
                  onPress={() => void deleteEarlierBackup(file)}
                />
              </Row>
            ))}
          </DividedRows>
        </Column>
      )}
    </TaskPanel>
  );
}
