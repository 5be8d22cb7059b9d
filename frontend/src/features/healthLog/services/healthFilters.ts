import type { HealthKindFilter } from '@tankside/domain/health';
import type { LabState } from '@tankside/domain/state';

import { formatStockName, formatTankLocation } from '@/components/lab';

import { HEALTH_KIND_LABELS } from './healthText';

/** Null is no filter. */
export interface HealthFilters {
  kind: HealthKindFilter | null;
  stockId: string | null;
  tankId: string | null;
}

export const NO_FILTERS: HealthFilters = { kind: null, stockId: null, tankId: null };

export function hasHealthFilters(filters: HealthFilters): boolean {
  return Object.values(filters).some((value) => value !== null);
}

/** Returns the name of each filter's value, or undefined where there is no filter. */
export function describeHealthFilters(state: LabState, { kind, stockId, tankId }: HealthFilters) {
  const stock = state.stock.get(stockId);
  return {
    kindName: kind === null ? undefined : HEALTH_KIND_LABELS[kind],
    stockName: stock && formatStockName(state, stock),
    tankName: tankId === null ? undefined : formatTankLocation(state, tankId),
  };
}
