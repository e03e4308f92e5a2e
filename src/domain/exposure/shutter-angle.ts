import type { CaptureFormat } from '@/domain/capture-format/capture-format';
import type { Settings } from '@/domain/settings/settings';

import { supportsLongShutter } from './exposure-limits';

export type ShutterUnit = Settings['shutterUnit'];

/** Photos and timelapse frames have no frame rate to which an angle could refer. */
export function resolveShutterUnit(chosenUnit: ShutterUnit, format: CaptureFormat): ShutterUnit {
  return supportsLongShutter(format) ? 'fraction' : chosenUnit;
}

export function convertShutterToDegrees(shutterSec: number, fps: number): number {
  return 360 * fps * shutterSec;
}

export function convertDegreesToShutter(degrees: number, fps: number): number {
  return degrees / 360 / fps;
}

/**
 * Returns the chosen shutter time after a change of frame rate. Degrees keep the angle. A fraction
 * is kept even where `limitManualValues` clamps it, so that it returns with the earlier rate.
 */
export function adaptShutterToFrameRate(
  shutterSec: number,
  unit: ShutterUnit,
  { previousFps, fps }: { previousFps: number; fps: number },
): number {
  return unit === 'degrees' ? Math.min(shutterSec * previousFps, 1) / fps : shutterSec;
}
