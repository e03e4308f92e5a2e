import type { Take } from '@/domain/take/take';
import { DETECTION_INTERVAL_MS } from '@/domain/tracking/observation';
import type { Services } from '@/services/services';
import { resolveColorTableUri } from '@/workflows/color/resolve-color-table-uri';
import type { StartMediaJob } from '@/workflows/processing/run-media-job';
import { resolveTakeUri } from '@/workflows/takes/take-media';
import type { ObjectSeed } from '@capture-engine/contract';

export interface AnalysisContext {
  services: Services;
  take: Take;
  runMediaJob: (startJob: StartMediaJob) => Promise<void>;
}

/** Writes the detections of `objectSeed`, or without one those of all people, to `outputPath`. */
export async function analyzeTake(
  { services, take, runMediaJob }: AnalysisContext,
  outputPath: string,
  objectSeed?: ObjectSeed,
): Promise<void> {
  const options = {
    sourceUri: await resolveTakeUri(services, take, 'original'),
    outputUri: services.files.getUri(outputPath),
    intervalMs: DETECTION_INTERVAL_MS,
    detectsPeople: !objectSeed,
    objectSeeds: objectSeed ? [objectSeed] : [],
    colorTableUri: await resolveColorTableUri(services.files, take.logGamut),
  };
  await runMediaJob((jobId) => services.mediaProcessor.analyzeVideo(jobId, options));
}
