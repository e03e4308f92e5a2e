import { createStore, type StoreApi } from 'zustand/vanilla';

import { supportsLongShutter } from '@/domain/exposure/exposure-limits';
import { meterExposure } from '@/domain/exposure/meter-exposure';
import type { CameraSessionStore } from '@/workflows/camera-session/camera-session-state';
import type { CameraModule } from '@capture-engine/contract';

/** A lit room; it applies only until the first reading. */
const INITIAL_ISO_SECONDS = 200 / 60;

/** Tracks the product of ISO and shutter time that exposes the scene correctly, at 10 Hz. */
export function startLightMeter(
  camera: CameraModule,
  sessionState: CameraSessionStore,
): StoreApi<{ isoSeconds: number }> {
  const state = createStore(() => ({ isoSeconds: INITIAL_ISO_SECONDS }));

  camera.addListener('onMonitorValues', (reading) => {
    const { format, controls, isFormatLocked } = sessionState.getState();
    const appliedIsoSeconds = reading.shutterSec * reading.iso;
    // A timelapse or a long exposure holds the exposure with which it started.
    const isHeld = isFormatLocked && format !== null && supportsLongShutter(format);
    // A camera that has delivered no frame yet reports a shutter time of 0.
    if (isHeld || appliedIsoSeconds <= 0) return;

    state.setState(({ isoSeconds }) => ({
      isoSeconds: controls.exposure ? meterExposure(isoSeconds, reading) : appliedIsoSeconds,
    }));
  });

  return state;
}
