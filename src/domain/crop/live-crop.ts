import type { Observation } from '@/domain/tracking/observation';
import type { ImageSize } from '@capture-engine/contract';

import { computeTargetX } from './compute-target-x';
import { computeCropWidth } from './crop-geometry';
import { FRAME_CENTER_X } from './crop-path';
import { advanceSpring, applyDeadZone, SPRING_LAG_MS, type SpringState } from './crop-spring';

interface LiveCrop {
  getCenterX(): number;
  /** Moves towards the target's latest observation, or towards the center for null. */
  advance(observation: Observation | null, elapsedMs: number): void;
  /** For a change of target, whose jump in position is not a movement. */
  resetTargetVelocity(): void;
}

/** The time constant of the mean position from which the target's velocity is measured. */
const VELOCITY_WINDOW_MS = 400;

/** The viewfinder cannot look ahead, so it aims at where the target's velocity will take it. */
export function createLiveCrop(frameSize: ImageSize): LiveCrop {
  const cropWidth = computeCropWidth(frameSize);
  let spring: SpringState = { centerX: FRAME_CENTER_X, velocity: 0 };
  let meanX: number | null = null;

  function predictTargetX(targetX: number, elapsedMs: number): number {
    const displacement = (targetX - (meanX ?? targetX)) * Math.exp(-elapsedMs / VELOCITY_WINDOW_MS);
    meanX = targetX - displacement;
    // Movement within the dead zone is swaying or jitter, which a prediction would amplify.
    return targetX + (applyDeadZone(0, displacement) * SPRING_LAG_MS) / VELOCITY_WINDOW_MS;
  }

  return {
    getCenterX: () => spring.centerX,
    advance(observation, elapsedMs) {
      let anchorX = FRAME_CENTER_X;
      if (observation) {
        const targetX = predictTargetX(computeTargetX(observation, cropWidth), elapsedMs);
        anchorX = applyDeadZone(spring.centerX, targetX);
      } else {
        meanX = null;
      }
      spring = advanceSpring(spring, anchorX, elapsedMs, cropWidth);
    },
    resetTargetVelocity() {
      meanX = null;
    },
  };
}
