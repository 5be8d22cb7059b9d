import { useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Icon, Touchable, Typography, useAnnouncement, type IconName } from '@/components/ui';
import { useAppSelector } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { selectSyncSummary } from '@/store';
import { sizes, spacing, tones, type ToneName } from '@/theme';
import { formatCount } from '@/utils';

import { usePageInsets } from './usePageInsets';

interface BannerProps {
  tone: ToneName;
  icon: IconName;
  text: string;
}

function useBannerProps(): BannerProps | undefined {
  const { connection, pendingCount, rejectedCount } = useAppSelector(selectSyncSummary);
  if (connection === 'offline') {
    const text =
      pendingCount === 0
        ? 'Offline – you can keep working'
        : `Offline – ${formatCount(pendingCount, 'change')} pending`;
    return { tone: 'warning', icon: 'cloud-offline-outline', text };
  }
  if (rejectedCount > 0) {
    const text = `${formatCount(rejectedCount, 'change')} not accepted by the server`;
    return { tone: 'error', icon: 'alert-circle-outline', text };
  }
  return undefined;
}

/** Says below the header that changes are waiting, or that the server refused some. */
export function SyncBanner() {
  const bannerProps = useBannerProps();
  // Sync status says the same in its own summary.
  if (useRoute().name === 'SyncStatus') return null;
  return bannerProps && <Banner {...bannerProps} />;
}

/** Announces the banner's text. It is rendered once, since every screen has its own banner. */
export function SyncAnnouncement() {
  useAnnouncement(useBannerProps()?.text);
  return null;
}

function Banner({ tone, icon, text }: BannerProps) {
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
