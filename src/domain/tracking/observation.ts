import type { Detection, DetectionFrame, NormalizedRect } from '@capture-engine/contract';

import { readAppearance, type Appearance } from './appearance';
import { clipToFrame } from './box-geometry';

/** A validated detection of one person or object. */
export interface Observation {
  tMs: number;
  box: NormalizedRect;
  face: NormalizedRect | null;
  /** True when no body was detected, and `box` is derived from `face`. */
  isEstimated: boolean;
  /** On the detector's own scale, so it is only ever compared with another confidence. */
  confidence: number;
  /** Multiplies the standard deviation of the box's edges; 1 for a clear detection. */
  noiseScale: number;
  /** The share of `box` that the box of a nearer person covers. */
  occlusion: number;
  appearance: Appearance | null;
}

/** The nominal time between two frames of detections. */
export const DETECTION_INTERVAL_MS = 100;

/** Returns the detections of one kind, clipped to the frame and without the invalid ones. */
export function readObservations(frame: DetectionFrame, kind: Detection['kind']): Observation[] {
  const observations: Observation[] = [];
  for (const detection of frame.detections) {
    const box = detection.kind === kind ? clipToFrame(detection) : null;
    if (!box || !Number.isFinite(detection.confidence) || detection.confidence <= 0) continue;
    observations.push({
      tMs: frame.tMs,
      box,
      face: null,
      isEstimated: false,
      confidence: detection.confidence,
      noiseScale: 1,
      occlusion: 0,
      appearance: readAppearance(detection.appearance),
    });
  }
  return observations;
}
