import type { FishGroup } from '@tankside/domain/counts';
import { getQualifiedRackName } from '@tankside/domain/facility';
import type { Rack, Tank } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';
import { listRackShelves } from '@tankside/domain/tanks';

import { formatSexCounts, formatTankName } from '@/components/lab';
import { RackMiniature, type MiniatureCell } from '@/components/rack';
import { ActionButton, DividedRows, ListRow, Panel, Typography } from '@/components/ui';
import { useLabQuery, useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { colors } from '@/theme';
import { formatFishCount, joinDetails } from '@/utils';

const MINIATURE_HEIGHT = 132;

export interface StockTank {
  tank: Tank;
  fish: FishGroup;
}

interface RackTanksPanelProps {
  stockId: string;
  /** Undefined for the tanks that have no position. */
  rack: Rack | undefined;
  stockTanks: readonly StockTank[];
}

/** The tanks of one stock on one rack. */
export function RackTanksPanel({ stockId, rack, stockTanks }: RackTanksPanelProps) {
  const state = useLabState();
  const navigation = useLabNavigation();
  const showButton = rack && (
    <ActionButton
      variant="text"
      icon="grid-outline"
      label="Show on rack"
      onPress={() => navigation.navigate('Rack', { rackId: rack.id, highlightedStockId: stockId })}
    />
  );

  return (
    <Panel
      title={rack ? getQualifiedRackName(state, rack) : 'Not on a rack'}
      gap="sm"
      button={showButton}
    >
      {rack && <StockMiniature rack={rack} stockId={stockId} />}
      <DividedRows>
        {stockTanks.map(({ tank, fish }) => {
          const isQuarantined = tank.state === 'quarantine';
          return (
            <ListRow
              key={tank.id}
              icon={isQuarantined ? 'warning-outline' : 'fish-outline'}
              tone={isQuarantined ? 'warning' : 'success'}
              title={formatTankName(tank)}
              subtitle={joinDetails(
                isQuarantined && 'Quarantine',
                tank.labelCode,
                formatSexCounts(fish),
              )}
              trailing={<Typography variant="strong">{formatFishCount(fish.count)}</Typography>}
              onPress={() => navigation.navigate('TankDetail', { tankId: tank.id })}
            />
          );
        })}
      </DividedRows>
    </Panel>
  );
}

function listMiniatureCells(state: LabState, rack: Rack, stockId: string): MiniatureCell[] {
  return listRackShelves(state, rack)
    .flat()
    .map(({ position, tank }) => ({
      ...position,
      columnSpan: tank?.columnSpan ?? 1,
      color: tank?.stockId === stockId ? colors.primary : colors.track,
    }));
}

function StockMiniature({ rack, stockId }: { rack: Rack; stockId: string }) {
  const cells = useLabQuery(listMiniatureCells, rack, stockId);
  return (
    <RackMiniature
      rowCount={rack.rows}
      columnCount={rack.cols}
      cells={cells}
      height={MINIATURE_HEIGHT}
    />
  );
}
