import type { ScaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import { Typography } from '@/components/ui';
import { colors, maxFontScales, spacing, textStyles, tones } from '@/theme';

export const Y_TICK_COUNT = 5;
const X_LABEL_WIDTH = 64;
const LABEL_HEIGHT = textStyles.small.lineHeight;

export interface LinePoint {
  key: string;
  x: number;
  y: number;
  isFlagged: boolean;
}

export interface RangeLineData<Point = LinePoint> {
  /** In ascending order of `x`. */
  points: readonly Point[];
  band: { min: number; max: number; label: string };
  xDomain: readonly [number, number];
  xTicks: readonly { x: number; label: string }[];
}

interface RangeLinePlotProps {
  data: RangeLineData;
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
}

/** The part of `RangeLineChart` that a touch does not change. */
export const RangeLinePlot = memo(function RangeLinePlot({
  data: { points, band, xDomain, xTicks },
  xScale,
  yScale,
}: RangeLinePlotProps) {
  const left = xScale(xDomain[0]);
  const right = xScale(xDomain[1]);
  const yTicks = yScale.ticks(Y_TICK_COUNT);
  const formatYTick = yScale.tickFormat(Y_TICK_COUNT);
  const path = line()(points.map(({ x, y }) => [xScale(x), yScale(y)]));

  return (
    <View aria-hidden style={styles.plot}>
      <Svg width="100%" height="100%">
        <Rect
          x={left}
          y={yScale(band.max)}
          width={right - left}
          height={yScale(band.min) - yScale(band.max)}
          fill={colors.tint}
        />
        {yTicks.map(yScale).map((y) => (
          <Line key={y} x1={left} x2={right} y1={y} y2={y} stroke={colors.border} />
        ))}
        {path !== null && (
          <Path
            d={path}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        )}
        {points.map(({ key, x, y, isFlagged }) => (
          <Circle
            key={key}
            cx={xScale(x)}
            cy={yScale(y)}
            r={isFlagged ? 5.5 : 3.5}
            fill={isFlagged ? tones.error.solid : colors.primary}
            stroke={colors.card}
          />
        ))}
      </Svg>
      <Typography
        variant="tag"
        color="primary"
        style={[styles.label, { left: left + spacing.sm, top: yScale(band.max) + spacing.xs }]}
      >
        {band.label}
      </Typography>
      {yTicks.map((tick) => (
        <Typography
          key={tick}
          variant="small"
          maxFontSizeMultiplier={maxFontScales.compact}
          color="muted"
          style={[styles.label, { top: yScale(tick) - LABEL_HEIGHT / 2 }]}
        >
          {formatYTick(tick)}
        </Typography>
      ))}
      {xTicks.map(({ x, label }) => (
        <Typography
          key={x}
          variant="small"
          maxFontSizeMultiplier={maxFontScales.compact}
          color="muted"
          align="center"
          style={[styles.label, styles.xLabel, { left: xScale(x) - X_LABEL_WIDTH / 2 }]}
        >
          {label}
        </Typography>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: { position: 'absolute' },
  xLabel: { bottom: 0, width: X_LABEL_WIDTH },
});
