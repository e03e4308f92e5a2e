import { getErrorCode } from '@/domain/get-error-code';
import { getPlanOutputDurationMs } from '@/domain/render-plan/get-plan-output-duration-ms';
import { getTakeFilePath, getWorkDirectory } from '@/domain/take/take-paths';
import type { RenderPlan } from '@capture-engine/contract';

import { InsufficientSpaceError } from './failure-messages';
import type { StepContext } from './processing-step';

/** Covers sound, the container and the system's own needs. */
const SPACE_MARGIN_BYTES = 50_000_000;
/** Tracks may end a few frames apart; a larger shortfall means that footage is missing. */
const DURATION_TOLERANCE_MS = 500;

type OutputName = 'rendered' | 'vertical';

function getOutputPaths(
  { services, take }: StepContext,
  outputName: OutputName,
): { temporaryPath: string; finalPath: string } {
  const fileName = `${outputName}.${services.files.videoExtension}`;
  return {
    temporaryPath: `${getWorkDirectory(take.id)}/${fileName}`,
    finalPath: getTakeFilePath(take.id, fileName),
  };
}

function estimateRequiredBytes(plan: RenderPlan): number {
  const outputBytes = (plan.bitRate / 8) * (getPlanOutputDurationMs(plan) / 1000);
  // Encoded segments or a retimed video exist at the same time as the finished file.
  const copyCount = plan.isVideoPassthrough && plan.speed === 1 ? 1 : 2;
  return Math.ceil(outputBytes * copyCount + SPACE_MARGIN_BYTES);
}

/** Renders `plan` to a temporary file, which `commitOutput` then verifies and renames. */
export async function renderOutput(
  context: StepContext,
  outputName: OutputName,
  plan: RenderPlan,
): Promise<void> {
  const { files, storage, mediaProcessor } = context.services;
  const requiredBytes = estimateRequiredBytes(plan);
  const { freeBytes } = await storage.getStorageVolumeStatus(null);
  if (freeBytes < requiredBytes) throw new InsufficientSpaceError(requiredBytes, freeBytes);

  await files.createDirectory(getWorkDirectory(context.take.id));
  const outputUri = files.getUri(getOutputPaths(context, outputName).temporaryPath);
  await context.runMediaJob((jobId) => mediaProcessor.renderVideo(jobId, plan, outputUri));
}

/** Replaces the take's previous output only when the new file is readable and complete. */
export async function commitOutput(
  context: StepContext,
  outputName: OutputName,
  plan: RenderPlan,
): Promise<{ path: string; durationMs: number; sizeBytes: number }> {
  const { files, mediaProcessor } = context.services;
  const { temporaryPath, finalPath } = getOutputPaths(context, outputName);
  const { width, height, durationMs, sizeBytes } = await mediaProcessor
    .inspectMedia(files.getUri(temporaryPath))
    .catch((error: unknown) => {
      if (getErrorCode(error) === 'ERR_INTERRUPTED') throw error;
      // Any other error code would be reported to the user as a fault of the source.
      throw new Error(`Output ${temporaryPath} is unreadable: ${String(error)}`);
    });

  const expectedDurationMs = getPlanOutputDurationMs(plan);
  const isComplete = durationMs >= expectedDurationMs - DURATION_TOLERANCE_MS;
  if (!isComplete || width !== plan.width || height !== plan.height) {
    throw new Error(
      `Output ${temporaryPath} is ${width}x${height} with durationMs=${durationMs}; ` +
        `expected ${plan.width}x${plan.height} with durationMs=${expectedDurationMs}`,
    );
  }
  await files.moveFile(temporaryPath, finalPath);
  return { path: finalPath, durationMs, sizeBytes };
}
