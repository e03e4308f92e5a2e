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

interface ScreenGravity {
  x: number;
  y: number;
}

/** Returns null while the phone is nearly flat. */
function computeRollDegrees({ x, y }: ScreenGravity): number | null {
  if (Math.hypot(x, y) < MIN_SCREEN_PLANE_GRAVITY) return null;
  return (Math.atan2(-x, -y) * 180) / Math.PI;
}

/** Returns the orientation that `gravity` clearly indicates, or else `currentOrientation`. */
export function resolveOrientation(
  gravity: ScreenGravity,
  currentOrientation: Orientation,
): Orientation {
  const rollDegrees = computeRollDegrees(gravity);
  if (rollDegrees === null) return currentOrientation;

  const isEntered = (orientation: Orientation): boolean =>
    Math.abs(rollDegrees - ROLL_DEGREES[orientation]) <= ENTRY_TOLERANCE_DEGREES;
  return ORIENTATIONS.find(isEntered) ?? currentOrientation;
}

/**
 * Returns the clockwise angle of the horizon on a screen in `orientation`, from -180 to 180, or null
 * while the phone is nearly flat.
 */
export function computeHorizonDegrees(
  gravity: ScreenGravity,
  orientation: Orientation,
): number | null {
  const rollDegrees = computeRollDegrees(gravity);
  if (rollDegrees === null) return null;
  return ((rollDegrees - ROLL_DEGREES[orientation] + 540) % 360) - 180;
}
