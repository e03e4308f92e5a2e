import type { ProcessingStep } from './processing-step';
import { analyzeStep, planStep } from './steps/crop-path-steps';
import {
  inspectStep,
  publishOriginalStep,
  repairStep,
  thumbnailStep,
} from './steps/original-steps';
import { chargeStep, renderVerticalStep, verifyVerticalStep } from './steps/vertical-steps';

/** What Clip review needs. These steps run for every waiting take before any vertical renders. */
export const PREVIEW_STEPS: ProcessingStep[] = [
  inspectStep,
  repairStep,
  thumbnailStep,
  publishOriginalStep,
  analyzeStep,
  planStep,
];

/** Each take passes through these in order, and skips those that it does not need. */
export const PROCESSING_STEPS: ProcessingStep[] = [
  ...PREVIEW_STEPS,
  chargeStep,
  renderVerticalStep,
  verifyVerticalStep,
];
