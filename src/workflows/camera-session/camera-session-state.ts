import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CaptureFormat } from '@/domain/capture-format/capture-format';
import type {
  CameraCapabilities,
  CameraControls,
  InterruptionState,
} from '@capture-engine/contract';

export interface CameraSessionState {
  /** `starting` also covers a change of configuration. Recording requires `running`. */
  status: 'stopped' | 'starting' | 'running' | 'failed';
  capabilities: CameraCapabilities | null;
  /** The format that was last applied. It is kept while the camera is stopped. */
  format: CaptureFormat | null;
  controls: CameraControls;
  interruption: InterruptionState;
  isFormatLocked: boolean;
}

export type CameraSessionStore = StoreApi<CameraSessionState>;

export const NO_INTERRUPTION: InterruptionState = {
  cameraInterruption: null,
  isAudioInterrupted: false,
};

export function createCameraSessionStore(): CameraSessionStore {
  return createStore<CameraSessionState>(() => ({
    status: 'stopped',
    capabilities: null,
    format: null,
    controls: {
      orientation: 'portrait',
      zoomFactor: 1,
      exposure: null,
      whiteBalanceKelvin: null,
      focusPosition: null,
      focusPoint: null,
      aperture: null,
      isPeakingEnabled: false,
      isZebraEnabled: false,
      isHistogramEnabled: false,
      isHardwareButtonCaptureEnabled: false,
    },
    interruption: NO_INTERRUPTION,
    isFormatLocked: false,
  }));
}
