import type { ProtocolStats } from '@tankside/domain/api';
import { memo } from 'react';

import { Grid } from '@/components/ui';
import { FigureLink, UsageCard } from '@/features/protocols';
import { useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { useLayout } from '@/theme';

import { formatFigure, listProtocolTotals } from '../services/periodFigures';
import { DeathChart } from './DeathChart';
import { DeathTable } from './DeathTable';

/** Memoized: the screen stays mounted behind others, and renders as each save there syncs. */
export const StatsOverview = memo(function StatsOverview({ stats }: { stats: ProtocolStats }) {
  const navigation = useLabNavigation();
  const { isWide } = useLayout();
  const cards = listProtocolTotals(useLabState(), stats).sort(
    (first, second) => (second.totals.usedPercentage ?? 0) - (first.totals.usedPercentage ?? 0),
  );
  const { from, to } = stats;

  return (
    <>
      {cards.length > 0 && (
        <Grid columnCount={isWide && cards.length > 1 ? 2 : 1}>
          {cards.map(({ protocol, totals }) => {
            const eventParams = { protocolId: protocol.id, from, to };
            return (
              <UsageCard key={protocol.id} protocol={protocol} usage={totals} hasTitle>
                <FigureLink
                  value={formatFigure(totals, 'deaths')}
                  label={totals.deathCount === 1 ? 'death this period' : 'deaths this period'}
                  onPress={() =>
                    navigation.navigate('ProtocolEvents', { ...eventParams, figure: 'deaths' })
                  }
                />
                <FigureLink
                  value={formatFigure(totals, 'recounts')}
                  label="by recount"
                  onPress={() =>
                    navigation.navigate('ProtocolEvents', { ...eventParams, figure: 'recounts' })
                  }
                />
              </UsageCard>
            );
          })}
        </Grid>
      )}
      <DeathChart stats={stats} />
      <DeathTable stats={stats} />
    </>
  );
});
