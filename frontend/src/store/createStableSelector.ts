import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import type { RootState } from './rootState';

/** Like `createSelector`, but an equal result keeps its identity, so it causes no render. */
export const createStableSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: isEqual },
  devModeChecks: { identityFunctionCheck: 'never' },
}).withTypes<RootState>();
