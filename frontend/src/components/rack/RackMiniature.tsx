import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useElementSize } from '@/components/ui';

export interface MiniatureCell {
  row: number;
  col: number;
  columnSpan: number;
  color: string;
}

interface RackMiniatureProps {
  rowCount: number;
  columnCount: number;
  cells: readonly MiniatureCell[];
  height: number;
}

/** A rack at a glance. It draws one path per colour, since a floor plan shows thousands of cells. */
export const RackMiniature = memo(function RackMiniature({
  rowCount,
  columnCount,
  cells,
  height,
}: RackMiniatureProps) {
  const { width, onLayout } = useElementSize();
  const gap = Math.min(4, width / columnCount / 5, height / rowCount / 5);
  const columnPitch = (width + gap) / columnCount;
  const rowPitch = (height + gap) / rowCount;

  // Each rectangle is inset by `gap` and stroked with round joins, which rounds its corners.
  const pathsByColor = new Map<string, string>();
  for (const { row, col, columnSpan, color } of cells) {
    const innerWidth = columnPitch * columnSpan - 3 * gap;
    const rectangle = `M${(col - 1) * columnPitch + gap} ${(row - 1) * rowPitch + gap}h${innerWidth}v${rowPitch - 3 * gap}h${-innerWidth}z`;
    pathsByColor.set(color, (pathsByColor.get(color) ?? '') + rectangle);
  }

  return (
    <View aria-hidden onLayout={onLayout} style={{ height }}>
      {width > 0 && (
        <Svg width={width} height={height}>
          {[...pathsByColor].map(([color, path]) => (
            <Path
              key={color}
              d={path}
              fill={color}
              stroke={color}
              strokeWidth={2 * gap}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      )}
    </View>
  );
});
