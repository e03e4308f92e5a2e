import type { CameraConfiguration, ImageSize, Lens } from '@capture-engine/contract';

import type { LensFormat } from './capture-format';
import { getSensorModeCost } from './get-sensor-mode-cost';

export type StreamOptions = Pick<
  CameraConfiguration,
  'fps' | 'codec' | 'colorProfile' | 'stabilization' | 'isMultiCamera'
>;

/** Returns a format of `lens` that can continue or accompany a stream of `size` and `options`. */
export function findCompatibleFormat(
  lens: Lens,
  size: ImageSize,
  options: StreamOptions,
): LensFormat | null {
  const videoFormats = lens.videoFormats.filter(
    (format) =>
      format.width === size.width &&
      format.height === size.height &&
      format.frameRates.includes(options.fps) &&
      format.codecs.includes(options.codec) &&
      format.colorProfiles.includes(options.colorProfile) &&
      format.stabilizations.includes(options.stabilization) &&
      (format.supportsMultiCamera || !options.isMultiCamera),
  );
  const [videoFormat] = videoFormats.sort(
    (first, second) => getSensorModeCost(first) - getSensorModeCost(second),
  );
  return videoFormat ? { lens, videoFormat } : null;
}
