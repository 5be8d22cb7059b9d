import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Touchable, Typography, type IconName } from '@/components/ui';
import { useAppSelector } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { selectSyncSummary } from '@/store';
import { colors, sizes, spacing, useLayout } from '@/theme';
import { formatElapsedTime } from '@/utils';

const CLOCK_INTERVAL_MS = 30_000;

function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

function describeConnection(
  { connection, lastSyncedAt }: ReturnType<typeof selectSyncSummary>,
  now: Date,
): { icon: IconName; text: string } {
  if (connection === 'offline') return { icon: 'cloud-offline-outline', text: 'Offline' };
  if (connection === 'syncing' || !lastSyncedAt) return { icon: 'sync-outline', text: 'Syncing…' };
  return { icon: 'cloud-done-outline', text: `Synced ${formatElapsedTime(lastSyncedAt, now)}` };
}

/** The header's last-sync line. Solo mode has none. */
export function SyncIndicator() {
  const summary = useAppSelector(selectSyncSummary);
  const navigation = useLabNavigation();
  const { isWide } = useLayout();
  const now = useCurrentTime();
  if (summary.connection === 'solo') return null;

  const { icon, text } = describeConnection(summary, now);
  return (
    <Touchable
      aria-label={`Sync status: ${text}`}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.indicator}
    >
      <Icon name={icon} size={22} color={colors.onPrimaryMuted} />
      {isWide && (
        <Typography variant="detail" color="onPrimaryMuted">
          {text}
        </Typography>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
});
