import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { areStockEventsLoaded } from '@tankside/domain/counts';
import { getCalendarDate, type TimeRange } from '@tankside/domain/dates';
import { EVENT_TYPES, type EventType, type Lab, type User } from '@tankside/domain/model';
import { getLab, type LabState } from '@tankside/domain/state';

import { findPartitions } from '@/services/storage/partitions';

import type { RootState } from './rootState';

/** The confirmed rows with the pending changes applied. Empty until a session has been ready. */
export function selectLabState(state: RootState): LabState {
  return state.lab.state;
}

/** Throws until a session has been ready. */
export function selectLab(state: RootState): Lab {
  return getLab(state.lab.state);
}

/** Throws until a session has been ready. */
export function selectCurrentUser({ lab }: RootState): User {
  const user = lab.state.user.get(lab.userId);
  if (!user) throw new Error(`state.user must contain the current user, got ID ${lab.userId}`);
  return user;
}

export const selectToday = createSelector(
  [(state: RootState) => state.currentMinute, (state: RootState) => selectLab(state).timeZone],
  getCalendarDate,
  { memoize: lruMemoize },
);

export function selectAreStockEventsLoaded({ lab }: RootState, stockId?: string): boolean {
  const stock = lab.state.stock.get(stockId);
  return !stock || areStockEventsLoaded(lab.state, stock);
}

export function selectIsEventRangeLoaded(
  { lab }: RootState,
  timeRange: TimeRange,
  eventTypes: readonly EventType[] = EVENT_TYPES,
): boolean {
  return findPartitions(lab.unloadedPartitions, timeRange, eventTypes).length === 0;
}
