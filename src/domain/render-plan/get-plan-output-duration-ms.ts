import type { RenderPlan } from '@capture-engine/contract';

/** Returns the playing time of the file that `plan` produces. */
export function getPlanOutputDurationMs({
  durationMs,
  speed,
  thinning,
}: Pick<RenderPlan, 'durationMs' | 'speed' | 'thinning'>): number {
  if (!thinning) return durationMs / speed;
  const thinnedMs = Math.min(thinning.untilMs, durationMs);
  return (thinnedMs / thinning.frameStride + durationMs - thinnedMs) / speed;
}
