import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';
import { addSettingsListener, getSettings } from '@/store/settings';
import type { CameraSession } from '@/workflows/camera-session/camera-session';
import type { Notices } from '@/workflows/notices/notices';
import type { CameraControls } from '@capture-engine/contract';

export interface ScopeDependencies {
  services: Pick<Services, 'camera'>;
  store: AppStore;
  notices: Notices;
  cameraSession: CameraSession;
}

export function isAnyScopeEnabled(controls: CameraControls): boolean {
  return controls.isPeakingEnabled || controls.isZebraEnabled || controls.isHistogramEnabled;
}

/** Turns on the chosen scopes in every format that can analyze its frames. */
export function forwardScopeSettings(dependencies: ScopeDependencies): void {
  const { services, store, notices, cameraSession } = dependencies;

  function applyScopes(): void {
    const { format } = cameraSession.state.getState();
    const isSupported = format?.videoFormat.supportsFrameAnalysis ?? false;
    const settings = getSettings(store);
    cameraSession.updateControls({
      isPeakingEnabled: isSupported && settings.isPeakingEnabled,
      isZebraEnabled: isSupported && settings.isZebraEnabled,
      isHistogramEnabled: isSupported && settings.isHistogramEnabled,
    });
  }

  addSettingsListener(store, applyScopes);
  cameraSession.state.subscribe(({ format }, previous) => {
    if (format !== previous.format) applyScopes();
  });
  // The camera suspends its scopes by itself, and missing zebras would look like a safe exposure.
  services.camera.addListener('onThermalStateChange', ({ thermalState }) => {
    const { controls } = cameraSession.state.getState();
    if (thermalState !== 'serious' || !isAnyScopeEnabled(controls)) return;
    notices.showNotice({
      tone: 'warning',
      message: 'Scopes are paused until the phone cools down',
    });
  });
}
