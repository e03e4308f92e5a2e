import { getPlaybackSpeed } from '@/domain/modes/get-playback-speed';
import type { Take } from '@/domain/take/take';
import type { RenderPlan } from '@capture-engine/contract';

import { buildPassthroughPlan } from './build-passthrough-plan';

/** Returns the plan that copies the source's frames with slower timestamps, and slows its sound. */
export function buildSlowMotionPlan(take: Take, sourceUri: string): RenderPlan {
  const plan = buildPassthroughPlan(take, sourceUri);
  const speed = getPlaybackSpeed(take);
  return { ...plan, speed, bitRate: Math.ceil(plan.bitRate * speed) };
}
