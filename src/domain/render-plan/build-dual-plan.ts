import type { Take } from '@/domain/take/take';
import type { InsetLayoutChange } from '@/domain/take/take-events';
import type { RenderPlan } from '@capture-engine/contract';

import { buildBasePlan } from './build-base-plan';
import { createInsetLayer } from './create-inset-layer';

interface DualPlanInput {
  take: Take;
  sourceUri: string;
  inset: { uri: string; durationMs: number };
  layouts: InsetLayoutChange[];
}

export function buildDualPlan({ take, sourceUri, inset, layouts }: DualPlanInput): RenderPlan {
  const plan = buildBasePlan(take, sourceUri);
  // The files end together but may start apart. After a crash, their end times are unrelated.
  const startMs = take.isSourceFinalized ? plan.durationMs - Math.round(inset.durationMs) : 0;
  const insetLayer = { ...createInsetLayer(inset.uri, layouts, take), startMs };
  return { ...plan, layers: [...plan.layers, insetLayer] };
}
