import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Touchable, Typography } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

import type { CellAppearance } from './cellAppearance';

interface RackCellProps extends CellAppearance {
  row: number;
  col: number;
  width: number;
  height: number;
  onPress: (row: number, col: number) => void;
}

export const RackCell = memo(function RackCell({
  row,
  col,
  width,
  height,
  onPress,
  accessibilityLabel,
  tone,
  title,
  figure,
  caption,
  isQuarantined,
  hasSickness,
  isSelected,
  isDimmed,
}: RackCellProps) {
  const toneStyle = tone
    ? { backgroundColor: tone.surface, borderColor: tone.border }
    : styles.freeSlot;
  const unselectedColor = isDimmed || !tone ? colors.muted : tone.text;
  const color = isSelected ? colors.onPrimary : unselectedColor;

  return (
    <Touchable
      aria-label={hasSickness ? `${accessibilityLabel}, recent sickness` : accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress(row, col)}
      style={[
        styles.cell,
        { width, height },
        toneStyle,
        isDimmed && styles.dimmed,
        isSelected && styles.selected,
      ]}
    >
      {tone ? (
        <>
          <Typography variant="tag" numberOfLines={2} style={[styles.title, { color }]}>
            {title}
          </Typography>
          <View>
            <View style={styles.line}>
              <Typography variant="heading" numberOfLines={1} style={[styles.figure, { color }]}>
                {figure}
              </Typography>
              {hasSickness && (
                <Icon name="medkit" size={14} color={isSelected ? color : colors.error} />
              )}
            </View>
            <View style={styles.line}>
              <Typography variant="small" numberOfLines={1} style={{ color }}>
                {caption}
              </Typography>
              {isQuarantined && <Icon name="warning" size={14} color={color} />}
            </View>
          </View>
        </>
      ) : (
        !isDimmed && <Icon name={isSelected ? 'checkmark' : 'add'} color={color} />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    justifyContent: 'space-between',
    paddingVertical: 6,
    paddingLeft: 6,
    paddingRight: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  freeSlot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.inputBorder,
    borderStyle: 'dashed',
  },
  dimmed: { backgroundColor: colors.card, borderColor: colors.border },
  selected: {
    backgroundColor: colors.primary,
    borderColor: colors.card,
    borderStyle: 'solid',
    boxShadow: `0 0 0 2px ${colors.primary}`,
  },
  title: { letterSpacing: -0.2 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  figure: { fontWeight: '700', lineHeight: 22 },
});
