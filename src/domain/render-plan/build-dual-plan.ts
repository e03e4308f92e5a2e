import type { RenderPlan } from '@capture-engine/contract';

import { buildBasePlan } from './build-base-plan';
import { createInsetLayer } from './create-inset-layer';
import type { Take } from '../take/take';
import type { InsetLayoutChange } from '../take/take-events';

interface DualPlanInput {
  take: Take;
  sourceUri: string;
  insetUri: string;
  layouts: InsetLayoutChange[];
}

export function buildDualPlan({ take, sourceUri, insetUri, layouts }: DualPlanInput): RenderPlan {
  const plan = buildBasePlan(take, sourceUri);
  return { ...plan, layers: [...plan.layers, createInsetLayer(insetUri, layouts, take)] };
}
