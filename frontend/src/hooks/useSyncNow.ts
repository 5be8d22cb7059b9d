import { useState } from 'react';

import { syncNow } from '@/store';

import { useAppDispatch } from './storeHooks';

/** For a button that syncs at once. `isSyncing` lasts until that attempt has succeeded or failed. */
export function useSyncNow(): { isSyncing: boolean; startSync: () => void } {
  const dispatch = useAppDispatch();
  const [isSyncing, setIsSyncing] = useState(false);

  function startSync() {
    setIsSyncing(true);
    void dispatch(syncNow()).finally(() => setIsSyncing(false));
  }

  return { isSyncing, startSync };
}
