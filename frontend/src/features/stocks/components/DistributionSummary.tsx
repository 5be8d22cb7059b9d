import type { LabState } from '@tankside/domain/state';
import { planDistribution, sumFishCounts, type StockLocation } from '@tankside/domain/stocks';

import { formatTankLocation } from '@/components/lab';
import { Column, Meter, Row, Typography, useAnnouncement } from '@/components/ui';
import { useLabState } from '@/hooks';
import { formatFishCount, formatNumber } from '@/utils';

interface DistributionSummaryProps {
  sources: readonly StockLocation[];
  distributedCount: number;
}

function describeRemainder(
  state: LabState,
  { sources, distributedCount }: DistributionSummaryProps,
): string {
  const plan = planDistribution(sources, [{ count: distributedCount }]);
  if (sources.length === 0) return 'Choose where to take fish from';
  if (!plan) return `${formatFishCount(distributedCount - sumFishCounts(sources))} too many`;
  if (plan.remainders.length === 0) return 'None left';
  const remainders = plan.remainders.map(({ tankId, count }) =>
    tankId === null
      ? `${formatNumber(count)} left without a tank`
      : `${formatNumber(count)} left in ${formatTankLocation(state, tankId)}`,
  );
  return remainders.join(', ');
}

/** How many fish are distributed, and where the remainder stays. */
export function DistributionSummary(props: DistributionSummaryProps) {
  const state = useLabState();
  const { sources, distributedCount } = props;
  const fishCount = sumFishCounts(sources);
  const isExceeded = distributedCount > fishCount;
  const remainderText = describeRemainder(state, props);
  useAnnouncement(remainderText);

  return (
    <Column gap="xs">
      <Row justify="space-between" gap="xs" wrap>
        <Typography variant="strong">
          {formatNumber(distributedCount)} of {formatFishCount(fishCount)}
        </Typography>
        <Typography color={isExceeded ? 'error' : 'secondary'} numberOfLines={2}>
          {remainderText}
        </Typography>
      </Row>
      <Meter
        label="Fish distributed"
        ratio={distributedCount / Math.max(1, fishCount)}
        tone={isExceeded ? 'error' : 'success'}
      />
    </Column>
  );
}
