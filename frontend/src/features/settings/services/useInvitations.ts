import type { InvitationListResponse } from '@tankside/domain/api';
import { countActiveMembers } from '@tankside/domain/members';
import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector, useLabQuery } from '@/hooks';
import { listInvitations, selectSyncSummary, type RequestResult } from '@/store';

export interface InvitationQuery {
  isOffline: boolean;
  /** Undefined until the first response. */
  result: RequestResult<InvitationListResponse> | undefined;
  reload: () => void;
}

/** Loads the open invitations, and again when the device reconnects or a member joins. */
export function useInvitations(): InvitationQuery {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector((state) => selectSyncSummary(state).connection === 'offline');
  const memberCount = useLabQuery(countActiveMembers);
  const [result, setResult] = useState<InvitationQuery['result']>();
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    if (isOffline) return undefined;
    let isCurrent = true;
    void dispatch(listInvitations()).then((nextResult) => {
      if (isCurrent) setResult(nextResult);
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isOffline, memberCount, reloadCount]);

  return { isOffline, result, reload: () => setReloadCount((count) => count + 1) };
}
