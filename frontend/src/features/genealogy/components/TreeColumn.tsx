import type { GenealogyColumn } from '@tankside/domain/genealogy';
import type { ViewStyle } from 'react-native';

import { useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';

import type { TreeMetrics } from '../services/treeMetrics';
import { OverflowNodeCard } from './OverflowNodeCard';
import { StockNodeCard } from './StockNodeCard';
import { TreeEdges } from './TreeEdges';

interface TreeColumnProps {
  column: GenealogyColumn;
  left: number;
  metrics: TreeMetrics;
  isPressIgnored: () => boolean;
}

/** The nodes of one generation, and the edges to their offspring. */
export function TreeColumn({ column, left, metrics, isPressIgnored }: TreeColumnProps) {
  const state = useLabState();
  const navigation = useLabNavigation();
  const { nodeWidth: width, nodeHeight: height } = metrics;

  function openStock(stockId: string) {
    navigation.push('StockDetail', { stockId, initialTab: 'Genealogy' });
  }

  return (
    <>
      <TreeEdges edges={column.edges} left={left + width} metrics={metrics} />
      {column.nodes.map(({ node, centerY }) => {
        const frame: ViewStyle = {
          position: 'absolute',
          left,
          top: centerY - height / 2,
          width,
          height,
        };
        return node.kind === 'overflow' ? (
          <OverflowNodeCard
            key={node.id}
            node={node}
            frame={frame}
            isPressIgnored={isPressIgnored}
            onPick={openStock}
          />
        ) : (
          <StockNodeCard
            key={node.id}
            node={node}
            strainName={state.strain.get(node.stock.strainId)?.name ?? ''}
            generation={column.generation}
            isCompact={metrics.isCompact}
            frame={frame}
            onPress={() => {
              if (!isPressIgnored()) openStock(node.id);
            }}
          />
        );
      })}
    </>
  );
}
