import type { RenderLayer, RenderPlan } from '@capture-engine/contract';

import { createEngineError } from '../engine-error';

const VALUES_PER_KEYFRAME = 10;

function assertArgument(condition: boolean, message: string): void {
  if (!condition) throw createEngineError('ERR_INVALID_ARGUMENT', message);
}

function validateLayer({ keyframeValues }: RenderLayer): void {
  const { length } = keyframeValues;
  assertArgument(
    length > 0 && length % VALUES_PER_KEYFRAME === 0,
    `keyframeValues has length=${length}`,
  );
  assertArgument(keyframeValues.every(Number.isFinite), 'keyframeValues has a non-finite value');
  const timesMs = keyframeValues.filter((_, index) => index % VALUES_PER_KEYFRAME === 0);
  const isIncreasing = timesMs.every((tMs, index) => tMs > (timesMs[index - 1] ?? -Infinity));
  assertArgument(isIncreasing, 'keyframeValues has times that do not increase');
}

export function validateRenderPlan(plan: RenderPlan): void {
  for (const key of ['width', 'height', 'bitRate', 'durationMs', 'speed'] as const) {
    assertArgument(plan[key] > 0, `${key}=${plan[key]} is not positive`);
  }
  const { width, height, layers, isVideoPassthrough } = plan;
  assertArgument(width % 2 === 0 && height % 2 === 0, `width=${width} or height=${height} is odd`);
  assertArgument(layers.length > 0, 'layers is empty');
  assertArgument(!isVideoPassthrough || layers.length === 1, 'isVideoPassthrough needs one layer');
  layers.forEach(validateLayer);
}
