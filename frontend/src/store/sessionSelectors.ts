import { isChangePending } from '@/services/storage/journal';

import { createStableSelector } from './createStableSelector';
import type { RootState, SessionStatus } from './rootState';

interface FirstSyncProgress {
  phase: 'downloading' | 'uploading';
  /** The finished part of the phase, from 0 to 1. */
  fraction: number;
}

export function selectSessionStatus(state: RootState): SessionStatus {
  return state.session.status;
}

export const selectSession = createStableSelector([(state) => state.session], (session) => session);

/** For the `firstSync` status. `selectSyncErrorCode` tells whether the attempt has failed. */
export const selectFirstSyncProgress = createStableSelector(
  [
    (state) => state.session.soloUploadStatus,
    (state) => state.sync.pullProgress,
    (state) => state.sync.outbox,
  ],
  (soloUploadStatus, pullProgress, outbox): FirstSyncProgress => {
    if (soloUploadStatus !== 'uploading') return { phase: 'downloading', fraction: pullProgress };
    const pendingCount = outbox.filter(isChangePending).length;
    return { phase: 'uploading', fraction: 1 - pendingCount / Math.max(1, outbox.length) };
  },
);
