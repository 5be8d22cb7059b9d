import { countLabelsPerPage, type LabelFormat, type TankLabel } from '@tankside/domain/labels';
import { StyleSheet, View } from 'react-native';

import { Grid, Panel, Touchable, Typography } from '@/components/ui';
import { colors, radii, sizes, spacing, type ColorName } from '@/theme';

/** Gives each of up to ten rows a full touch target. */
const SHEET_HEIGHT = 10 * sizes.touchTarget;

type PositionState = 'used' | 'start' | 'printed' | 'free';

const TEXT_COLORS: Record<PositionState, ColorName> = {
  used: 'secondary',
  start: 'onPrimary',
  printed: 'primary',
  free: 'muted',
};

interface StartPositionPanelProps {
  format: LabelFormat;
  labels: readonly TankLabel[];
  startIndex: number;
  onChange: (startIndex: number) => void;
}

/** The first sheet. Tapping a position starts the labels there. */
export function StartPositionPanel({
  format,
  labels,
  startIndex,
  onChange,
}: StartPositionPanelProps) {
  const { columnCount } = format;

  function formatSheetPosition(index: number): string {
    return `Row ${Math.floor(index / columnCount) + 1}, column ${(index % columnCount) + 1}`;
  }

  function getPositionState(index: number): PositionState {
    if (index < startIndex) return 'used';
    if (index === startIndex) return 'start';
    return index < startIndex + labels.length ? 'printed' : 'free';
  }

  return (
    <Panel
      title="Starting position"
      accessory={
        <Typography variant="label" color="primary">
          {formatSheetPosition(startIndex)}
        </Typography>
      }
    >
      <Typography variant="detail" color="muted">
        Tap the first unused label. Print single-sided, at 100% scale.
      </Typography>
      <View role="radiogroup" aria-label="Starting position" style={styles.sheet}>
        <Grid columnCount={columnCount} gap="xs">
          {Array.from({ length: countLabelsPerPage(format) }, (_, index) => {
            const state = getPositionState(index);
            return (
              <Touchable
                key={index}
                role="radio"
                aria-label={formatSheetPosition(index)}
                aria-checked={state === 'start'}
                onPress={() => onChange(index)}
                style={[
                  styles.position,
                  positionStyles[state],
                  { minHeight: SHEET_HEIGHT / format.rowCount },
                ]}
              >
                <Typography
                  variant={state === 'used' ? 'small' : 'tag'}
                  color={TEXT_COLORS[state]}
                  numberOfLines={1}
                >
                  {state === 'used' ? 'Used' : labels[index - startIndex]?.code}
                </Typography>
              </Touchable>
            );
          })}
        </Grid>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.detailPane,
    padding: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.track,
  },
  position: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.mark,
    borderWidth: 1,
  },
});

const positionStyles = StyleSheet.create({
  used: { borderStyle: 'dashed', borderColor: colors.disabled },
  start: { borderColor: colors.primary, backgroundColor: colors.primary },
  printed: { borderColor: colors.tintBorder, backgroundColor: colors.tint },
  free: { borderColor: colors.border, backgroundColor: colors.card },
});
