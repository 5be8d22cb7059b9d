import { scaleLinear } from 'd3-scale';
import { useMemo, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { Typography, useElementSize } from '@/components/ui';
import { colors, radii, spacing, tones } from '@/theme';

import { RangeLinePlot, Y_TICK_COUNT, type LinePoint, type RangeLineData } from './RangeLinePlot';

const MARGINS = { top: 16, right: 10, bottom: 26, left: 48 };
const Y_PADDING_RATIO = 0.06;
const RING_SIZE = 18;
/** Raises the read-out above the line and the finger. */
const READOUT_OFFSET = 40;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RangeLineChartProps<Point> {
  /** Names the chart for screen readers. */
  label: string;
  data: RangeLineData<Point>;
  /** Returns the read-out of the selected point. */
  describePoint: (point: Point) => string;
}

function createScales({ points, band, xDomain }: RangeLineData, width: number, height: number) {
  const values = [band.min, band.max, ...points.map((point) => point.y)];
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const padding = (max - min || 1) * Y_PADDING_RATIO;
  return {
    xScale: scaleLinear(xDomain, [MARGINS.left, width - MARGINS.right]),
    yScale: scaleLinear(
      [Math.max(0, min - padding), max + padding],
      [height - MARGINS.bottom, MARGINS.top],
    ).nice(Y_TICK_COUNT),
  };
}

/** A line of non-negative values over the band of their range. A touch reads out the nearest point. */
export function RangeLineChart<Point extends LinePoint>({
  label,
  data,
  describePoint,
}: RangeLineChartProps<Point>) {
  const { width, height, onLayout } = useElementSize();
  const { xScale, yScale } = useMemo(
    () => createScales(data, width, height),
    [data, width, height],
  );
  const [selectedKey, setSelectedKey] = useState<string>();
  const { points } = data;
  const selectedPoint = points.find((point) => point.key === selectedKey) ?? points.at(-1);
  const selectedIndex = selectedPoint ? points.indexOf(selectedPoint) : 0;

  function selectNearestPoint({ nativeEvent }: GestureResponderEvent) {
    const distances = points.map((point) => Math.abs(xScale(point.x) - nativeEvent.locationX));
    setSelectedKey(points[distances.indexOf(Math.min(...distances))]?.key);
  }

  function selectAdjacentPoint(actionName: string) {
    const point = points[selectedIndex + (actionName === 'increment' ? 1 : -1)];
    if (point) setSelectedKey(point.key);
  }

  function renderReadout(point: Point) {
    const [x, y] = [xScale(point.x), yScale(point.y)];
    const side = x > width / 2 ? { right: width - x } : { left: x };
    const borderColor = point.isFlagged ? tones.error.border : colors.accent;
    return (
      <>
        <View style={[styles.ring, { left: x, top: y, borderColor }]} />
        <View style={[styles.readout, side, { top: Math.max(0, y - READOUT_OFFSET) }]}>
          <Typography variant="tag" color="onPrimary">
            {describePoint(point)}
          </Typography>
        </View>
      </>
    );
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.max(0, points.length - 1)}
      aria-valuenow={selectedIndex}
      aria-valuetext={selectedPoint ? describePoint(selectedPoint) : 'No values'}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={(event) => selectAdjacentPoint(event.nativeEvent.actionName)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectNearestPoint}
      onResponderMove={selectNearestPoint}
      onLayout={onLayout}
      style={styles.chart}
    >
      {width > 0 && <RangeLinePlot data={data} xScale={xScale} yScale={yScale} />}
      {width > 0 && selectedPoint && renderReadout(selectedPoint)}
    </View>
  );
}

// The children ignore touches, so that `locationX` is relative to the chart.
const styles = StyleSheet.create({
  chart: { flexGrow: 1, minHeight: 220 },
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    margin: -RING_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    pointerEvents: 'none',
  },
  readout: {
    position: 'absolute',
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});
