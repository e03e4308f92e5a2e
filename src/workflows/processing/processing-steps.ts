import type { ProcessingStep } from './processing-step';
import { analyzeStep, planStep } from './steps/crop-path-steps';
import { deleteImageSequenceStep, MODE_RENDER_STEPS } from './steps/mode-steps';
import {
  inspectStep,
  publishOriginalStep,
  repairStep,
  thumbnailStep,
} from './steps/original-steps';
import { photoCopyStep } from './steps/photo-steps';
import { chargeStep, renderVerticalStep, verifyVerticalStep } from './steps/vertical-steps';

const VERTICAL_RENDER_STEPS = [chargeStep, renderVerticalStep, verifyVerticalStep];

/** Each take passes through these in order, and skips those that it does not need. */
export const PROCESSING_STEPS: ProcessingStep[] = [
  inspectStep,
  ...MODE_RENDER_STEPS,
  repairStep,
  thumbnailStep,
  publishOriginalStep,
  deleteImageSequenceStep,
  photoCopyStep,
  analyzeStep,
  planStep,
  ...VERTICAL_RENDER_STEPS,
];

/** What Clip review needs at once. These steps run for every waiting take before any long render. */
export const PREVIEW_STEPS = PROCESSING_STEPS.filter(
  (step) => !MODE_RENDER_STEPS.includes(step) && !VERTICAL_RENDER_STEPS.includes(step),
);
