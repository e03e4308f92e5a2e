import type { Resolution } from '@/domain/take/take';
import type { ImageSize } from '@capture-engine/contract';

export const NOMINAL_HEIGHTS = { hd: 1080, '4k': 2160 } as const;

/** Some phones offer 240 fps or two simultaneous cameras only at 720p. */
const MIN_HD_HEIGHT = 720;

/** Returns null for a size that the app does not record. */
export function classifyResolution({ width, height }: ImageSize): Resolution | null {
  if (width * 3 === height * 4) return height > NOMINAL_HEIGHTS.hd ? 'full_sensor' : null;
  if (width * 9 !== height * 16) return null;
  if (height === NOMINAL_HEIGHTS['4k']) return '4k';
  return height >= MIN_HD_HEIGHT && height <= NOMINAL_HEIGHTS.hd ? 'hd' : null;
}
