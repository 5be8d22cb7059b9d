import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme';

import { Row } from './Flex';
import { Typography } from './Typography';

export interface LegendItem {
  label: string;
  color: string;
  borderColor?: string;
}

export function Legend({ items }: { items: readonly LegendItem[] }) {
  return (
    <View style={styles.legend}>
      {items.map(({ label, color, borderColor = color }) => (
        <Row key={`${label}${color}`} gap="xs">
          <View style={[styles.swatch, { backgroundColor: color, borderColor }]} />
          <Typography variant="detail" color="muted">
            {label}
          </Typography>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    columnGap: spacing.md,
    flexShrink: 1,
  },
  swatch: { width: 14, height: 14, borderRadius: radii.mark, borderWidth: 1 },
});
