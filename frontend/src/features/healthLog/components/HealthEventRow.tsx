import type { HealthEvent } from '@tankside/domain/model';
import { getShortStrainName } from '@tankside/domain/strains';

import { formatTankLocation, StockEventRow } from '@/components/lab';
import { useLabState } from '@/hooks';
import { joinDetails } from '@/utils';

/** A death or a sickness, with its tank and strain. */
export function HealthEventRow({ event }: { event: HealthEvent }) {
  const state = useLabState();
  const strain = state.strain.get(state.stock.get(event.stockId)?.strainId);
  const context = joinDetails(
    formatTankLocation(state, event.tankId),
    strain && getShortStrainName(strain.name),
  );
  return <StockEventRow event={event} context={context} />;
}
