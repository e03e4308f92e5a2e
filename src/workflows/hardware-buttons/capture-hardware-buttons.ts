import { combineSubscriptions } from '@/lib/combine-subscriptions';
import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';
import { getSettings } from '@/store/settings';
import type { CameraSession } from '@/workflows/camera-session/camera-session';
import type { Recorder } from '@/workflows/recording/recorder';
import type { HardwareButton, HardwareButtonEvent, Subscription } from '@capture-engine/contract';

import { startZoomRamp } from './start-zoom-ramp';

interface HardwareButtonDependencies {
  services: Pick<Services, 'camera' | 'appState'>;
  store: AppStore;
  cameraSession: CameraSession;
  recorder: Recorder;
}

interface ButtonPress {
  button: HardwareButton;
  /** Null when the press acts as the shutter. */
  zoomRamp: Subscription | null;
}

/** Makes the camera and volume buttons shoot or zoom until the subscription is removed. */
export function captureHardwareButtons(dependencies: HardwareButtonDependencies): Subscription {
  const { services, store, cameraSession, recorder } = dependencies;
  /** Only the latest press counts, so that two buttons at once do not start and stop a take. */
  let activePress: ButtonPress | null = null;

  function endPress(): void {
    activePress?.zoomRamp?.remove();
    activePress = null;
  }

  function startPress(button: HardwareButton): void {
    endPress();
    const isZoomButton = button !== 'camera' && getSettings(store).volumeAction === 'zoom';
    const direction = button === 'volume_up' ? 1 : -1;
    const zoomRamp = isZoomButton ? startZoomRamp(cameraSession, direction) : null;
    activePress = { button, zoomRamp };
  }

  function handleButton({ button, phase }: HardwareButtonEvent): void {
    if (phase === 'pressed') {
      startPress(button);
    } else if (button === activePress?.button) {
      if (phase === 'released' && !activePress.zoomRamp) recorder.pressShutter();
      endPress();
    }
  }

  function setCaptureEnabled(isEnabled: boolean): void {
    const { controls } = cameraSession.state.getState();
    if (isEnabled === controls.isHardwareButtonCaptureEnabled) return;
    endPress();
    cameraSession.updateControls({ isHardwareButtonCaptureEnabled: isEnabled });
  }

  /** In Reaction the buttons must keep setting the volume of the clip. */
  function applyMode(): void {
    setCaptureEnabled(cameraSession.state.getState().format?.mode !== 'reaction');
  }

  const unsubscribeFromFormat = cameraSession.state.subscribe((current, previous) => {
    if (current.format !== previous.format) applyMode();
  });
  const subscription = combineSubscriptions(
    services.camera.addListener('onHardwareButton', handleButton),
    // The release of a button that is held while the app leaves the foreground is never reported.
    services.appState.addForegroundListener(endPress),
  );
  applyMode();

  return {
    remove() {
      unsubscribeFromFormat();
      subscription.remove();
      setCaptureEnabled(false);
    },
  };
}
