import { useIsFocused } from '@react-navigation/native';
import type { Checkpoint } from '@tankside/domain/collections';
import { estimateInbreeding, type InbreedingEstimate } from '@tankside/domain/genealogy';
import { useEffect, useEffectEvent, useState } from 'react';

import { useLabState } from '@/hooks';
import { startSlicedTask } from '@/services/timeSlicing';

/**
 * Computes the estimate in time slices; it is undefined until then. It starts again when the screen
 * regains focus, but not at each sync, which would keep interrupting a large pedigree.
 */
export function useInbreedingEstimate(
  femaleParentId: string | null,
  maleParentId: string | null,
): InbreedingEstimate | undefined {
  const state = useLabState();
  const isFocused = useIsFocused();
  const parentsKey = `${femaleParentId}/${maleParentId}`;
  const [result, setResult] = useState<{ parentsKey: string; estimate: InbreedingEstimate }>();

  const computeEstimate = useEffectEvent((checkpoint: Checkpoint) =>
    estimateInbreeding(state, femaleParentId, maleParentId, checkpoint),
  );

  useEffect(() => {
    if (!isFocused) return undefined;
    return startSlicedTask(
      (checkpoint) => computeEstimate(checkpoint),
      (estimate) => setResult({ parentsKey, estimate }),
    );
  }, [isFocused, parentsKey]);

  return result?.parentsKey === parentsKey ? result.estimate : undefined;
}
