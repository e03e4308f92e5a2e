import type { InsetLayoutChange } from '@/domain/take/take-events';
import { combineSubscriptions } from '@/lib/combine-subscriptions';
import { startInterval } from '@/lib/timers';
import type { Subscription } from '@capture-engine/contract';

import type { RecorderDependencies } from './recorder-dependencies';

const SAMPLE_INTERVAL_MS = 33;

/** Reports the inset's first layout and then each change, timed from the take's first frame. */
export function sampleInsetLayouts(
  { services, inset }: RecorderDependencies,
  firstFrameTimeMs: number,
  onChange: (change: InsetLayoutChange) => void,
): Subscription {
  let takeStartMs = performance.now();
  let reportedLayout = inset.state.getState();
  onChange({ ...reportedLayout, tMs: 0 });

  // Stabilization delays the start event, so `takeStartMs` comes from the lowest-latency sample.
  const clockSubscription = services.camera.addListener('onMonitorValues', ({ captureTimeMs }) => {
    takeStartMs = Math.min(takeStartMs, performance.now() - (captureTimeMs - firstFrameTimeMs));
  });
  const timer = startInterval(() => {
    if (inset.state.getState() === reportedLayout) return;
    reportedLayout = inset.state.getState();
    onChange({ ...reportedLayout, tMs: Math.round(performance.now() - takeStartMs) });
  }, SAMPLE_INTERVAL_MS);

  return combineSubscriptions(clockSubscription, timer);
}
