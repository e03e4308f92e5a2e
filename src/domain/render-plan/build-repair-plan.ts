import type { RenderPlan } from '@capture-engine/contract';

import { buildBasePlan } from './build-base-plan';
import type { Take } from '../take/take';

/** Returns the plan that copies the samples of an unfinalized source into a complete file. */
export function buildRepairPlan(take: Take, sourceUri: string): RenderPlan {
  return {
    ...buildBasePlan(take, sourceUri),
    bitRate: Math.ceil((take.sizeBytes * 8) / take.durationSec),
    isVideoPassthrough: true,
  };
}
