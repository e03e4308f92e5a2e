import { useCameraState } from '@/features/camera/use-camera-state';

/** Returns why no capture option can change now, or null when they can. */
export function useLockReason(): string | null {
  return useCameraState(({ isFormatLocked }) => (isFormatLocked ? 'Locked while recording' : null));
}
