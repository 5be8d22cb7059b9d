import { listAttentionItems } from '@tankside/domain/attention';
import { addCalendarDays, getRecentDateRange } from '@tankside/domain/dates';
import { countDeaths, getFacilityTotals } from '@tankside/domain/facility';
import type { LabState } from '@tankside/domain/state';
import { useDeferredValue, useMemo } from 'react';

import { Grid, StatTile } from '@/components/ui';
import { useLabQuery, useLabState, useToday } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { useLayout } from '@/theme';
import { formatCount, formatNumber } from '@/utils';

const WEEK_DAYS = 7;

export function FacilityTiles() {
  const { isWide, isLandscapePhone } = useLayout();
  const navigation = useLabNavigation();
  const { fishCount, stockCount, usedSlotCount, slotCount } = useLabQuery(getFacilityTotals);
  const usedPercentage = slotCount === 0 ? 0 : Math.floor((usedSlotCount * 100) / slotCount);
  return (
    <Grid columnCount={isWide || isLandscapePhone ? 4 : 2}>
      <StatTile
        tone="success"
        label="Live fish"
        value={formatNumber(fishCount)}
        caption={`in ${formatCount(stockCount, 'stock')}`}
        onPress={() => navigation.navigate('Stocks')}
      />
      <StatTile
        label="Positions in use"
        value={`${usedPercentage}%`}
        caption={`of ${formatNumber(slotCount)}`}
        onPress={() => navigation.navigate('Reports')}
      />
      <DeathsTile />
      <AttentionTile />
    </Grid>
  );
}

function describeTrend(count: number, previousCount: number): string {
  if (count === previousCount) return 'no change';
  return `${count > previousCount ? 'up' : 'down'} from ${formatNumber(previousCount)}`;
}

function DeathsTile() {
  const navigation = useLabNavigation();
  const state = useLabState();
  const today = useToday();
  const week = getRecentDateRange(today, WEEK_DAYS);
  const deathCount = countDeaths(state, week);
  const previousCount = countDeaths(
    state,
    getRecentDateRange(addCalendarDays(today, -WEEK_DAYS), WEEK_DAYS),
  );
  return (
    <StatTile
      tone="info"
      label={`Deaths, last ${WEEK_DAYS} days`}
      value={formatNumber(deathCount)}
      caption={describeTrend(deathCount, previousCount)}
      onPress={() => navigation.navigate('HealthLog', { kind: 'death', ...week })}
    />
  );
}

function AttentionTile() {
  const navigation = useLabNavigation();
  const today = useToday();
  // The count reads every live stock and tank, so it waits until the plan is on the screen.
  const state = useDeferredValue<LabState | null>(useLabState(), null);
  const itemCount = useMemo(() => state && listAttentionItems(state, today).length, [state, today]);
  return (
    <StatTile
      tone={itemCount ? 'warning' : undefined}
      label="Needs attention"
      value={itemCount === null ? '…' : formatNumber(itemCount)}
      caption={itemCount === 1 ? 'item' : 'items'}
      onPress={() => navigation.navigate('NeedsAttention')}
    />
  );
}
