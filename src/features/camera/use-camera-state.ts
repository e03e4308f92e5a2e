import { useStore } from 'zustand';

import { useWorkflows } from '@/features/root/workflows-context';
import type { CameraSessionState } from '@/workflows/camera-session/camera-session-state';

/** Renders again only when the selected value changes. */
export function useCameraState<Value>(selector: (state: CameraSessionState) => Value): Value {
  return useStore(useWorkflows().cameraSession.state, selector);
}

/** The preview of a front camera is mirrored; its detections and its file are not. */
export function useIsPreviewMirrored(): boolean {
  return useCameraState(({ format }) => format?.lens.position === 'front');
}

/** Whether the camera is delivering frames. */
export function useIsCameraLive(): boolean {
  return useCameraState(
    ({ status, interruption }) => status === 'running' && interruption.cameraInterruption === null,
  );
}

/** False while a message about an interruption or a failure replaces the picture. */
export function useIsCameraAvailable(): boolean {
  return useCameraState(
    ({ status, interruption }) => status !== 'failed' && interruption.cameraInterruption === null,
  );
}
