import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones, type ToneName } from '@/theme';

interface MeterProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1; a larger value fills the bar. */
  ratio: number;
  tone?: ToneName;
  /** Draws a threshold mark at this ratio. */
  markRatio?: number;
}

export function Meter({ label, ratio, tone = 'success', markRatio }: MeterProps) {
  const percent = Math.min(Math.max(ratio, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
      {markRatio !== undefined && <View style={[styles.mark, { left: `${markRatio * 100}%` }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  bar: { height: spacing.sm, borderRadius: radii.pill },
  mark: { position: 'absolute', top: -3, bottom: -3, width: 2, backgroundColor: colors.secondary },
});
