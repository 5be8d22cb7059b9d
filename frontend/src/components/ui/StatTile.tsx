import { StyleSheet, View } from 'react-native';

import { spacing, tones, type ToneName } from '@/theme';

import { panelStyle } from './Panel';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface StatTileProps {
  label: string;
  value: string;
  /** Follows the value: a unit, or a few words. */
  caption?: string;
  tone?: ToneName;
  /** Opens the rows behind the value. */
  onPress?: () => void;
}

export function StatTile({ label, value, caption, tone, onPress }: StatTileProps) {
  const accessibilityLabel = `${label}: ${value} ${caption ?? ''}`.trim();
  const style = [panelStyle, styles.tile, tone && { backgroundColor: tones[tone].surface }];
  const content = (
    <>
      <Typography variant="detail" color="secondary">
        {label}
      </Typography>
      <View style={styles.valueRow}>
        <Typography variant="figure">{value}</Typography>
        {caption !== undefined && (
          <Typography variant="detail" color="secondary">
            {caption}
          </Typography>
        )}
      </View>
    </>
  );
  if (onPress)
    return (
      <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={style}>
        {content}
      </Touchable>
    );
  return (
    <View accessible role="group" aria-label={accessibilityLabel} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
