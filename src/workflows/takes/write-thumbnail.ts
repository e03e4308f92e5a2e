import type { Take } from '@/domain/take/take';
import type { Services } from '@/services/services';
import { resolveColorTableUri } from '@/workflows/color/resolve-color-table-uri';
import type { ThumbnailOptions } from '@capture-engine/contract';

import { resolveTakeUri } from './take-media';

interface ThumbnailRequest extends Pick<ThumbnailOptions, 'tMs' | 'maxEdgePixels'> {
  outputPath: string;
}

/** Writes a JPEG of the take's original, in standard color. */
export async function writeThumbnail(
  services: Services,
  take: Take,
  { outputPath, tMs, maxEdgePixels }: ThumbnailRequest,
): Promise<void> {
  await services.mediaProcessor.createThumbnail({
    sourceUri: await resolveTakeUri(services, take, 'original'),
    outputUri: services.files.getUri(outputPath),
    tMs,
    maxEdgePixels,
    colorTableUri: await resolveColorTableUri(services.files, take.logGamut),
  });
}
