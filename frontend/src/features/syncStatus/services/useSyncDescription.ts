import type { PillProps } from '@/components/ui';
import { useAppSelector, useLabCalendar } from '@/hooks';
import { selectSyncSummary, type SyncSummary } from '@/store';
import { formatNumber, formatTimestamp } from '@/utils';

export function useSyncDescription(): Required<PillProps> & { lastSyncText: string } {
  const summary = useAppSelector(selectSyncSummary);
  const calendar = useLabCalendar();
  const lastSyncText = summary.lastSyncedAt
    ? `Last sync: ${formatTimestamp(summary.lastSyncedAt, calendar)}`
    : 'Not synced yet';
  return { ...describeSummary(summary), lastSyncText };
}

function describeSummary({
  connection,
  pendingCount,
  rejectedCount,
}: SyncSummary): Required<PillProps> {
  if (connection === 'offline')
    return { label: 'Offline', icon: 'cloud-offline-outline', tone: 'warning' };
  if (connection === 'syncing') return { label: 'Syncing…', icon: 'sync-outline', tone: 'info' };
  if (rejectedCount > 0) {
    return {
      label: `${formatNumber(rejectedCount)} to review`,
      icon: 'alert-circle-outline',
      tone: 'error',
    };
  }
  if (pendingCount > 0) {
    return {
      label: `${formatNumber(pendingCount)} pending`,
      icon: 'time-outline',
      tone: 'warning',
    };
  }
  return { label: 'Up to date', icon: 'cloud-done-outline', tone: 'success' };
}
