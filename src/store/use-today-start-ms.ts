import { useCallback, useSyncExternalStore } from 'react';

import { getDayStartMs } from '@/domain/text/format-date';
import { useServices } from '@/services/services-context';

const POLL_INTERVAL_MS = 30_000;

/** Returns the start of the local day, and renders again when the day changes. */
export function useTodayStartMs(): number {
  const { appState, clock } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const interval = setInterval(onChange, POLL_INTERVAL_MS);
      const subscription = appState.addForegroundListener(onChange);
      return () => {
        clearInterval(interval);
        subscription.remove();
      };
    },
    [appState],
  );
  return useSyncExternalStore(subscribe, () => getDayStartMs(clock.getTimeMs()));
}
