import type { RenderPlan } from '@capture-engine/contract';

interface OutputFrame {
  planTimeMs: number;
  outputTimeMs: number;
}

type PlanTiming = Pick<RenderPlan, 'durationMs' | 'speed' | 'thinning'>;

export function computeOutputTimeMs({ speed, thinning }: PlanTiming, planTimeMs: number): number {
  if (!thinning) return planTimeMs / speed;
  const thinnedMs = Math.min(planTimeMs, thinning.untilMs);
  return (thinnedMs / thinning.frameStride + planTimeMs - thinnedMs) / speed;
}

/** `planTimesMs` are the increasing plan times of the last layer's frames. */
export function listOutputFrames(plan: PlanTiming, planTimesMs: number[]): OutputFrame[] {
  const { durationMs, thinning } = plan;
  return planTimesMs
    .filter((tMs) => tMs >= 0 && tMs < durationMs)
    .filter(
      (tMs, index) => !thinning || tMs >= thinning.untilMs || index % thinning.frameStride === 0,
    )
    .map((planTimeMs) => ({ planTimeMs, outputTimeMs: computeOutputTimeMs(plan, planTimeMs) }));
}
