import { createCoalescedTask } from '@/lib/coalesced-task';

import type { CameraSessionDependencies } from './camera-session-dependencies';
import type { CameraSessionStore } from './camera-session-state';

/**
 * Sends `controls` to the camera when it starts running and whenever they change. At most one
 * command is in flight, so that a gesture cannot queue stale values.
 */
export function forwardControls(
  { services, diagnosticsLog }: CameraSessionDependencies,
  state: CameraSessionStore,
): void {
  const sendControls = createCoalescedTask(async () => {
    try {
      await services.camera.setCameraControls(state.getState().controls);
    } catch (error) {
      diagnosticsLog.logError('setCameraControls', error);
    }
  });

  state.subscribe(({ status, controls }, previous) => {
    if (status !== 'running') return;
    // At a start, the other listeners of this update first remove the values that the lens lacks.
    if (previous.status !== 'running') void Promise.resolve().then(sendControls);
    else if (controls !== previous.controls) sendControls();
  });
}
