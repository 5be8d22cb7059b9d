import { useFileTask } from '@/components/export';
import { ActionButton, useFeedback } from '@/components/ui';
import { useAdapters } from '@/device';
import { useAppDispatch, useToday } from '@/hooks';
import { createBackupFile, MAX_BACKUP_MEGABYTES, ZIP_MEDIA_TYPE } from '@/store';

import { TaskPanel } from './TaskPanel';

const FAILURE_MESSAGES = {
  tooLarge: `A backup holds up to ${MAX_BACKUP_MEGABYTES} MB. Remove some PDF files, then try again.`,
  storageFailed: 'Could not read the records on this device. No backup was made.',
};

export function BackupFilePanel() {
  const dispatch = useAppDispatch();
  const { fileExchange } = useAdapters();
  const { showSnackbar } = useFeedback();
  const today = useToday();
  const { runningTaskName, runTask } = useFileTask<'backup'>();

  async function shareBackup() {
    const result = await dispatch(createBackupFile());
    if (!result.ok) {
      showSnackbar(FAILURE_MESSAGES[result.errorCode]);
      return;
    }
    await fileExchange.shareFile({
      name: `Tankside backup ${today}.zip`,
      mimeType: ZIP_MEDIA_TYPE,
      content: result.value,
    });
  }

  return (
    <TaskPanel
      icon="archive-outline"
      title="Back up to a file"
      description="One file with all your records, their history and your PDF documents. Keep it somewhere else, in case this device is lost or damaged."
    >
      <ActionButton
        label="Save backup"
        icon="share-outline"
        isBusy={runningTaskName !== null}
        onPress={() => void runTask('backup', 'Could not save the backup', shareBackup)}
      />
    </TaskPanel>
  );
}
