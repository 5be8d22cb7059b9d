import type { TimeRange } from '@tankside/domain/dates';
import type { EventType } from '@tankside/domain/model';
import { useCallback, useEffect, useMemo, useState } from 'react';

import {
  loadEventRange,
  loadStockEvents,
  selectAreStockEventsLoaded,
  selectIsEventRangeLoaded,
  type AppThunk,
  type StorageResult,
} from '@/store';

import { useAppDispatch } from './storeHooks';
import { useFocusedSelector } from './useFocusedSelector';

export interface EventLoad {
  status: 'loading' | 'ready' | 'error';
  retry: () => void;
}

/** Loads all health and count events of a stock into the lab state. */
export function useStockEvents(stockId: string | undefined): EventLoad {
  const isLoaded = useFocusedSelector((state) => selectAreStockEventsLoaded(state, stockId));
  const loadThunk = useMemo(() => loadStockEvents(stockId ? [stockId] : []), [stockId]);
  return useEventLoad(isLoaded, loadThunk);
}

interface EventRangeOptions {
  /** Define it at module level. The default is every type. */
  eventTypes?: readonly EventType[];
  isEnabled?: boolean;
}

/** Loads the events of a time range into the lab state, once `isEnabled` is true. */
export function useEventRange(
  { start, end }: TimeRange,
  { eventTypes, isEnabled = true }: EventRangeOptions = {},
): EventLoad {
  const isLoaded = useFocusedSelector((state) =>
    selectIsEventRangeLoaded(state, { start, end }, eventTypes),
  );
  const loadThunk = useMemo(
    () => loadEventRange({ start, end }, eventTypes),
    [start, end, eventTypes],
  );
  return useEventLoad(isLoaded, loadThunk, isEnabled);
}

function useEventLoad(
  isLoaded: boolean,
  loadThunk: AppThunk<StorageResult>,
  isEnabled = true,
): EventLoad {
  const dispatch = useAppDispatch();
  const [failure, setFailure] = useState<{ loadThunk: AppThunk<StorageResult> } | null>(null);
  const hasFailed = failure?.loadThunk === loadThunk;

  useEffect(() => {
    if (!isEnabled || isLoaded || hasFailed) return;
    void dispatch(loadThunk).then((result) => {
      if (!result.ok) setFailure({ loadThunk });
    });
  }, [dispatch, hasFailed, isEnabled, isLoaded, loadThunk]);

  const retry = useCallback(() => setFailure(null), []);
  if (isLoaded) return { status: 'ready', retry };
  return { status: hasFailed ? 'error' : 'loading', retry };
}
