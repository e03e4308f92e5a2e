import { getErrorCode } from '@/domain/get-error-code';
import type { AppStore } from '@/store/app-store';
import { getTake } from '@/store/takes';

import type { ProcessingDependencies } from './processing-dependencies';
import { completeProcessing, failProcessing } from './processing-outcomes';
import { incrementCropPathRevision, type ProcessingStore, setProgress } from './processing-state';
import type { ProcessingStep, StepResults } from './processing-step';
import { PROCESSING_STEPS } from './processing-steps';
import { runStep } from './run-step';

const MAX_CRASH_COUNT = 3;

/** One take's position in `PROCESSING_STEPS`. */
export interface ProcessingJob {
  takeId: string;
  remainingSteps: ProcessingStep[];
  results: StepResults;
  /** The progress that the finished steps account for. */
  completedProgress: number;
}

/** After `suspended`, the system has stopped the step, and the job repeats it later. */
type JobStatus = 'pending' | 'suspended' | 'ended';

export function createJob(takeId: string): ProcessingJob {
  return { takeId, remainingSteps: PROCESSING_STEPS, results: {}, completedProgress: 0 };
}

export function findNextStep(store: AppStore, job: ProcessingJob): ProcessingStep | undefined {
  const take = getTake(store, job.takeId);
  if (!take) return undefined;
  // The last attempt omits optional steps, in case one of them causes the crashes.
  const isLastAttempt = take.crashCount >= MAX_CRASH_COUNT - 1;
  return job.remainingSteps.find(
    (step) => step.isNeeded(take) && !(isLastAttempt && step.isOptional),
  );
}

/** Runs the job's next step, or ends its take's processing when none is left. It never rejects. */
export async function advanceJob(
  dependencies: ProcessingDependencies,
  state: ProcessingStore,
  job: ProcessingJob,
  signal: AbortSignal,
): Promise<JobStatus> {
  const { takeId, results, completedProgress } = job;
  const take = getTake(dependencies.store, takeId);
  const step = findNextStep(dependencies.store, job);
  if (!take || !step) {
    await completeProcessing(dependencies, takeId);
    return 'ended';
  }
  if (take.crashCount >= MAX_CRASH_COUNT) {
    const error = new Error(`takeId=${takeId} reached crashCount=${take.crashCount}`);
    dependencies.diagnosticsLog.logError('advanceJob', error);
    await failProcessing(dependencies, takeId, error);
    return 'ended';
  }

  const stepProgress = (1 - completedProgress) * (step.progressShare ?? 0);
  try {
    await runStep(dependencies, step, {
      take,
      results,
      signal,
      publishCropPath: () => incrementCropPathRevision(state, takeId),
      onProgress: (fraction) =>
        setProgress(state, takeId, completedProgress + stepProgress * fraction),
    });
  } catch (error) {
    if (signal.aborted) return 'pending';
    if (getErrorCode(error) === 'ERR_INTERRUPTED') return 'suspended';
    dependencies.diagnosticsLog.logError(step.name, error);
    // Codecs are unavailable in the background, where any call can fail on a good file.
    if (!dependencies.services.appState.isInForeground()) return 'suspended';
    if (!step.isOptional) {
      await failProcessing(dependencies, takeId, error);
      return 'ended';
    }
  }
  job.remainingSteps = job.remainingSteps.slice(job.remainingSteps.indexOf(step) + 1);
  job.completedProgress += stepProgress;
  return 'pending';
}
