import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import type { StoreApi } from 'zustand';

/**
 * Copies a selected part of `store` to the UI thread, with no React render. `selector` also receives
 * its own previous result, and a new `selector` starts without one.
 */
export function useStoreSharedValue<State, Value>(
  store: StoreApi<State>,
  selector: (state: State, previousValue?: NoInfer<Value>) => Value,
): SharedValue<Value> {
  const sharedValue = useSharedValue(selector(store.getState()));

  useEffect(() => {
    // A copy, because reading `sharedValue` here would wait for the UI thread.
    let value = selector(store.getState());
    sharedValue.set(value);

    return store.subscribe((state) => {
      const nextValue = selector(state, value);
      if (nextValue === value) return;
      value = nextValue;
      sharedValue.set(nextValue);
    });
  }, [selector, sharedValue, store]);

  return sharedValue;
}
