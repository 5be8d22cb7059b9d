import { Notice } from '@/components/ui';
import { useAppSelector, useLabCalendar } from '@/hooks';
import { selectSyncSummary } from '@/store';
import { formatTimestamp } from '@/utils';

export function OfflineNotice() {
  const { connection, lastSyncedAt } = useAppSelector(selectSyncSummary);
  const calendar = useLabCalendar();
  if (connection !== 'offline') return null;
  return (
    <Notice
      tone="info"
      icon="time-outline"
      title={
        lastSyncedAt === null ? undefined : `Last sync: ${formatTimestamp(lastSyncedAt, calendar)}.`
      }
      message="These figures include this device’s changes, but not later ones from other devices."
    />
  );
}
