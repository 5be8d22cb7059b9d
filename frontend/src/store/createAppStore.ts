import {
  configureStore,
  createAction,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { AppServices, type ServiceAdapters } from '@/services/AppServices';

import { readRootState, type RootState } from './rootState';

const servicesChanged = createAction<RootState>('services/changed');

/** Creates one device's store. Thunks call the services, and the store mirrors their state. */
export function createAppStore(adapters: ServiceAdapters) {
  const services: AppServices = new AppServices(adapters, (): void => {
    store.dispatch(servicesChanged(readRootState(services, store.getState())));
  });
  const initialState = readRootState(services);

  // A plain reducer and no development checks: neither Immer nor a check may walk the tables.
  const store = configureStore({
    reducer: (state: RootState = initialState, action: UnknownAction): RootState =>
      servicesChanged.match(action) ? action.payload : state,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Value> = ThunkAction<Promise<Value>, RootState, AppServices, UnknownAction>;
