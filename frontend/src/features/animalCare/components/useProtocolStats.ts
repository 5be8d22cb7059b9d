import { useIsFocused } from '@react-navigation/native';
import { lruMemoize } from '@reduxjs/toolkit';
import { computeProtocolStats } from '@tankside/domain/animalCare';
import { protocolStatsSchema, type ProtocolStats } from '@tankside/domain/api';
import type { DateRange } from '@tankside/domain/dates';
import { useEffect, useMemo, useState } from 'react';

import type { Period } from '@/components/period';
import {
  useAppDispatch,
  useAppSelector,
  useEventRange,
  useLabState,
  type EventLoad,
} from '@/hooks';
import {
  selectPullCount,
  selectSyncSummary,
  sendApiRequest,
  type RequestResult,
  type RootState,
} from '@/store';

import { FIGURE_EVENT_TYPES } from '../services/periodFigures';

/** Whether the server can be reached and has every change that this device made. */
function selectIsServerCurrent(state: RootState): boolean {
  const { connection, pendingCount } = selectSyncSummary(state);
  return (connection === 'online' || connection === 'syncing') && pendingCount === 0;
}

/** Requests the statistics after each pull. The result is undefined until the first response. */
function useServerStats({ from, to }: DateRange, isEnabled: boolean) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const pullCount = useAppSelector((state) => (isFocused ? selectPullCount(state) : null));
  // A new identity discards the responses from before a local change, or for another period.
  const params = useMemo(() => (isEnabled ? { from, to } : null), [from, to, isEnabled]);
  const [response, setResponse] = useState<{
    params: DateRange;
    result: RequestResult<ProtocolStats>;
  }>();

  useEffect(() => {
    if (params === null || pullCount === null) return;
    const controller = new AbortController();
    const { signal } = controller;
    void dispatch(
      sendApiRequest({ url: '/stats/protocols', params, signal }, protocolStatsSchema),
    ).then((result) => {
      if (!signal.aborted) setResponse({ params, result });
    });
    return () => controller.abort();
  }, [dispatch, params, pullCount]);

  return response?.params === params ? response.result : undefined;
}

/** Returns the server's statistics while it has this device's changes, and otherwise computes them. */
export function useProtocolStats({ dateRange, timeRange }: Period): {
  stats: ProtocolStats | undefined;
  eventLoad: EventLoad;
} {
  const state = useLabState();
  const isFocused = useIsFocused();
  const isServerCurrent = useAppSelector(selectIsServerCurrent);
  const serverResult = useServerStats(dateRange, isServerCurrent);

  const needsEvents = !isServerCurrent || serverResult?.ok === false;
  const eventLoad = useEventRange(timeRange, {
    eventTypes: FIGURE_EVENT_TYPES,
    isEnabled: isFocused && needsEvents,
  });
  const getLocalStats = useMemo(() => lruMemoize(computeProtocolStats), []);
  if (serverResult?.ok) return { stats: serverResult.value, eventLoad };
  return {
    stats: eventLoad.status === 'ready' ? getLocalStats(state, dateRange) : undefined,
    eventLoad,
  };
}
