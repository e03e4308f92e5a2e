import type { AppStore } from '@/store/app-store';
import type { PersistenceState } from '@/store/persistence/persisted-store';

import type { Notices } from './notices';

const LOAD_FAILURE_MESSAGES: Record<keyof AppStore, string> = {
  preferences:
    'Couldn’t open your settings and scripts, so changes won’t be kept. Restart the app.',
  library: 'Couldn’t open your Library’s records. Your takes are safe. Restart the app.',
};

const REPAIR_MESSAGES: Record<keyof AppStore, string> = {
  preferences: 'Your settings and scripts were damaged. Everything readable has been restored.',
  library: 'Your Library’s records were damaged and have been rebuilt. Your takes are safe.',
};

/** Returns the message for a failed load or save, or null when the store works. */
export function describeStoreFailure(
  storeName: keyof AppStore,
  { loadStatus, hasSaveFailed }: PersistenceState,
): string | null {
  if (loadStatus === 'failed') return LOAD_FAILURE_MESSAGES[storeName];
  if (loadStatus === 'newer_version') {
    return 'Your data is from a newer version. Update the app, or changes won’t be kept.';
  }
  return hasSaveFailed ? 'Couldn’t save your latest changes. Check your free space.' : null;
}

/** Shows a notice whenever a load or save of either store starts to fail, and after a repair. */
export function reportStoreFailures({
  store,
  notices,
}: {
  store: AppStore;
  notices: Notices;
}): void {
  for (const storeName of ['preferences', 'library'] as const) {
    const { state, flushChanges } = store[storeName];
    const retryAction = { label: 'Retry', onPress: () => void flushChanges().then(showFailure) };

    function showFailure(): void {
      const message = describeStoreFailure(storeName, state.getState());
      if (message === null) return;
      const action = state.getState().hasSaveFailed ? retryAction : undefined;
      notices.showNotice({ tone: 'warning', message, action });
    }

    function showRepair(): void {
      if (!state.getState().wasRepaired) return;
      notices.showNotice({ tone: 'warning', message: REPAIR_MESSAGES[storeName] });
    }

    showFailure();
    showRepair();
    state.subscribe((_state, previousState) => {
      if (!previousState.wasRepaired) showRepair();
      if (!previousState.hasSaveFailed) showFailure();
    });
  }
}
