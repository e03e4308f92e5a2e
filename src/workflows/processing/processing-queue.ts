import { createSharedLock } from '@/lib/shared-lock';
import type { Subscription } from '@capture-engine/contract';

import type { ProcessingDependencies } from './processing-dependencies';
import { advanceJob, createJob, findNextStep, type ProcessingJob } from './processing-job';
import { clearProgress, type ProcessingStore, setProgress } from './processing-state';
import { PREVIEW_STEPS } from './processing-steps';

/** The delay before repeating a step that the system suspended in the foreground. */
const RESUME_DELAY_MS = 1000;

interface ProcessingQueue {
  /** Does nothing when the take is already in the queue. */
  addJob: (takeId: string) => void;
  /** Resolves when no step uses the take's files any more. */
  removeJob: (takeId: string) => Promise<void>;
  /** Aborts the running step, and repeats it when the subscription is removed. */
  pauseQueue: () => Subscription;
}

interface ActiveStep {
  takeId: string;
  isPowerIntensive: boolean;
  controller: AbortController;
  completion: Promise<void>;
}

/** Runs one step at a time, in the foreground. */
export function createProcessingQueue(
  dependencies: ProcessingDependencies,
  state: ProcessingStore,
): ProcessingQueue {
  const { services, store } = dependencies;
  const jobs = new Map<string, ProcessingJob>();
  let isPaused = false;
  let activeStep: ActiveStep | null = null;

  function selectJob(): ProcessingJob | undefined {
    const isPowerLimited = state.getState().powerLimit !== null;
    const candidates = [...jobs.values()]
      .map((job) => ({ job, step: findNextStep(store, job) }))
      .filter(({ step }) => !(isPowerLimited && step?.isPowerIntensive));
    const previewCandidate = candidates.find(({ step }) => !step || PREVIEW_STEPS.includes(step));
    return (previewCandidate ?? candidates[0])?.job;
  }

  function deleteJob(takeId: string): void {
    if (jobs.delete(takeId)) clearProgress(state, takeId);
  }

  function startNextStep(): void {
    if (activeStep || isPaused || !services.appState.isInForeground()) return;
    const job = selectJob();
    if (!job) return;

    const isPowerIntensive = findNextStep(store, job)?.isPowerIntensive ?? false;
    const controller = new AbortController();
    const completion = advanceJob(dependencies, state, job, controller.signal).then((status) => {
      activeStep = null;
      if (status === 'ended' && jobs.get(job.takeId) === job) deleteJob(job.takeId);
      if (status === 'suspended') setTimeout(startNextStep, RESUME_DELAY_MS);
      else startNextStep();
    });
    activeStep = { takeId: job.takeId, isPowerIntensive, controller, completion };
  }

  services.appState.addForegroundListener(startNextStep);
  state.subscribe((current, previous) => {
    if (current.powerLimit === previous.powerLimit) return;
    if (current.powerLimit && activeStep?.isPowerIntensive) activeStep.controller.abort();
    startNextStep();
  });

  return {
    addJob(takeId) {
      if (jobs.has(takeId)) return;
      jobs.set(takeId, createJob(takeId));
      setProgress(state, takeId, 0);
      startNextStep();
    },

    async removeJob(takeId) {
      deleteJob(takeId);
      if (activeStep?.takeId !== takeId) return;
      activeStep.controller.abort();
      await activeStep.completion;
    },

    pauseQueue: createSharedLock((isLocked) => {
      isPaused = isLocked;
      if (isPaused) activeStep?.controller.abort();
      else startNextStep();
    }),
  };
}
