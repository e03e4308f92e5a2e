import { FORMAT_SETTING_KEYS } from '@/domain/capture-format/capture-request';
import { clampNumber } from '@/domain/clamp-number';
import { createSharedLock } from '@/lib/shared-lock';
import type { AppStore } from '@/store/app-store';
import { addEntitlementListener } from '@/store/entitlement';
import { addSettingsListener, getSettings } from '@/store/settings';
import type { CameraControls, Subscription } from '@capture-engine/contract';

import type { CameraSessionDependencies } from './camera-session-dependencies';
import {
  type CameraSessionStore,
  createCameraSessionStore,
  isManualPhoto,
  setFormatLocked,
  updateControls,
} from './camera-session-state';
import { createConfigurator } from './configurator';
import { forwardControls } from './forward-controls';
import { createLensSelector, type LensSelector } from './lens-selector';
import { trackOrientation } from './track-orientation';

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

function holdDisplayWhileInUse(
  state: CameraSessionStore,
  dependencies: CameraSessionDependencies,
): void {
  let subscriptions: Subscription[] = [];
  state.subscribe((current, previous) => {
    const isInUse = current.isVisible || current.isFormatLocked;
    if (isInUse === (previous.isVisible || previous.isFormatLocked)) return;
    subscriptions.forEach((subscription) => subscription.remove());
    subscriptions = isInUse
      ? [dependencies.services.display.keepAwake(), trackOrientation(state, dependencies)]
      : [];
  });
}

function observeCameraEvents(
  state: CameraSessionStore,
  { services: { camera }, diagnosticsLog }: CameraSessionDependencies,
): void {
  camera.addListener('onInterruptionChange', (interruption) => state.setState({ interruption }));
  camera.addListener('onRecordingStarted', () => state.setState({ isRecording: true }));
  camera.addListener('onRecordingFinished', () => state.setState({ isRecording: false }));
  camera.addListener('onError', (error) => {
    diagnosticsLog.logError('camera.onError', error);
    state.setState({ status: 'failed' });
  });
}

function addFormatSettingsListener(store: AppStore, listener: () => void): void {
  let previousSettings = getSettings(store);
  addSettingsListener(store, (settings) => {
    const hasChanged = FORMAT_SETTING_KEYS.some((key) => settings[key] !== previousSettings[key]);
    previousSettings = settings;
    if (hasChanged) listener();
  });
}

export function createCameraSession(dependencies: CameraSessionDependencies): CameraSession {
  const { services, store, permissions } = dependencies;
  const state = createCameraSessionStore();
  const configureCamera = createConfigurator(state, dependencies);

  forwardControls(state, dependencies);
  holdDisplayWhileInUse(state, dependencies);
  observeCameraEvents(state, dependencies);

  addFormatSettingsListener(store, configureCamera);
  addEntitlementListener(store, configureCamera);
  permissions.state.subscribe(configureCamera);
  services.appState.addForegroundListener((isInForeground) => {
    if (isInForeground) configureCamera();
  });
  state.subscribe((current, previous) => {
    const inputs = ['isVisible', 'isFormatLocked', 'lensPreference', 'reactionClipUri'] as const;
    const hasChanged =
      inputs.some((key) => current[key] !== previous[key]) ||
      isManualPhoto(current) !== isManualPhoto(previous);
    if (hasChanged) configureCamera();
  });
  configureCamera();

  return {
    ...createLensSelector(state, dependencies),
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
