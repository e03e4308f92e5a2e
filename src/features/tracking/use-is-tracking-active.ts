import { useCameraState, useIsCameraLive } from '@/features/camera/use-camera-state';

/** An upright frame is already vertical, so nothing is followed in it. */
export function useIsTrackingActive(): boolean {
  const isLive = useIsCameraLive();
  const isDetecting = useCameraState(({ format }) => format?.configuration.isDetectionEnabled);
  const isUpright = useCameraState(({ controls }) => controls.orientation === 'portrait');
  return isLive && isDetecting === true && !isUpright;
}
