import { getDeathTotal, sumHealthEvents, type HealthKindFilter } from '@tankside/domain/health';
import type { HealthEvent } from '@tankside/domain/model';

import { DEATH_CAUSE_LABELS } from '@/components/lab';
import { formatCount, formatNumber, joinDetails } from '@/utils';

export const HEALTH_KIND_LABELS: Record<HealthKindFilter, string> = {
  death: 'All deaths',
  ...DEATH_CAUSE_LABELS,
  sickness: 'Sick',
};

/** Returns `3 deaths · 1 sick`, or '' if `events` count no fish. */
export function formatHealthTotals(events: readonly HealthEvent[]): string {
  const totals = sumHealthEvents(events);
  const deathTotal = getDeathTotal(totals);
  return joinDetails(
    deathTotal > 0 && formatCount(deathTotal, 'death'),
    totals.sickness > 0 && `${formatNumber(totals.sickness)} sick`,
  );
}
