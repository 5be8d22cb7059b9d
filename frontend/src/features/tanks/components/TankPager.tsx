import { formatPosition } from '@tankside/domain/facility';
import type { PositionedTank } from '@tankside/domain/integrity';
import { getAdjacentTanks } from '@tankside/domain/tanks';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Column, Icon, Row, Touchable, Typography } from '@/components/ui';
import { useLabQuery } from '@/hooks';
import { colors, sizes, spacing } from '@/theme';

const SWIPE_ACTIVATION_DISTANCE = 16;
const SWIPE_COMMIT_DISTANCE = 64;
const DRAG_RESISTANCE = 0.5;

interface TankPagerProps {
  tankId: string;
  /** Shown between the two buttons. */
  heading: ReactNode;
  /** That of `children`, with which the buttons align. */
  horizontalPadding: ViewStyle;
  onSelectTank: (tankId: string) => void;
  children: ReactNode;
}

/** Steps to the adjacent tank on the rack, by a swipe over `children` or by a button. */
export function TankPager({
  tankId,
  heading,
  horizontalPadding,
  onSelectTank,
  children,
}: TankPagerProps) {
  const { previous, next } = useLabQuery(getAdjacentTanks, tankId);
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = Gesture.Pan()
    .withTestId('tank-swipe')
    .runOnJS(true)
    .hitSlop({ left: -sizes.swipeBackEdge })
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_RESISTANCE))
    .onEnd(({ translationX }, isCompleted) => {
      const adjacentTank = translationX < 0 ? next : previous;
      if (isCompleted && adjacentTank && Math.abs(translationX) >= SWIPE_COMMIT_DISTANCE) {
        onSelectTank(adjacentTank.id);
        // The new tank slides in from the opposite side.
        offset.set(-Math.sign(translationX) * SWIPE_COMMIT_DISTANCE);
      }
      offset.set(withTiming(0, { duration: 160 }));
    });

  return (
    <Column fill gap="none">
      <Row gap="none" style={[styles.header, horizontalPadding]}>
        <StepButton direction="Previous" tank={previous} onSelectTank={onSelectTank} />
        <Column fill gap="none" align="center">
          {heading}
        </Column>
        <StepButton direction="Next" tank={next} onSelectTank={onSelectTank} />
      </Row>
      <GestureDetector gesture={swipe}>
        <Animated.View style={[styles.content, slideStyle]}>{children}</Animated.View>
      </GestureDetector>
    </Column>
  );
}

interface StepButtonProps extends Pick<TankPagerProps, 'onSelectTank'> {
  direction: 'Previous' | 'Next';
  tank: PositionedTank | undefined;
}

function StepButton({ direction, tank, onSelectTank }: StepButtonProps) {
  if (!tank) return <Column style={[styles.stepButton, styles.stepPlaceholder]} />;
  const isNext = direction === 'Next';
  return (
    <Touchable
      aria-label={`${direction} tank, ${formatPosition(tank)}`}
      onPress={() => onSelectTank(tank.id)}
      style={[styles.stepButton, isNext && styles.nextButton]}
    >
      <Icon name={isNext ? 'chevron-forward' : 'chevron-back'} color={colors.primary} />
      <Typography variant="label" color="primary">
        {formatPosition(tank)}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The margin offsets the blank side of the chevron icons.
  header: { marginHorizontal: -spacing.xs, paddingVertical: spacing.xs },
  content: { flex: 1 },
  stepButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: 64,
    minHeight: sizes.touchTarget,
  },
  stepPlaceholder: { minHeight: spacing.sm },
  nextButton: { flexDirection: 'row-reverse' },
});
