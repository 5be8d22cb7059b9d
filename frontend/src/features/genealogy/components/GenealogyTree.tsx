import { buildGenealogyGraph } from '@tankside/domain/genealogy';
import { canEditStock } from '@tankside/domain/permissions';
import { useMemo, useState } from 'react';

import { EmptyView, Panel } from '@/components/ui';
import { useCurrentUser, useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';

import { GenerationPicker } from './GenerationPicker';
import { TreeViewport } from './TreeViewport';

const DEFAULT_GENERATION_COUNT = 2;

/** The ancestors and descendants of a stock. It fills its parent. */
export function GenealogyTree({ stockId }: { stockId: string }) {
  const stockTable = useLabState().stock;
  const user = useCurrentUser();
  const navigation = useLabNavigation();
  const [generationCount, setGenerationCount] = useState(DEFAULT_GENERATION_COUNT);
  const graph = useMemo(() => {
    const stock = stockTable.getUndeleted(stockId);
    return stock && buildGenealogyGraph({ stock: stockTable }, stock, generationCount);
  }, [stockTable, stockId, generationCount]);
  if (!graph) return null;

  if (graph.ancestors.nodes.length + graph.descendants.nodes.length === 0) {
    const { stock } = graph.root;
    return (
      <Panel fill padding="none">
        <EmptyView
          icon="git-network-outline"
          title="No parents or offspring yet"
          message="The tree appears once this stock has parents on record, or a stock is spawned from it."
          secondaryAction={
            stock.sourceStockId === null &&
            canEditStock(user, stock) && {
              label: 'Add its parents',
              onPress: () => navigation.navigate('StockForm', { stockId }),
            }
          }
        />
      </Panel>
    );
  }
  return (
    <TreeViewport
      graph={graph}
      accessory={<GenerationPicker value={generationCount} onChange={setGenerationCount} />}
    />
  );
}
