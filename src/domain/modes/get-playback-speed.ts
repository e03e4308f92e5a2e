import type { Take } from '@/domain/take/take';

import { getOutputKind } from './get-output-kind';

const SLOW_MOTION_PLAYBACK_FPS = 60;

/** Returns the speed at which the finished take plays its source: below 1 for slow motion. */
export function getPlaybackSpeed(take: Pick<Take, 'mode' | 'fps'>): number {
  return getOutputKind(take) === 'slow_motion' ? SLOW_MOTION_PLAYBACK_FPS / take.fps : 1;
}
