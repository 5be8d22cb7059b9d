import { Notice, Pill, PropertyRow, type PillProps } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks';
import {
  flushAutomaticBackup,
  selectAutomaticBackupStatus,
  type AutomaticBackupStatus,
} from '@/store';

import { formatBackupTime } from '../services/formatBackupTime';
import { TaskPanel } from './TaskPanel';

function getStatusPill({ hasFailed, isUpdateDue, currentFile }: AutomaticBackupStatus): PillProps {
  if (hasFailed) return { label: 'Failed', tone: 'error' };
  if (isUpdateDue) return { label: 'Saving soon', tone: 'info' };
  return currentFile ? { label: 'Up to date', tone: 'success' } : { label: 'No records' };
}

export function AutomaticBackupPanel() {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectAutomaticBackupStatus);

  return (
    <TaskPanel
      icon="shield-checkmark-outline"
      title="Automatic backup"
      description="Tankside keeps a second copy on this device, and offers it if your records ever fail to open. Removing the app removes it too."
      accessory={<Pill {...getStatusPill(status)} />}
    >
      <PropertyRow
        label="Last saved"
        value={status.currentFile ? formatBackupTime(status.currentFile.createdAt) : 'Not yet'}
      />
      {status.hasFailed && (
        <Notice
          tone="error"
          message="Your latest changes could not be backed up. Free up some storage space."
          action={{ label: 'Try again', onPress: () => void dispatch(flushAutomaticBackup()) }}
        />
      )}
    </TaskPanel>
  );
}
