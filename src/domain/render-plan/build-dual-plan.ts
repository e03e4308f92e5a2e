import type { RenderPlan } from '@capture-engine/contract';

import { buildBasePlan } from './build-base-plan';
import { createInsetLayer } from './create-inset-layer';
import type { Take } from '../take/take';
import type { InsetLayoutChange } from '../take/take-events';

interface DualPlanInput {
  take: Take;
  sourceUri: string;
  inset: { sourceUri: string; durationMs: number };
  layouts: InsetLayoutChange[];
}

export function buildDualPlan({ take, sourceUri, inset, layouts }: DualPlanInput): RenderPlan {
  const plan = buildBasePlan(take, sourceUri);
  return {
    ...plan,
    // After a crash, one file can have a fragment more than the other.
    durationMs: Math.min(plan.durationMs, Math.round(inset.durationMs)),
    layers: [...plan.layers, createInsetLayer(inset.sourceUri, layouts, take)],
  };
}
