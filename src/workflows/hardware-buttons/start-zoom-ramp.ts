import { startInterval } from '@/lib/timers';
import type { CameraSession } from '@/workflows/camera-session/camera-session';
import type { Subscription } from '@capture-engine/contract';

const UPDATE_INTERVAL_MS = 20;
const DOUBLING_TIME_MS = 1000;

/** Zooms in (1) or out (-1) at a constant perceived speed until the subscription is removed. */
export function startZoomRamp(cameraSession: CameraSession, direction: 1 | -1): Subscription {
  let lastUpdateMs = performance.now();

  return startInterval(() => {
    const nowMs = performance.now();
    const scale = 2 ** ((direction * (nowMs - lastUpdateMs)) / DOUBLING_TIME_MS);
    lastUpdateMs = nowMs;
    cameraSession.setZoomFactor(cameraSession.state.getState().controls.zoomFactor * scale);
  }, UPDATE_INTERVAL_MS);
}
