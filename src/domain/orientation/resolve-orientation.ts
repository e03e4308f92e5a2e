import type { Orientation } from '@capture-engine/contract';

/** The phone's counterclockwise roll in each orientation, as the user sees it. */
const ROLL_DEGREES: Record<Orientation, number> = {
  portrait: 0,
  landscape_left: 90,
  landscape_right: -90,
};
const ORIENTATIONS = Object.keys(ROLL_DEGREES) as Orientation[];

/** Less than 45°, which leaves a band between two orientations in which neither is entered. */
const ENTRY_TOLERANCE_DEGREES = 30;

/** In g. Below this the phone is within about 25° of flat, where its roll is mostly noise. */
const MIN_SCREEN_PLANE_GRAVITY = 0.42;

/** Returns the orientation that `gravity` clearly indicates, or else `currentOrientation`. */
export function resolveOrientation(
  gravity: { x: number; y: number },
  currentOrientation: Orientation,
): Orientation {
  if (Math.hypot(gravity.x, gravity.y) < MIN_SCREEN_PLANE_GRAVITY) return currentOrientation;

  const rollDegrees = (Math.atan2(-gravity.x, -gravity.y) * 180) / Math.PI;
  const isEntered = (orientation: Orientation): boolean =>
    Math.abs(rollDegrees - ROLL_DEGREES[orientation]) <= ENTRY_TOLERANCE_DEGREES;
  return ORIENTATIONS.find(isEntered) ?? currentOrientation;
}
