import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { CaptureFormat } from '@/domain/capture-format/capture-format';
import type { LensPreference } from '@/domain/capture-format/select-nearest-candidate';
import type {
  AppliedConfiguration,
  CameraCapabilities,
  CameraControls,
  InterruptionState,
} from '@capture-engine/contract';

export interface CameraSessionState {
  /** `starting` also covers a change of configuration. Recording requires `running`. */
  status: 'stopped' | 'starting' | 'running' | 'failed';
  /** Whether the viewfinder is on screen. */
  isVisible: boolean;
  capabilities: CameraCapabilities | null;
  /** The format that was last applied. It is kept while the camera is stopped. */
  format: CaptureFormat | null;
  /** What the camera reported after applying `format`; its stabilization can be lower. */
  applied: AppliedConfiguration | null;
  /** The keys of the formats that the phone refused although it reports their parts. */
  rejectedFormatKeys: string[];
  /** The user's choice. `format.lens` is the nearest lens that the mode can use. */
  lensPreference: LensPreference;
  reactionClipUri: string | null;
  /** The exposure of a photo or timelapse frame, when it is longer than a video frame. */
  longShutterSec: number | null;
  controls: CameraControls;
  interruption: InterruptionState;
  /** True from the start of a countdown until its take has finished. */
  isFormatLocked: boolean;
  /** True from the end of a countdown, during which the user may still be placing the phone. */
  isOrientationLocked: boolean;
  /** True between the first frame of a take and its end. */
  isRecording: boolean;
}

export type CameraSessionStore = StoreApi<CameraSessionState>;

export const NO_INTERRUPTION: InterruptionState = {
  cameraInterruption: null,
  isAudioInterrupted: false,
};

export function createCameraSessionStore(): CameraSessionStore {
  return createStore<CameraSessionState>(() => ({
    status: 'stopped',
    isVisible: false,
    capabilities: null,
    format: null,
    applied: null,
    rejectedFormatKeys: [],
    lensPreference: { position: 'back', magnification: 1 },
    reactionClipUri: null,
    longShutterSec: null,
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
    isOrientationLocked: false,
    isRecording: false,
  }));
}

/** Keeps `controls` identical when no value differs, so that the camera gets no command. */
export function updateControls(state: CameraSessionStore, changes: Partial<CameraControls>): void {
  const controls = { ...state.getState().controls, ...changes };
  if (!shallow(controls, state.getState().controls)) state.setState({ controls });
}

/**
 * Clears the controls that describe the view through one lens. It always replaces `controls`,
 * because a new lens must be sent the other values too.
 */
export function resetFraming(state: CameraSessionStore): void {
  state.setState(({ controls }) => ({
    controls: { ...controls, zoomFactor: 1, focusPoint: null },
  }));
}

/** Unlocking clears `isRecording`, because `onRecordingFinished` can be lost in the background. */
export function setFormatLocked(state: CameraSessionStore, isFormatLocked: boolean): void {
  state.setState(({ isRecording }) => ({
    isFormatLocked,
    isRecording: isFormatLocked && isRecording,
  }));
}

export function isManualPhoto({ format, controls }: CameraSessionState): boolean {
  return format?.mode === 'photo' && controls.exposure !== null;
}
