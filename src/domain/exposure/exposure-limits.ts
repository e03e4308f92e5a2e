import type { CaptureFormat } from '@/domain/capture-format/capture-format';
import type { NumberRange } from '@capture-engine/contract';

/** A longer exposure would make the preview too slow to frame a photo. */
const MAX_PHOTO_PREVIEW_SHUTTER_SEC = 1 / 15;

export function supportsLongShutter({ configuration }: CaptureFormat): boolean {
  return configuration.pipeline === 'photo' || configuration.pipeline === 'timelapse';
}

/** Returns the shutter times that the user may choose. */
export function getShutterSecRange(format: CaptureFormat): NumberRange {
  const { configuration, lens, videoFormat } = format;
  const { min, max: sensorLimitSec } = videoFormat.shutterSecRange;
  if (!supportsLongShutter(format)) {
    return { min, max: Math.min(sensorLimitSec, 1 / configuration.fps) };
  }
  // A stack of exposures has no RAW file.
  const rawLimitSec = configuration.photo?.isRaw ? sensorLimitSec : Infinity;
  return { min, max: Math.min(lens.photo.maxLongShutterSec, rawLimitSec) };
}

/** A shutter time above this is a long shutter: it applies only during a capture. */
export function getMaxPreviewShutterSec({ configuration, videoFormat }: CaptureFormat): number {
  const frameSec = configuration.photo ? MAX_PHOTO_PREVIEW_SHUTTER_SEC : 1 / configuration.fps;
  return Math.min(frameSec, videoFormat.shutterSecRange.max);
}

/** Whether `shutterSec` exceeds one exposure of the sensor, so that several are averaged. */
export function isShutterStacked(shutterSec: number, { videoFormat }: CaptureFormat): boolean {
  return shutterSec > videoFormat.shutterSecRange.max;
}
