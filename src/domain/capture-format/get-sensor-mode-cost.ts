import type { VideoFormat } from '@capture-engine/contract';

import { isProResCodec } from './is-prores-codec';

/**
 * Ranks formats that give the same file; the lowest is the best. A binned format is softer, and one
 * that offers ProRes reads 10-bit 4:2:2 frames, which heats the phone whatever the codec.
 */
export function getSensorModeCost({ isBinned, codecs }: VideoFormat): number {
  return (isBinned ? 2 : 0) + (codecs.some(isProResCodec) ? 1 : 0);
}
