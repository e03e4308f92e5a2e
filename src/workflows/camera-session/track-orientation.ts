import { resolveOrientation } from '@/domain/orientation/resolve-orientation';
import type { Orientation, Subscription } from '@capture-engine/contract';

import type { CameraSessionDependencies } from './camera-session-dependencies';
import { type CameraSessionStore, updateControls } from './camera-session-state';

/**
 * Turns the interface and the camera with the phone, also under the system's rotation lock, until
 * the subscription is removed.
 */
export function trackOrientation(
  { services, diagnosticsLog }: CameraSessionDependencies,
  state: CameraSessionStore,
): Subscription {
  let interfaceOrientation: Orientation | null = null;

  function lockInterface(orientation: Orientation | null): void {
    if (orientation === interfaceOrientation) return;
    interfaceOrientation = orientation;
    services.display
      .lockOrientation(orientation)
      .catch((error: unknown) => diagnosticsLog.logError('lockOrientation', error));
  }

  const gravitySubscription = services.motion.addGravityListener((gravity) => {
    const { controls, isOrientationLocked } = state.getState();
    const orientation = isOrientationLocked
      ? controls.orientation
      : resolveOrientation(gravity, controls.orientation);
    lockInterface(orientation);
    if (orientation !== controls.orientation) {
      updateControls(state, { orientation, focusPoint: null });
    }
  });

  return {
    remove() {
      gravitySubscription.remove();
      lockInterface(null);
    },
  };
}
