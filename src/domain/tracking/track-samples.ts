import type { Observation } from './observation';
import type { Target, TargetSegment } from './target-segment';
import type { TargetKind } from './target-selection';

/** The followed box at one time. A `lost` sample repeats the last box that was seen. */
export interface TrackSample {
  tMs: number;
  targetId: string;
  kind: TargetKind;
  boxX: number;
  boxY: number;
  boxW: number;
  boxH: number;
  confidence: number;
  lost: boolean;
}

export function* listTrackSamples(
  segments: readonly TargetSegment[],
): Generator<void, TrackSample[]> {
  const samples: TrackSample[] = [];
  for (const { target, observations, startMs } of segments) {
    const lastSample = samples.at(-1);
    if (target) {
      for (const observation of observations) {
        samples.push(createTrackSample(target, observation));
        yield;
      }
    } else if (lastSample && !lastSample.lost) {
      samples.push({ ...lastSample, tMs: startMs, confidence: 0, lost: true });
    }
  }
  return samples;
}

function createTrackSample(target: Target, { tMs, box, confidence }: Observation): TrackSample {
  return {
    tMs,
    targetId: `${target.kind}-${target.id}`,
    kind: target.kind,
    boxX: box.x,
    boxY: box.y,
    boxW: box.width,
    boxH: box.height,
    confidence: Math.min(confidence, 1),
    lost: false,
  };
}
