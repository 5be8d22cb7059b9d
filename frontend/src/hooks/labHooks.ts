import { lruMemoize } from '@reduxjs/toolkit';
import type { Lab, User } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';
import { useMemo } from 'react';

import { selectCurrentUser, selectLab, selectLabState, selectToday } from '@/store';

import { useAppSelector } from './storeHooks';
import { useFocusedSelector } from './useFocusedSelector';

/** Returns the lab with its pending changes applied. It changes only while the screen is focused. */
export function useLabState(): LabState {
  return useFocusedSelector(selectLabState);
}

/** Returns `query(state, ...args)`, recomputed when one of them changes identity. */
export function useLabQuery<Args extends unknown[], Value>(
  query: (state: LabState, ...args: Args) => Value,
  ...args: Args
): Value {
  const state = useLabState();
  const memoizedQuery = useMemo(() => lruMemoize(query), [query]);
  return memoizedQuery(state, ...args);
}

export function useLab(): Lab {
  return useAppSelector(selectLab);
}

export function useCurrentUser(): User {
  return useAppSelector(selectCurrentUser);
}

/** Returns the calendar date in the lab's time zone. */
export function useToday(): string {
  return useAppSelector(selectToday);
}
