import { combineSubscriptions } from '@/lib/combine-subscriptions';
import type { Subscription } from '@capture-engine/contract';

import type { CameraSessionDependencies } from './camera-session-dependencies';
import type { CameraSessionState, CameraSessionStore } from './camera-session-state';
import { trackOrientation } from './track-orientation';

function isCameraInUse({ isVisible, isFormatLocked }: CameraSessionState): boolean {
  return isVisible || isFormatLocked;
}

/** Keeps the screen on, and its orientation equal to the phone's, while the camera is in use. */
export function controlDisplay(
  dependencies: CameraSessionDependencies,
  state: CameraSessionStore,
): void {
  const { display } = dependencies.services;
  let subscription: Subscription | null = null;

  state.subscribe((current, previous) => {
    if (isCameraInUse(current) === isCameraInUse(previous)) return;

    subscription?.remove();
    subscription = isCameraInUse(current)
      ? combineSubscriptions(display.keepAwake(), trackOrientation(dependencies, state))
      : null;
  });
}
