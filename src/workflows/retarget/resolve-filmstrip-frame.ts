import type { Take } from '@/domain/take/take';
import { getTakeFilePath } from '@/domain/take/take-paths';
import type { Services } from '@/services/services';
import { writeThumbnail } from '@/workflows/takes/write-thumbnail';

export const FILMSTRIP_FRAME_COUNT = 10;
const MAX_EDGE_PIXELS = 240;

/** Resolves with the URI of one small frame of the take, which is created on first use. */
export async function resolveFilmstripFrame(
  services: Services,
  take: Take,
  frameIndex: number,
): Promise<string> {
  const outputPath = getTakeFilePath(take.id, `filmstrip-${frameIndex}.jpg`);
  if (!(await services.files.getSizeBytes(outputPath))) {
    const tMs = Math.round(((frameIndex + 0.5) / FILMSTRIP_FRAME_COUNT) * take.durationSec * 1000);
    await writeThumbnail(services, take, { outputPath, tMs, maxEdgePixels: MAX_EDGE_PIXELS });
  }
  return services.files.getUri(outputPath);
}
