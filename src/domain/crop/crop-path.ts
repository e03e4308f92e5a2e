import { findTimeIndex } from '@/domain/tracking/time-series';

export interface CropKeyframe {
  tMs: number;
  /** A fraction of the source width. */
  centerX: number;
}

/** In strictly increasing time. The center is linear between keyframes and constant beyond them. */
export type CropPath = CropKeyframe[];

export const FRAME_CENTER_X = 0.5;

/** Returns the center at `tMs`, which is that of the frame for an empty path. */
export function sampleCropPath(path: readonly CropKeyframe[], tMs: number): number {
  'worklet';
  const index = findTimeIndex(path, tMs);
  const previous = path[index - 1];
  const next = path[index];
  if (!previous || !next) return (previous ?? next)?.centerX ?? FRAME_CENTER_X;
  const remainingFraction = (next.tMs - tMs) / (next.tMs - previous.tMs);
  return next.centerX + remainingFraction * (previous.centerX - next.centerX);
}
