import { getDisplayCount, listOpenAssignments } from '@tankside/domain/counts';
import { countDaysBetween } from '@tankside/domain/dates';
import type { Stock } from '@tankside/domain/model';
import { getStockLedger, getSurvivalPercent } from '@tankside/domain/stocks';

import { Grid, StatTile } from '@/components/ui';
import { InbreedingTile } from '@/features/genealogy';
import { useLabQuery, useStockEvents, useToday } from '@/hooks';
import { useLayout } from '@/theme';
import { formatCount, formatNumber } from '@/utils';

import { useTabNavigation } from './useTabNavigation';

export function StockTiles({ stock }: { stock: Stock }) {
  const tabNavigation = useTabNavigation();
  const { isPhone, isWide, isLandscapePhone } = useLayout();
  const ageDays = countDaysBetween(stock.birthDate, useToday());
  const ageUnit = ageDays === 1 ? 'day' : 'days';
  const isLive = stock.status === 'live';
  const tankCount = useLabQuery(listOpenAssignments, stock.id).length;
  const { status } = useStockEvents(stock.id);
  const ledger = useLabQuery(getStockLedger, stock);
  const survivalPercent = status === 'ready' ? getSurvivalPercent(ledger) : undefined;

  return (
    <Grid columnCount={isWide || isLandscapePhone ? 4 : 2} gap={isPhone ? 'sm' : 'md'}>
      <StatTile
        tone={isLive ? 'success' : 'neutral'}
        label="Live fish"
        value={formatNumber(getDisplayCount(stock))}
        caption={tankCount > 0 ? `in ${formatCount(tankCount, 'tank')}` : undefined}
        onPress={() => tabNavigation.jumpTo('Tanks')}
      />
      <StatTile
        label={isLive ? 'Age' : 'Born'}
        value={formatNumber(ageDays)}
        caption={isLive ? ageUnit : `${ageUnit} ago`}
      />
      <StatTile
        label="Survival"
        value={survivalPercent === undefined ? '–' : `${survivalPercent}%`}
        caption={`of ${formatNumber(stock.initialCount)}`}
        onPress={() => tabNavigation.jumpTo('History')}
      />
      <InbreedingTile stock={stock} onPress={() => tabNavigation.jumpTo('Genealogy')} />
    </Grid>
  );
}
