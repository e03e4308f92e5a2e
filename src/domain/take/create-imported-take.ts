import { NOMINAL_HEIGHTS } from '@/domain/capture-format/classify-resolution';
import type { MediaInfo } from '@capture-engine/contract';

import { createTake } from './create-take';
import type { Take } from './take';

export function createImportedTake(
  identity: Pick<Take, 'id' | 'createdAt' | 'sourcePath'>,
  media: MediaInfo,
): Take {
  return createTake({
    ...identity,
    mode: 'imported',
    durationSec: media.durationMs / 1000,
    capturedDurationMs: media.durationMs,
    width: media.width,
    height: media.height,
    resolution: media.height >= NOMINAL_HEIGHTS['4k'] ? '4k' : 'hd',
    fps: Math.round(media.fps),
    // For a codec that the app cannot write, this selects the codec of the vertical.
    codec: media.codec ?? 'hevc',
    colorProfile: media.colorProfile,
    logGamut: media.logGamut,
    stabilization: 'off',
    isSourceFinalized: true,
    sizeBytes: media.sizeBytes,
  });
}
