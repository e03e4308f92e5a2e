import { getDurationMs } from '@/domain/take/get-duration-ms';
import type { Take } from '@/domain/take/take';
import { type Observation, readObservations } from '@/domain/tracking/observation';
import { listSelectionRanges } from '@/domain/tracking/selection-ranges';
import type { TargetSelection } from '@/domain/tracking/target-selection';
import { sliceTimeRange } from '@/domain/tracking/time-series';
import type { Files } from '@/services/files';
import { getTakeLogPath, type ObjectLogName, readTakeLog } from '@/workflows/takes/take-logs';
import type { ObjectSeed } from '@capture-engine/contract';

import { type AnalysisContext, analyzeTake } from './analyze-take';

function listObjectSeeds(take: Take, selections: readonly TargetSelection[]): ObjectSeed[] {
  return listSelectionRanges(selections, getDurationMs(take)).flatMap(
    ({ selection, startMs, endMs }) => {
      if (!selection?.point) return [];
      const { tMs, point, box } = selection;
      // A later selection can end the range before the frame in which the object was chosen.
      return { tMs, point, box: box.width > 0 ? box : null, startMs, endMs: Math.max(endMs, tMs) };
    },
  );
}

/** `endMs` is not part of the name, because later selections only ever shorten a range. */
function getObjectLogName({ tMs, point, startMs }: ObjectSeed): ObjectLogName {
  return `object-${[startMs, tMs, point.x * 1000, point.y * 1000].map(Math.round).join('-')}`;
}

/** Tracks each selected object through the file, unless an earlier call has stored its track. */
export async function trackSelectedObjects(
  context: AnalysisContext,
  selections: readonly TargetSelection[],
): Promise<void> {
  const { services, take } = context;
  for (const seed of listObjectSeeds(take, selections)) {
    const path = getTakeLogPath(take.id, getObjectLogName(seed));
    if ((await services.files.getSizeBytes(path)) !== null) continue;
    const outputPath = `${path}.partial`;
    await analyzeTake(context, outputPath, seed);
    await services.files.moveFile(outputPath, path);
  }
}

/** Reads what `trackSelectedObjects` stored, in increasing time. */
export async function readObjectObservations(
  files: Files,
  take: Take,
  selections: readonly TargetSelection[],
  signal: AbortSignal,
): Promise<Observation[]> {
  let observations: Observation[] = [];
  for (const seed of listObjectSeeds(take, selections)) {
    const frames = await readTakeLog(files, take.id, getObjectLogName(seed), signal);
    observations = [
      ...sliceTimeRange(observations, { startMs: 0, endMs: seed.startMs }),
      ...sliceTimeRange(frames, seed).flatMap((frame) => readObservations(frame, 'object')),
    ];
  }
  return observations;
}
