import type { Stock } from '@tankside/domain/model';
import { listStockLocations } from '@tankside/domain/stocks';

import { ActionButton, EmptyView, Grid, Row, SectionLabel } from '@/components/ui';
import { useLabQuery, useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { useLayout } from '@/theme';
import { formatCount } from '@/utils';

import { RackTanksPanel, type StockTank } from './RackTanksPanel';
import { TabFrame } from './TabFrame';
import { UnassignedFishPanel } from './UnassignedFishPanel';
import { useTabNavigation } from './useTabNavigation';

export function TanksTab({ stock }: { stock: Stock }) {
  const state = useLabState();
  const navigation = useLabNavigation();
  const tabNavigation = useTabNavigation();
  const { isWide } = useLayout();
  const locations = useLabQuery(listStockLocations, stock);
  const stockTanks = locations.flatMap((fish): StockTank[] => {
    const tank = state.tank.get(fish.tankId);
    return tank ? [{ tank, fish }] : [];
  });
  const tankIds = stockTanks.map(({ tank }) => tank.id);
  const rackIds = [...new Set(stockTanks.map(({ tank }) => tank.rackId))];

  if (locations.length === 0) {
    return (
      <TabFrame stock={stock} layout="fixed">
        <EmptyView
          icon="archive-outline"
          tone="neutral"
          title="In no tank"
          message="This stock has no live fish. Its history shows where they went."
          secondaryAction={{ label: 'See history', onPress: () => tabNavigation.jumpTo('History') }}
        />
      </TabFrame>
    );
  }
  return (
    <TabFrame stock={stock}>
      {stock.unassignedCount > 0 && <UnassignedFishPanel stock={stock} />}
      {tankIds.length > 0 && (
        <Row justify="space-between">
          <SectionLabel>{formatCount(tankIds.length, 'tank')}</SectionLabel>
          <ActionButton
            variant="secondary"
            icon="print-outline"
            label="Print labels"
            onPress={() => navigation.navigate('PrintLabels', { tankIds })}
          />
        </Row>
      )}
      <Grid columnCount={isWide ? 2 : 1}>
        {rackIds.map((rackId) => (
          <RackTanksPanel
            key={rackId}
            stockId={stock.id}
            rack={state.rack.getUndeleted(rackId)}
            stockTanks={stockTanks.filter(({ tank }) => tank.rackId === rackId)}
          />
        ))}
      </Grid>
    </TabFrame>
  );
}
