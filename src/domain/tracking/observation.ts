import type { Detection, DetectionFrame, NormalizedRect } from '@capture-engine/contract';

import { readAppearance, type Appearance } from './appearance';
import { clipToFrame } from './box-geometry';

/** A validated sighting of one person or object. */
export interface Observation {
  tMs: number;
  box: NormalizedRect;
  face: NormalizedRect | null;
  /** On the detector's own scale, so it is only ever compared with another confidence. */
  confidence: number;
  /** Multiplies the standard deviation of the box's edges; 1 for a clear detection. */
  noiseScale: number;
  appearance: Appearance | null;
}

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
      confidence: detection.confidence,
      noiseScale: 1,
      appearance: readAppearance(detection.appearance),
    });
  }
  return observations;
}
