import {
  associateDetections,
  type TakeDetections,
  type TakeTracks,
} from '@/domain/tracking/associate-detections';
import { resolveTargets } from '@/domain/tracking/resolve-targets';
import type { TargetSegment } from '@/domain/tracking/target-segment';
import type { TargetSelection } from '@/domain/tracking/target-selection';
import { listTrackSamples, type TrackSample } from '@/domain/tracking/track-samples';

import { computeCropPath } from './compute-crop-path';
import { computeCropWidth } from './crop-geometry';
import type { CropPath } from './crop-path';

export interface FollowInput extends TakeDetections {
  /** In the order in which they were made; each overrides the earlier ones from its `startMs`. */
  selections: readonly TargetSelection[];
}

export interface FollowPlan {
  /** Never empty, always finite, and inside the frame. */
  cropPath: CropPath;
  /** Who is followed when. */
  segments: TargetSegment[];
  trackSamples: TrackSample[];
  /** False when nobody is ever followed, and the crop rests at the center. */
  hasTarget: boolean;
}

/** Plans the vertical of a take. Yields after each small step, so the caller can slice the work. */
export function* planFollow(input: FollowInput): Generator<void, FollowPlan> {
  const tracks = yield* associateDetections(input);
  return yield* planFollowFromTracks(tracks, input.selections);
}

/** The part of `planFollow` that must be repeated when the selections change. */
export function* planFollowFromTracks(
  tracks: TakeTracks,
  selections: readonly TargetSelection[],
): Generator<void, FollowPlan> {
  const segments = yield* resolveTargets(tracks, selections);
  const cropPath = yield* computeCropPath(segments, computeCropWidth(tracks.frameSize));
  const trackSamples = yield* listTrackSamples(segments);
  return { cropPath, segments, trackSamples, hasTarget: trackSamples.length > 0 };
}
