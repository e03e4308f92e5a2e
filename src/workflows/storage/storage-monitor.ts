import { createStore, type StoreApi } from 'zustand/vanilla';

import { MODES } from '@/domain/modes/modes';
import type { Settings } from '@/domain/settings/settings';
import { MIN_FREE_BYTES } from '@/domain/take/recording-limits';
import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';
import { addSettingsListener, getSettings } from '@/store/settings';
import type { DiagnosticsLog } from '@/workflows/diagnostics/diagnostics-log';

const POLL_INTERVAL_MS = 5000;

interface StorageState {
  /** Null before the first reading, and while the drive is not connected. */
  freeBytes: number | null;
  isConnected: boolean;
}

/** The volume of the selected destination, polled while the app is in the foreground. */
export interface StorageMonitor {
  state: StoreApi<StorageState>;
  /** Reads the volume now. A failed reading leaves the state unchanged. */
  refreshStatus: () => Promise<void>;
}

interface StorageMonitorDependencies {
  services: Pick<Services, 'storage' | 'appState'>;
  store: AppStore;
  diagnosticsLog: DiagnosticsLog;
}

export function isStorageNearlyFull({ freeBytes }: StorageState): boolean {
  return freeBytes !== null && freeBytes < MIN_FREE_BYTES;
}

/** Returns the bookmark of the drive that `settings.mode` records to, or null for internal storage. */
export function getDestinationBookmark(settings: Settings): string | null {
  const usesDrive = settings.destination === 'external' && MODES[settings.mode].supportsDrive;
  return usesDrive ? settings.driveBookmark : null;
}

export function createStorageMonitor(dependencies: StorageMonitorDependencies): StorageMonitor {
  const { services, store, diagnosticsLog } = dependencies;
  const state = createStore<StorageState>(() => ({ freeBytes: null, isConnected: true }));
  let selectedBookmark = getDestinationBookmark(getSettings(store));

  async function refreshStatus(): Promise<void> {
    const bookmark = selectedBookmark;
    try {
      const { isConnected, freeBytes } = await services.storage.getStorageVolumeStatus(bookmark);
      if (bookmark !== selectedBookmark) return;
      state.setState({ isConnected, freeBytes: isConnected ? freeBytes : null });
    } catch (error) {
      diagnosticsLog.logError('getStorageVolumeStatus', error);
    }
  }

  function refreshInForeground(): void {
    if (services.appState.isInForeground()) void refreshStatus();
  }

  void refreshStatus();
  setInterval(refreshInForeground, POLL_INTERVAL_MS);
  services.appState.addForegroundListener(refreshInForeground);
  services.storage.addListener('onStorageVolumeChange', refreshInForeground);
  addSettingsListener(store, (settings) => {
    if (getDestinationBookmark(settings) === selectedBookmark) return;
    selectedBookmark = getDestinationBookmark(settings);
    void refreshStatus();
  });

  return { state, refreshStatus };
}
