import { type DialKind, isDialSupported } from '@/domain/exposure/manual-values';
import { useCameraState } from '@/features/camera/use-camera-state';
import { useRecorderPhase } from '@/features/camera/use-recorder-phase';
import { useIsPro } from '@/store/entitlement';

import { DIAL_TITLES } from './dial-titles';

/** Returns why the dial of `kind` cannot open now, in the user's words, or null when it can. */
export function useDialRestriction(kind: DialKind): string | null {
  const format = useCameraState((state) => state.format);
  const isCapturing = useRecorderPhase() !== 'idle';
  const hasLongShutter = useCameraState(({ longShutterSec }) => longShutterSec !== null);
  const isPro = useIsPro();
  const title = DIAL_TITLES[kind];

  if (!format) return null;
  if (format.mode === 'cinematic') return `${title} is automatic in Cinematic`;
  if (!isDialSupported(kind, format)) return `${title} can’t be set on this lens`;
  if (!isCapturing) return null;
  if (format.mode === 'timelapse' || hasLongShutter)
    return `${title} is locked until this take ends`;
  // The Pro sheet would cover the stop button.
  return isPro ? null : 'Dials are part of Pro. You can unlock them after this take.';
}
