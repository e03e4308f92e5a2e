import { getOutputKind } from '@/domain/modes/get-output-kind';
import type { OutputKind } from '@/domain/modes/modes';
import { getImageSequenceDirectory } from '@/domain/take/take-paths';
import type { ProcessingStep, StepContext } from '@/workflows/processing/processing-step';
import { commitOutput, renderOutput } from '@/workflows/processing/render-output';
import type { RenderPlan } from '@capture-engine/contract';

import {
  loadDualPlan,
  loadReactionPlan,
  loadSlowMotionPlan,
  loadTimelapsePlan,
} from './load-mode-plans';

/** `loadPlan` resolves with null when the source is already the finished video. */
function createRenderStep(
  outputKind: OutputKind,
  loadPlan: (context: StepContext) => Promise<RenderPlan | null>,
): ProcessingStep {
  return {
    name: `render-${outputKind}`,
    isPowerIntensive: true,
    progressShare: 1,
    isNeeded: (take) =>
      getOutputKind(take) === outputKind && !take.isOriginalReady && take.renderedPath === null,
    async run(context) {
      const plan = await loadPlan(context);
      if (!plan) return null;
      await renderOutput(context, 'rendered', plan);
      const output = await commitOutput(context, 'rendered', plan);
      return {
        renderedPath: output.path,
        durationSec: output.durationMs / 1000,
        sizeBytes: context.take.sizeBytes + output.sizeBytes,
      };
    },
  };
}

/** Each makes the finished video of a mode that retimes or composites what it captured. */
export const MODE_RENDER_STEPS: ProcessingStep[] = [
  createRenderStep('slow_motion', loadSlowMotionPlan),
  createRenderStep('timelapse', loadTimelapsePlan),
  createRenderStep('dual', loadDualPlan),
  createRenderStep('reaction', loadReactionPlan),
];

/** The stills take many times the space of the verified video that now holds them. */
export const deleteImageSequenceStep: ProcessingStep = {
  name: 'delete-image-sequence',
  isOptional: true,
  isNeeded: (take) => getOutputKind(take) === 'timelapse' && take.renderedPath !== null,
  async run({ services, take }) {
    await services.files.deletePath(getImageSequenceDirectory(take.id));
    return null;
  },
};
