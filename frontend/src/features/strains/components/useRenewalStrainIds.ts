import { listStrainsDueForRenewal } from '@tankside/domain/attention';
import type { LabState } from '@tankside/domain/state';

import { useLabQuery, useToday } from '@/hooks';

function getRenewalStrainIds(state: LabState, today: string): ReadonlySet<string> {
  return new Set(listStrainsDueForRenewal(state, today).map((strain) => strain.id));
}

/** Returns the IDs of the strains that are due for renewal. */
export function useRenewalStrainIds(): ReadonlySet<string> {
  return useLabQuery(getRenewalStrainIds, useToday());
}
