import type { DialKind } from './manual-values';
import { convertShutterToDegrees, type ShutterUnit } from './shutter-angle';

export const KELVIN_STEP = 50;

/** Cameras write 1/3 as a fraction and 0.4 s in seconds. */
const MAX_FRACTION_SEC = 0.35;

export interface ShutterNotation {
  unit: ShutterUnit;
  fps: number;
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Returns a text such as `1/60`, `2.5s` or `172.8°`. */
export function formatShutter(shutterSec: number, { unit, fps }: ShutterNotation): string {
  if (unit === 'degrees') return `${roundToTenth(convertShutterToDegrees(shutterSec, fps))}°`;
  if (shutterSec > MAX_FRACTION_SEC) return `${roundToTenth(shutterSec)}s`;
  return `1/${Math.round(1 / shutterSec)}`;
}

export function formatDialValue(kind: DialKind, value: number, notation: ShutterNotation): string {
  switch (kind) {
    case 'shutter':
      return formatShutter(value, notation);
    case 'iso':
      return String(Math.round(value));
    case 'whiteBalance':
      return `${Math.round(value / KELVIN_STEP) * KELVIN_STEP}K`;
    case 'focus':
      return value.toFixed(2);
  }
}

/** Rounds to thirds of a stop, as a light meter does: `+0.7 EV`. */
export function formatExposureOffset(offsetEv: number): string {
  const thirdCount = Math.round(offsetEv * 3);
  if (thirdCount === 0) return '±0 EV';
  return `${thirdCount > 0 ? '+' : '−'}${(Math.abs(thirdCount) / 3).toFixed(1)} EV`;
}
