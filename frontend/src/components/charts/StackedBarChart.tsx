import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable, Typography, useElementSize, type LegendItem } from '@/components/ui';
import { colors, radii, sizes } from '@/theme';
import { formatNumber } from '@/utils';

/** Among narrower bars, only the tallest shows its total. */
const MIN_TOTAL_WIDTH = 22;
const LABEL_CHARACTER_WIDTH = 9;
/** A label can be wider than its bar, since the neighbouring bars then have none. */
const LABEL_WIDTH = 80;

interface StackedBar {
  key: string;
  label: string;
  /** One value per series. */
  values: readonly number[];
}

interface StackedBarChartProps<Bar> {
  /** Names the chart for screen readers. */
  label: string;
  /** From the bottom of a bar to its top. Pass the same array to `Legend`. */
  series: readonly LegendItem[];
  bars: readonly Bar[];
  /** The height of the tallest bar. */
  height?: number;
  /** Ignored while the bars are narrower than a touch target. */
  onPressBar?: (bar: Bar) => void;
}

function getTotal({ values }: StackedBar): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function StackedBarChart<Bar extends StackedBar>({
  label,
  series,
  bars,
  height = 128,
  onPressBar,
}: StackedBarChartProps<Bar>) {
  const { width, onLayout } = useElementSize();
  const { fontScale } = useWindowDimensions();
  const barPitch = (width || sizes.readableWidth) / bars.length;
  const maxTotal = Math.max(1, ...bars.map(getTotal));
  const maxLabelLength = Math.max(1, ...bars.map((bar) => bar.label.length));
  const labelInterval = Math.ceil((maxLabelLength * LABEL_CHARACTER_WIDTH * fontScale) / barPitch);
  const labelOffset = Math.floor(labelInterval / 2);
  const tallestBar = bars.find((bar) => getTotal(bar) === maxTotal);

  function renderBar(bar: Bar, barIndex: number) {
    const segments = series
      .map((item, seriesIndex) => ({ ...item, value: bar.values[seriesIndex] ?? 0 }))
      .filter((segment) => segment.value > 0);
    const summary = segments.map((segment) => `${segment.label} ${segment.value}`).join(', ');
    const slotProps = { 'aria-label': `${bar.label}: ${summary || 'none'}`, style: styles.slot };
    const hasLabel =
      barIndex % labelInterval === labelOffset && barIndex + labelOffset < bars.length;
    const content = (
      <>
        {(barPitch >= MIN_TOTAL_WIDTH * fontScale || bar === tallestBar) && (
          <Typography variant="tag" color="muted" align="center" style={styles.text}>
            {formatNumber(getTotal(bar))}
          </Typography>
        )}
        <View style={[styles.bar, { height: (height * getTotal(bar)) / maxTotal }]}>
          {segments.length === 0 && <View style={styles.emptySegment} />}
          {segments.map(({ label: key, color, value }) => (
            <View key={key} style={{ flex: value, backgroundColor: color }} />
          ))}
        </View>
        <Typography variant="small" color="muted" align="center" style={styles.text}>
          {hasLabel ? bar.label : ' '}
        </Typography>
      </>
    );
    return onPressBar && barPitch >= sizes.touchTarget ? (
      <Touchable key={bar.key} {...slotProps} onPress={() => onPressBar(bar)}>
        {content}
      </Touchable>
    ) : (
      <View key={bar.key} {...slotProps} accessible role="img">
        {content}
      </View>
    );
  }

  return (
    <View
      role="group"
      aria-label={label}
      onLayout={onLayout}
      style={[styles.chart, { minHeight: height }]}
    >
      {bars.map(renderBar)}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  slot: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'flex-end', gap: 3 },
  text: { width: LABEL_WIDTH, flexShrink: 0, pointerEvents: 'none' },
  bar: {
    width: '68%',
    maxWidth: 56,
    minHeight: 2,
    flexDirection: 'column-reverse',
    gap: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.mark,
    borderTopRightRadius: radii.mark,
  },
  emptySegment: { flex: 1, backgroundColor: colors.border },
});
