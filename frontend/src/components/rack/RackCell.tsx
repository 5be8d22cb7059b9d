import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Touchable, Typography } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

import type { CellAppearance } from './cellAppearance';
import type { CellShape } from './rackGeometry';

/** A narrower cell has less padding, so that a word such as `mCherry` fits on one line. */
const MIN_PADDED_WIDTH = 70;

interface RackCellProps extends CellAppearance {
  row: number;
  col: number;
  width: number;
  height: number;
  shape: CellShape;
  titleLineCount: number;
  onPress: (row: number, col: number) => void;
}

function getTextColor({
  tone,
  isSelected,
  isAvailable,
  isDimmed,
  isQuarantined,
}: CellAppearance): string {
  if (isSelected) return colors.onPrimary;
  if (isAvailable && !isQuarantined) return colors.primary;
  return isDimmed || !tone ? colors.muted : tone.text;
}

export const RackCell = memo(function RackCell({
  row,
  col,
  width,
  height,
  shape,
  titleLineCount,
  onPress,
  ...appearance
}: RackCellProps) {
  const {
    accessibilityLabel,
    tone,
    hasSickness,
    isSelected,
    isDimmed,
    isAvailable,
    isQuarantined,
  } = appearance;
  const toneStyle = tone
    ? { backgroundColor: tone.surface, borderColor: tone.border }
    : styles.freeSlot;
  const color = getTextColor(appearance);

  return (
    <Touchable
      aria-label={hasSickness ? `${accessibilityLabel}, recent sickness` : accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress(row, col)}
      style={[
        styles.cell,
        shape === 'low' && styles.lowCell,
        width < MIN_PADDED_WIDTH && styles.narrowCell,
        { width, height },
        toneStyle,
        isDimmed && styles.dimmed,
        isAvailable && !isQuarantined && styles.available,
        isSelected && styles.selected,
      ]}
    >
      {tone ? (
        <TankText {...appearance} shape={shape} titleLineCount={titleLineCount} color={color} />
      ) : (
        !isDimmed && <Icon name={isSelected ? 'checkmark' : 'add'} color={color} />
      )}
    </Touchable>
  );
});

function TankText({
  title,
  figure,
  caption,
  hasSickness,
  isQuarantined,
  isSelected,
  shape,
  titleLineCount,
  color,
}: CellAppearance & Pick<RackCellProps, 'shape' | 'titleLineCount'> & { color: string }) {
  const titleText = (
    <Typography variant="tag" numberOfLines={titleLineCount} style={[styles.title, { color }]}>
      {title}
    </Typography>
  );
  const figureText = (
    <Typography variant="heading" numberOfLines={1} style={[styles.figure, { color }]}>
      {figure}
    </Typography>
  );
  const captionText = (
    <Typography variant="small" numberOfLines={1} style={{ color }}>
      {caption}
    </Typography>
  );
  const sicknessIcon = hasSickness && (
    <Icon name="medkit" size={14} color={isSelected ? color : colors.error} />
  );
  const quarantineIcon = isQuarantined && <Icon name="warning" size={14} color={color} />;

  if (shape === 'low') {
    return (
      <>
        <View style={styles.line}>
          {titleText}
          {sicknessIcon}
          {quarantineIcon}
        </View>
        <View style={styles.line}>
          {figureText}
          {captionText}
        </View>
      </>
    );
  }
  return (
    <>
      {titleText}
      <View>
        <View style={styles.line}>
          {figureText}
          {sicknessIcon}
        </View>
        <View style={styles.line}>
          {captionText}
          {quarantineIcon}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cell: {
    justifyContent: 'space-between',
    paddingTop: 6,
    paddingBottom: 5,
    paddingLeft: 6,
    paddingRight: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  lowCell: { paddingTop: spacing.xs, paddingBottom: 1 },
  narrowCell: { paddingLeft: spacing.xs, paddingRight: 2 },
  freeSlot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.inputBorder,
    borderStyle: 'dashed',
  },
  dimmed: { backgroundColor: colors.card, borderColor: colors.border },
  available: { backgroundColor: colors.tint, borderColor: colors.primary },
  selected: {
    backgroundColor: colors.primary,
    borderColor: colors.card,
    borderStyle: 'solid',
    boxShadow: `0 0 0 2px ${colors.primary}`,
  },
  title: { letterSpacing: -0.2 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  figure: { fontWeight: '700', lineHeight: 22, minHeight: 22 },
});
