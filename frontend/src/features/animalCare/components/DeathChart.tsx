import type { ProtocolStats } from '@tankside/domain/api';
import type { DeathCause } from '@tankside/domain/model';
import { format, parseISO } from 'date-fns';

import { StackedBarChart } from '@/components/charts';
import { DEATH_CAUSE_LABELS } from '@/components/lab';
import { Legend, Panel, Typography } from '@/components/ui';
import { useLabNavigation } from '@/navigation/routes';
import { colors, tones } from '@/theme';

const CAUSE_COLORS: [DeathCause, string][] = [
  ['euthanized', colors.primary],
  ['foundDead', tones.warning.solid],
  ['missing', tones.neutral.solid],
];
const SERIES = CAUSE_COLORS.map(([cause, color]) => ({
  cause,
  color,
  label: DEATH_CAUSE_LABELS[cause],
}));

const LABEL_FORMATS = { week: 'd MMM', month: 'MMM', year: 'yyyy' };

export function DeathChart({ stats }: { stats: ProtocolStats }) {
  const navigation = useLabNavigation();
  const { intervalUnit, intervals } = stats;
  const title = `Deaths by ${intervalUnit}`;
  if (stats.total.deathCount === 0) {
    return (
      <Panel title={title} gap="xs">
        <Typography color="muted">No deaths were recorded in this period.</Typography>
      </Panel>
    );
  }

  const doMonthsRepeat = intervalUnit === 'month' && intervals.length > 12;
  const bars = intervals.map(({ from, to, deathCountsByCause }) => ({
    key: from,
    from,
    to,
    label: format(parseISO(from), doMonthsRepeat ? 'MMM yyyy' : LABEL_FORMATS[intervalUnit]),
    values: SERIES.map(({ cause }) => deathCountsByCause[cause]),
  }));
  return (
    <Panel title={title} accessory={<Legend items={SERIES} />}>
      <StackedBarChart
        label={title}
        series={SERIES}
        bars={bars}
        onPressBar={({ from, to }) =>
          navigation.navigate('ProtocolEvents', { from, to, figure: 'deaths' })
        }
      />
    </Panel>
  );
}
