import type { CropPath } from '@/domain/crop/crop-path';
import type { Take } from '@/domain/take/take';
import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';
import type { TakeChanges } from '@/store/takes';
import type { TrackCache } from '@/workflows/analysis/track-cache';
import type { RenderPlan } from '@capture-engine/contract';

import type { StartMediaJob } from './run-media-job';

/** A step's output for later steps. It is not stored: a relaunch starts from the first step. */
export interface StepResults {
  follow?: { cropPath: CropPath; hasTarget: boolean; selectionCount: number };
  verticalPlan?: RenderPlan;
}

export interface StepContext {
  services: Services;
  store: AppStore;
  trackCache: TrackCache;
  /** The take as it was when the step started. */
  take: Take;
  results: StepResults;
  /** Aborted by a recording, a cancellation or a deletion. */
  signal: AbortSignal;
  /** Runs a `MediaProcessor` job that reports its progress and is cancelled through `signal`. */
  runMediaJob: (startJob: StartMediaJob) => Promise<void>;
  /** Notifies the screens that the take's crop path file has changed. */
  publishCropPath: () => void;
}

/** One unit of processing. It must be safe to repeat after an interruption at any point. */
export interface ProcessingStep {
  /** The stage name in the diagnostics log. */
  name: string;
  /** Whether the step waits while the battery is low or the phone is critically hot. */
  isPowerIntensive?: boolean;
  /** Whether processing continues when the step fails. */
  isOptional?: boolean;
  /** The fraction of the take's remaining progress that the step's media job covers. */
  progressShare?: number;
  isNeeded: (take: Take) => boolean;
  /** Resolves with the changes to save before the next step starts. */
  run: (context: StepContext) => Promise<TakeChanges | null>;
}

export function getStepResult<Key extends keyof StepResults>(
  results: StepResults,
  key: Key,
): NonNullable<StepResults[Key]> {
  const result = results[key];
  if (!result) throw new Error(`No earlier step has set results.${key}`);
  return result;
}
