import type { RenderPlan } from '@capture-engine/contract';

import { buildRepairPlan } from './build-repair-plan';
import { getPlaybackSpeed } from '../modes/get-playback-speed';
import type { Take } from '../take/take';

/** Returns the plan that copies the source's frames with slower timestamps, and slows its sound. */
export function buildSlowMotionPlan(take: Take, sourceUri: string): RenderPlan {
  const plan = buildRepairPlan(take, sourceUri);
  const speed = getPlaybackSpeed(take);
  return { ...plan, speed, bitRate: Math.ceil(plan.bitRate * speed) };
}
