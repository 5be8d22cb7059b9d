import { useEffect, useEffectEvent, useState } from 'react';

import { useCurrentUser, useLabState, useToday } from '@/hooks';
import { createYieldingCheckpoint } from '@/services/timeSlicing';

import type { ImportDraft } from '../services/importDraft';
import { createReview, type ImportReview } from '../services/importReview';

/** The draft changed, or the step was left, while it was being planned. */
class StaleDraftError extends Error {}

/**
 * Plans the import of `draft` in time slices, since a large file takes a while. Until then the
 * result is that of the previous draft, or undefined. A sync does not start a new plan.
 */
export function useImportReview(draft: ImportDraft): ImportReview | undefined {
  const context = { state: useLabState(), userId: useCurrentUser().id, today: useToday() };
  const getContext = useEffectEvent(() => context);
  const [review, setReview] = useState<ImportReview>();

  useEffect(() => {
    let isCurrent = true;
    const yieldingCheckpoint = createYieldingCheckpoint();
    async function checkpoint() {
      await yieldingCheckpoint();
      if (!isCurrent) throw new StaleDraftError();
    }
    createReview(draft, getContext(), checkpoint).then(setReview, (error: unknown) => {
      if (!(error instanceof StaleDraftError)) throw error;
    });
    return () => {
      isCurrent = false;
    };
  }, [draft]);

  return review;
}
