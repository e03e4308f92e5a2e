import { type FollowPlan, planFollowFromTracks } from '@/domain/crop/plan-follow';
import { getDurationMs } from '@/domain/take/get-duration-ms';
import type { Take } from '@/domain/take/take';
import { associateDetections, type TakeTracks } from '@/domain/tracking/associate-detections';
import type { TargetSelection } from '@/domain/tracking/target-selection';
import { runTimeSliced } from '@/lib/time-slicing';
import type { Files } from '@/services/files';
import { readTakeLog } from '@/workflows/takes/take-logs';

import { readObjectObservations } from './object-tracks';

interface PlanningContext {
  files: Files;
  take: Take;
  signal: AbortSignal;
}

/** Groups the take's stored detections by person. */
export async function loadTakeTracks({
  files,
  take,
  signal,
}: PlanningContext): Promise<TakeTracks> {
  const switches = await readTakeLog(files, take.id, 'camera-switches', signal);
  const association = associateDetections({
    frames: await readTakeLog(files, take.id, 'detections', signal),
    cutTimesMs: switches.map(({ tMs }) => tMs),
    durationMs: getDurationMs(take),
    frameSize: { width: take.width, height: take.height },
  });
  return runTimeSliced(association, signal);
}

/** Plans the crop for `selections`, whose objects `trackSelectedObjects` has already tracked. */
export async function planTakeFollow(
  { files, take, signal }: PlanningContext,
  tracks: TakeTracks,
  selections: readonly TargetSelection[],
): Promise<FollowPlan> {
  const objectObservations = await readObjectObservations(files, take, selections, signal);
  return runTimeSliced(planFollowFromTracks({ ...tracks, objectObservations }, selections), signal);
}
