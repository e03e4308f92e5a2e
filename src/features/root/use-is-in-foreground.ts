import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/services/services-context';

export function useIsInForeground(): boolean {
  const { appState } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = appState.addForegroundListener(onChange);
      return () => subscription.remove();
    },
    [appState],
  );
  return useSyncExternalStore(subscribe, () => appState.isInForeground());
}
