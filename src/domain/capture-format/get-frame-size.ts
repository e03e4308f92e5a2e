import type { ImageSize, Orientation } from '@capture-engine/contract';

import type { CaptureFormat } from './capture-format';

/** Nominal: only the 4:3 shape is known before a photo is captured. */
const PHOTO_SIZE: ImageSize = { width: 4032, height: 3024 };

/** Returns the upright pixel size of a frame captured in `format` at `orientation`. */
export function getFrameSize(format: CaptureFormat, orientation: Orientation): ImageSize {
  const { width, height } = format.configuration.photo ? PHOTO_SIZE : format.videoFormat;
  return orientation === 'portrait' ? { width: height, height: width } : { width, height };
}
