import type { GenealogyEdge } from '@tankside/domain/genealogy';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/theme';

import type { TreeMetrics } from '../services/treeMetrics';

const STROKE_WIDTH = 2;

interface TreeEdgesProps {
  edges: readonly GenealogyEdge[];
  left: number;
  metrics: TreeMetrics;
}

/**
 * The edges that leave one column. Android draws each Svg into a bitmap and crashes above 100 MB,
 * so this Svg covers only these edges, never the whole tree.
 */
export function TreeEdges({ edges, left, metrics: { columnGap, nodeWidth } }: TreeEdgesProps) {
  if (edges.length === 0) return null;
  const yValues = edges.flatMap(({ startY, endY }) => [startY, endY]);
  const top = Math.min(...yValues) - STROKE_WIDTH;
  const height = Math.max(...yValues) + STROKE_WIDTH - top;
  const width = columnGap + (edges.some((edge) => edge.isContinued) ? nodeWidth : 0);

  function getPathData({ startY, endY, isContinued }: GenealogyEdge): string {
    const [start, end, middleX] = [startY - top, endY - top, columnGap / 2];
    const curve = `M0 ${start} C${middleX} ${start} ${middleX} ${end} ${columnGap} ${end}`;
    return isContinued ? `${curve} H${width}` : curve;
  }

  return (
    <View aria-hidden style={{ position: 'absolute', left, top, pointerEvents: 'none' }}>
      <Svg width={width} height={height}>
        {edges.map((edge, index) => (
          <Path
            key={index}
            d={getPathData(edge)}
            fill="none"
            stroke={colors.connector}
            strokeWidth={STROKE_WIDTH}
            strokeDasharray={edge.isIndirect ? '5 4' : undefined}
          />
        ))}
      </Svg>
    </View>
  );
}
