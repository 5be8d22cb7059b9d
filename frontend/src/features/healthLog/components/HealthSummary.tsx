import {
  HEALTH_CATEGORIES,
  sumHealthEvents,
  sumHealthEventsByStock,
  sumHealthEventsByWeek,
  type HealthCategory,
  type HealthKindFilter,
} from '@tankside/domain/health';
import type { HealthEvent } from '@tankside/domain/model';
import { useMemo } from 'react';

import { StackedBarChart } from '@/components/charts';
import { formatStockName } from '@/components/lab';
import type { Period } from '@/components/period';
import { DividedRows, Grid, Legend, ListRow, Panel, Pill, StatTile } from '@/components/ui';
import { useLab, useLabState } from '@/hooks';
import { colors, tones, useLayout } from '@/theme';
import { formatFishCount, formatNumber, formatShortDate } from '@/utils';

import { HEALTH_KIND_LABELS } from '../services/healthText';

const MOST_AFFECTED_COUNT = 3;

const CATEGORY_COLORS: Record<HealthCategory, string> = {
  foundDead: tones.warning.solid,
  euthanized: colors.primary,
  missing: tones.neutral.solid,
  sickness: tones.info.solid,
};

const SERIES = HEALTH_CATEGORIES.map((category) => ({
  label: HEALTH_KIND_LABELS[category],
  color: CATEGORY_COLORS[category],
}));

interface SummaryProps {
  /** Newest first. */
  events: readonly HealthEvent[];
}

interface HealthTotalTilesProps extends SummaryProps {
  kind: HealthKindFilter | null;
  onChangeKind: (kind: HealthKindFilter | null) => void;
}

/** A tile narrows the log to its rows; a second tap shows all rows again. */
export function HealthTotalTiles({ events, kind, onChangeKind }: HealthTotalTilesProps) {
  const { isPhone } = useLayout();
  const totals = useMemo(() => sumHealthEvents(events), [events]);
  return (
    <Grid columnCount={isPhone ? 2 : 4} gap={isPhone ? 'sm' : 'md'}>
      {HEALTH_CATEGORIES.map((category) => (
        <StatTile
          key={category}
          label={HEALTH_KIND_LABELS[category]}
          value={formatNumber(totals[category])}
          caption="fish"
          tone={category === kind ? 'success' : undefined}
          onPress={() => onChangeKind(category === kind ? null : category)}
        />
      ))}
    </Grid>
  );
}

/** A bar narrows `period` to its week. */
export function WeeklyHealthPanel({ events, period }: SummaryProps & { period: Period }) {
  const { timeZone } = useLab();
  const { isPhone } = useLayout();
  const { dateRange, setSelection } = period;
  const bars = useMemo(
    () =>
      sumHealthEventsByWeek(events, dateRange, timeZone).map(({ from, to, totals }) => ({
        key: from,
        label: formatShortDate(from),
        values: HEALTH_CATEGORIES.map((category) => totals[category]),
        week: { from, to },
      })),
    [events, dateRange, timeZone],
  );
  const isWholePeriod = bars[0]?.week.from === dateRange.from;

  return (
    <Panel
      title={isWholePeriod ? 'Fish by week' : `Fish by week, last ${bars.length} weeks`}
      accessory={<Legend items={SERIES} />}
    >
      <StackedBarChart
        label="Dead and sick fish by week"
        series={SERIES}
        bars={bars}
        height={isPhone ? 72 : 160}
        onPressBar={(bar) => setSelection(bar.week)}
      />
    </Panel>
  );
}

export function MostAffectedPanel({
  events,
  onPickStock,
}: SummaryProps & { onPickStock: (stockId: string) => void }) {
  const state = useLabState();
  const stockTotals = useMemo(() => sumHealthEventsByStock(events), [events]);
  if (stockTotals.length < 2) return null;
  return (
    <Panel title="Most affected stocks" gap="none" style={{ flexGrow: 1 }}>
      <DividedRows>
        {stockTotals.slice(0, MOST_AFFECTED_COUNT).map(({ stockId, fishCount }) => {
          const stock = state.stock.get(stockId);
          return (
            <ListRow
              key={stockId}
              title={stock ? formatStockName(state, stock) : ''}
              trailing={<Pill label={formatFishCount(fishCount)} />}
              onPress={() => onPickStock(stockId)}
            />
          );
        })}
      </DividedRows>
    </Panel>
  );
}
