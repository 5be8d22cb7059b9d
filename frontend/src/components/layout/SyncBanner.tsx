import { StyleSheet } from 'react-native';

import { Icon, Touchable, Typography, type IconName } from '@/components/ui';
import { useAppSelector } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { selectSyncSummary } from '@/store';
import { sizes, spacing, tones, type ToneName } from '@/theme';
import { formatCount } from '@/utils';

import { usePageInsets } from './usePageInsets';

/** Says below the header that changes are waiting, or that the server refused some. */
export function SyncBanner() {
  const { connection, pendingCount, rejectedCount } = useAppSelector(selectSyncSummary);
  if (connection === 'offline') {
    const text =
      pendingCount === 0
        ? 'Offline – you can keep working'
        : `Offline – ${formatCount(pendingCount, 'change')} pending`;
    return <Banner tone="warning" icon="cloud-offline-outline" text={text} />;
  }
  if (rejectedCount > 0) {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        text={`${formatCount(rejectedCount, 'change')} not accepted by the server`}
      />
    );
  }
  return null;
}

function Banner({ tone, icon, text }: { tone: ToneName; icon: IconName; text: string }) {
  const navigation = useLabNavigation();
  const { horizontalPadding } = usePageInsets();
  const { text: color, surface } = tones[tone];
  return (
    <Touchable
      aria-label={text}
      onPress={() => navigation.navigate('SyncStatus')}
      style={[styles.banner, horizontalPadding, { backgroundColor: surface }]}
    >
      <Icon name={icon} color={color} />
      <Typography variant="label" style={[styles.text, { color }]}>
        {text}
      </Typography>
      <Icon name="chevron-forward" size={18} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
});
