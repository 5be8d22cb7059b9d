import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, useLayout } from '@/theme';

import { Column, Row } from './Flex';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface SegmentPickerProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  minHeight?: number;
}

export function SegmentPicker<Value>({
  label,
  choices,
  value,
  onChange,
  minHeight = sizes.touchTarget,
}: SegmentPickerProps<Value>) {
  const { isLargeTextPhone } = useLayout();
  // Without the outer view, Yoga widens the track to fill a parent `Row`.
  return (
    <View style={styles.frame}>
      <Row
        role="radiogroup"
        aria-label={label}
        gap="none"
        align="stretch"
        wrap={isLargeTextPhone}
        style={styles.track}
      >
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          return (
            <Touchable
              key={choice.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(choice.value)}
              style={[styles.target, { minHeight }]}
            >
              <Column
                justify="center"
                style={[
                  styles.segment,
                  isLargeTextPhone && styles.narrowSegment,
                  isSelected && styles.selectedSegment,
                ]}
              >
                <Typography
                  variant="strong"
                  align="center"
                  color={isSelected ? 'onPrimary' : 'secondary'}
                  numberOfLines={1}
                  style={styles.label}
                >
                  {choice.label}
                </Typography>
              </Column>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  track: {
    backgroundColor: colors.track,
    borderRadius: radii.card,
    paddingHorizontal: spacing.xs,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  segment: { flexGrow: 1, borderRadius: radii.input, paddingHorizontal: spacing.md },
  narrowSegment: { paddingHorizontal: spacing.sm },
  selectedSegment: { backgroundColor: colors.primary },
  label: { fontSize: 14 },
});
