import type { Take } from '@/domain/take/take';
import type { RenderPlan } from '@capture-engine/contract';

import { buildBasePlan } from './build-base-plan';

/** Returns the plan that copies the source's samples into a new file, without encoding them again. */
export function buildPassthroughPlan(take: Take, sourceUri: string): RenderPlan {
  return {
    ...buildBasePlan(take, sourceUri),
    bitRate: Math.ceil((take.sizeBytes * 8) / take.durationSec),
    isVideoPassthrough: true,
  };
}
