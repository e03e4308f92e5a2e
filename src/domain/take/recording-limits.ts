/** Below this, no recording starts. */
export const MIN_FREE_BYTES = 200_000_000;

/** At or below this level, unless charging, a recording stops and renders wait. */
export const MIN_BATTERY_LEVEL = 0.05;

const RESERVED_DURATION_SEC = 10;

/** Returns the free space at which a recording of `bitRate` bits per second stops. */
export function computeMinFreeBytes(bitRate: number): number {
  return Math.max(MIN_FREE_BYTES, Math.ceil((bitRate / 8) * RESERVED_DURATION_SEC));
}

/** Returns how long a recording of `bitRate` bits per second can continue. */
export function computeRemainingSec(freeBytes: number, bitRate: number): number {
  return Math.max(freeBytes - computeMinFreeBytes(bitRate), 0) / (bitRate / 8);
}
