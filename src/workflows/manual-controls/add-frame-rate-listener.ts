import { supportsLongShutter } from '@/domain/exposure/exposure-limits';
import type { CameraSessionStore } from '@/workflows/camera-session/camera-session-state';

/** Reports each change of the video frame rate. The preview rate of Photo and Timelapse is ignored. */
export function addFrameRateListener(
  sessionState: CameraSessionStore,
  listener: (change: { previousFps: number; fps: number }) => void,
): void {
  let videoFps: number | null = null;

  sessionState.subscribe(({ format }) => {
    if (!format || supportsLongShutter(format)) return;
    const previousFps = videoFps;
    videoFps = format.configuration.fps;
    if (previousFps !== null && previousFps !== videoFps) listener({ previousFps, fps: videoFps });
  });
}
