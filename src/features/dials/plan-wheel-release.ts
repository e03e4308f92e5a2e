import { clampNumber } from '@/domain/clamp-number';

/** In steps per second. A slower release is a careful adjustment, which must not drift. */
const MIN_FLING_VELOCITY = 18;
/** A fling travels as far as its release velocity would carry it in this time. */
const PROJECTION_SEC = 0.2;
const SNAP_DURATION_MS = 140;

interface WheelRelease {
  targetIndex: number;
  durationMs: number;
}

/** Returns where a wheel released at `position` (in steps) and `velocity` (per second) stops. */
export function planWheelRelease(
  position: number,
  velocity: number,
  maxIndex: number,
): WheelRelease {
  'worklet';
  if (Math.abs(velocity) < MIN_FLING_VELOCITY) {
    return { targetIndex: Math.round(position), durationMs: SNAP_DURATION_MS };
  }
  const projectedIndex = Math.round(position + velocity * PROJECTION_SEC);
  const targetIndex = clampNumber(projectedIndex, 0, maxIndex);
  // A cubic ease-out starts at three times its mean speed, which then equals `velocity`.
  const durationMs = Math.round(3000 * Math.abs((targetIndex - position) / velocity));
  return { targetIndex, durationMs: Math.max(durationMs, SNAP_DURATION_MS) };
}
