import { buildGenealogyGraph, getFirstSource } from '@tankside/domain/genealogy';
import type { Stock } from '@tankside/domain/model';
import { canEditStock } from '@tankside/domain/permissions';
import { useMemo, useState } from 'react';

import { EmptyView, Panel } from '@/components/ui';
import { useCurrentUser, useLabQuery, useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';

import { GenerationPicker } from './GenerationPicker';
import { TreeViewport } from './TreeViewport';

const DEFAULT_GENERATION_COUNT = 2;

/** The ancestors and descendants of a stock. It fills its parent. */
export function GenealogyTree({ stockId }: { stockId: string }) {
  const stockTable = useLabState().stock;
  const [generationCount, setGenerationCount] = useState(DEFAULT_GENERATION_COUNT);
  const graph = useMemo(() => {
    const stock = stockTable.getUndeleted(stockId);
    return stock && buildGenealogyGraph({ stock: stockTable }, stock, generationCount);
  }, [stockTable, stockId, generationCount]);
  if (!graph) return null;

  if (graph.ancestors.nodes.length + graph.descendants.nodes.length === 0)
    return <EmptyTree stock={graph.root.stock} />;

  return (
    <TreeViewport
      graph={graph}
      accessory={<GenerationPicker value={generationCount} onChange={setGenerationCount} />}
    />
  );
}

function EmptyTree({ stock }: { stock: Stock }) {
  const user = useCurrentUser();
  const navigation = useLabNavigation();
  // A distributed stock takes its parents from the stock that its fish first belonged to.
  const firstSource = useLabQuery(getFirstSource, stock);

  return (
    <Panel fill padding="none">
      <EmptyView
        icon="git-network-outline"
        title="No parents or offspring yet"
        message="The tree appears once this stock has parents on record, or a stock is spawned from it."
        secondaryAction={
          canEditStock(user, firstSource) && {
            label: 'Add its parents',
            onPress: () => navigation.navigate('StockForm', { stockId: firstSource.id }),
          }
        }
      />
    </Panel>
  );
}
