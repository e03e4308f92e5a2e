import type { Take } from '@/domain/take/take';
import { throwIfAborted } from '@/lib/time-slicing';
import { type TakeChanges, updateTake } from '@/store/takes';
import type { Subscription } from '@capture-engine/contract';

import type { ProcessingDependencies } from './processing-dependencies';
import type { ProcessingStep, StepContext } from './processing-step';
import { runMediaJob } from './run-media-job';

interface StepRun extends Pick<StepContext, 'take' | 'results' | 'signal' | 'publishCropPath'> {
  /** Receives the completed fraction of the step's media job. */
  onProgress: (fraction: number) => void;
}

/**
 * Increments `crashCount` until the subscription is removed, so that a crash leaves it incremented.
 * It is restored in the background, where the system also terminates processes that have no fault.
 */
function markPossibleCrash({ services, store }: ProcessingDependencies, take: Take): Subscription {
  const setMarked = (isMarked: boolean): void =>
    updateTake(store, take.id, { crashCount: take.crashCount + (isMarked ? 1 : 0) });
  const subscription = services.appState.addForegroundListener(setMarked);
  setMarked(true);
  return {
    remove() {
      subscription.remove();
      setMarked(false);
    },
  };
}

/** Runs one step, saves its changes and logs its duration. */
export async function runStep(
  dependencies: ProcessingDependencies,
  step: ProcessingStep,
  stepRun: StepRun,
): Promise<void> {
  const { services, store, trackCache, takeRepository, diagnosticsLog } = dependencies;
  const takeId = stepRun.take.id;
  const startTimeMs = performance.now();
  const context: StepContext = {
    ...stepRun,
    services,
    store,
    trackCache,
    runMediaJob: (startJob) => runMediaJob(dependencies, stepRun, startJob),
  };

  const crashMark = markPossibleCrash(dependencies, stepRun.take);
  let changes: TakeChanges | null;
  try {
    await store.library.flushChanges();
    throwIfAborted(stepRun.signal);
    changes = await step.run(context);
  } finally {
    crashMark.remove();
  }
  if (changes) await takeRepository.saveTake(takeId, changes);

  const durationMs = performance.now() - startTimeMs;
  diagnosticsLog.logStageTiming({ takeId, stage: step.name, durationMs });
}
