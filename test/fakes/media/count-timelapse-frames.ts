import type { TimelapseOptions } from '@capture-engine/contract';

export function countTimelapseFrames({ intervals }: TimelapseOptions, durationMs: number): number {
  return intervals.reduce((frameCount, { fromMs, intervalMs }, index) => {
    const untilMs = Math.min(intervals[index + 1]?.fromMs ?? Infinity, durationMs);
    return frameCount + Math.ceil(Math.max(0, untilMs - fromMs) / intervalMs);
  }, 0);
}
