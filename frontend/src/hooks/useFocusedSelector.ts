import { NavigationContext } from '@react-navigation/native';
import { useContext, useMemo, useSyncExternalStore, type ContextType } from 'react';

import type { AppStore, RootState } from '@/store';

import { useAppStore } from './storeHooks';

/**
 * Like `useAppSelector`, but a screen that is not focused keeps the state that it last saw, and
 * catches up on focus. `selector` must return an identical value for the same state.
 */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const store = useAppStore();
  const navigation = useContext(NavigationContext);
  const source = useMemo(() => createFocusedSource(store, navigation), [store, navigation]);
  return useSyncExternalStore(source.subscribe, () => selector(source.getState()));
}

/** `navigation` is undefined outside a screen, which counts as focused. */
function createFocusedSource(store: AppStore, navigation: ContextType<typeof NavigationContext>) {
  let state = store.getState();
  return {
    getState(): RootState {
      if (navigation?.isFocused() ?? true) state = store.getState();
      return state;
    },
    subscribe(listener: () => void): () => void {
      const unsubscribeFromStore = store.subscribe(listener);
      const unsubscribeFromFocus = navigation?.addListener('focus', listener);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus?.();
      };
    },
  };
}
