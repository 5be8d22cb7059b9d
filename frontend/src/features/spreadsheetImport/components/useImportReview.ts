import { useEffect, useEffectEvent, useState } from 'react';

import { useCurrentUser, useLabState, useToday } from '@/hooks';
import { startSlicedTask } from '@/services/timeSlicing';

import type { ImportDraft } from '../services/importDraft';
import { createReview, type ImportReview } from '../services/importReview';

/**
 * Plans the import of `draft` in time slices, since a large file takes a while. Until then the
 * result is that of the previous draft, or undefined. A sync does not start a new plan.
 */
export function useImportReview(draft: ImportDraft): ImportReview | undefined {
  const context = { state: useLabState(), userId: useCurrentUser().id, today: useToday() };
  const getContext = useEffectEvent(() => context);
  const [review, setReview] = useState<ImportReview>();

  useEffect(
    () => startSlicedTask((checkpoint) => createReview(draft, getContext(), checkpoint), setReview),
    [draft],
  );

  return review;
}
