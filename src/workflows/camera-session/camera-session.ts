import { clampNumber } from '@/domain/clamp-number';
import { createSharedLock } from '@/lib/shared-lock';
import type { CameraControls, Subscription } from '@capture-engine/contract';

import { addConfigurationListener } from './add-configuration-listener';
import type { CameraSessionDependencies } from './camera-session-dependencies';
import {
  type CameraSessionStore,
  createCameraSessionStore,
  setFormatLocked,
  updateControls,
} from './camera-session-state';
import { createConfigurator } from './configurator';
import { controlDisplay } from './control-display';
import { forwardControls } from './forward-controls';
import { createLensSelector, type LensSelector } from './lens-selector';

/** Formats allow over 100×, but a digital zoom beyond this has no usable detail. */
const MAX_ZOOM_FACTOR = 6;

/** Keeps the camera running in the format that the settings, the phone and the tier resolve to. */
export interface CameraSession extends LensSelector {
  state: CameraSessionStore;
  /** The camera runs only while the viewfinder is visible or the format is locked. */
  setVisible: (isVisible: boolean) => void;
  /** Freezes the configuration until the subscription is removed. */
  lockFormat: () => Subscription;
  /** Freezes the orientation until the subscription is removed. */
  lockOrientation: () => Subscription;
  updateControls: (changes: Partial<CameraControls>) => void;
  /** Clamps `zoomFactor` to the range of the active format. */
  setZoomFactor: (zoomFactor: number) => void;
  /** Starts the camera again after the status `failed`. */
  retryCamera: () => void;
}

function observeCameraEvents(
  { services: { camera }, diagnosticsLog }: CameraSessionDependencies,
  state: CameraSessionStore,
): void {
  camera.addListener('onInterruptionChange', (interruption) => state.setState({ interruption }));
  camera.addListener('onRecordingStarted', () => state.setState({ isRecording: true }));
  camera.addListener('onRecordingFinished', () => state.setState({ isRecording: false }));
  camera.addListener('onError', (error) => {
    diagnosticsLog.logError('camera.onError', error);
    state.setState({ status: 'failed' });
  });
}

export function createCameraSession(dependencies: CameraSessionDependencies): CameraSession {
  const state = createCameraSessionStore();
  const configureCamera = createConfigurator(dependencies, state);

  forwardControls(dependencies, state);
  controlDisplay(dependencies, state);
  observeCameraEvents(dependencies, state);

  addConfigurationListener(dependencies, state, configureCamera);
  configureCamera();

  return {
    ...createLensSelector(dependencies, state),
    state,
    retryCamera: configureCamera,
    setVisible: (isVisible) => state.setState({ isVisible }),
    updateControls: (changes) => updateControls(state, changes),
    setZoomFactor(zoomFactor) {
      const formatLimit = state.getState().format?.videoFormat.maxZoomFactor ?? 1;
      const maxZoomFactor = Math.min(formatLimit, MAX_ZOOM_FACTOR);
      updateControls(state, { zoomFactor: clampNumber(zoomFactor, 1, maxZoomFactor) });
    },
    lockFormat: createSharedLock((isLocked) => setFormatLocked(state, isLocked)),
    lockOrientation: createSharedLock((isOrientationLocked) =>
      state.setState({ isOrientationLocked }),
    ),
  };
}
