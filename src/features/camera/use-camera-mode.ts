import type { CaptureMode } from '@/domain/take/take';
import { useSetting } from '@/store/settings';

import { useCameraState } from './use-camera-state';

/** Returns the mode that the camera runs in, or the chosen mode until the camera runs. */
export function useCameraMode(): CaptureMode {
  const chosenMode = useSetting('mode');
  const runningMode = useCameraState(({ status, format }) =>
    status === 'running' ? format?.mode : undefined,
  );
  return runningMode ?? chosenMode;
}
