import { listOpenAssignments } from '@tankside/domain/counts';
import { getSpawningSummary } from '@tankside/domain/crosses';

import { ActionButton, DividedRows, Grid, Panel, StatTile, Typography } from '@/components/ui';
import { useLabQuery } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { formatCount, formatNumber } from '@/utils';

import { CrossRow } from './CrossRow';

const RECENT_CROSS_COUNT = 3;

/** How well a stock breeds, and its latest crosses. */
export function SpawningPanel({ stockId }: { stockId: string }) {
  const navigation = useLabNavigation();
  const { crosses, completedCount, successCount, meanClutchSize } = useLabQuery(
    getSpawningSummary,
    stockId,
  );
  const assignments = useLabQuery(listOpenAssignments, stockId);
  const femaleTankId = assignments.length === 1 ? assignments[0]?.tankId : undefined;
  const openCrosses = () => navigation.navigate('Crosses', { stockId });

  const addButton = assignments.length > 0 && (
    <ActionButton
      variant="text"
      icon="add"
      label="New cross"
      onPress={() => navigation.navigate('NewCross', { femaleTankId })}
    />
  );
  return (
    <Panel title="Spawning" button={addButton} gap="xs">
      {completedCount > 0 && (
        <Grid columnCount={2} gap="sm">
          <StatTile
            label="Spawning success"
            value={`${Math.round((100 * successCount) / completedCount)}%`}
            caption={`${formatNumber(successCount)} of ${formatNumber(completedCount)}`}
            tone="success"
            onPress={openCrosses}
          />
          <StatTile
            label="Mean clutch size"
            value={meanClutchSize === null ? '–' : formatNumber(Math.round(meanClutchSize))}
            caption={meanClutchSize === null ? 'none counted' : 'eggs'}
            onPress={openCrosses}
          />
        </Grid>
      )}
      {crosses.length === 0 && (
        <Typography color="muted">This stock has not been crossed yet.</Typography>
      )}
      <DividedRows>
        {crosses.slice(0, RECENT_CROSS_COUNT).map((cross) => (
          <CrossRow
            key={cross.id}
            cross={cross}
            onPress={() => navigation.navigate('CrossDetail', { crossId: cross.id })}
          />
        ))}
      </DividedRows>
      {crosses.length > RECENT_CROSS_COUNT && (
        <ActionButton
          variant="text"
          label={`Show all ${formatCount(crosses.length, 'cross', 'crosses')}`}
          onPress={openCrosses}
        />
      )}
    </Panel>
  );
}
