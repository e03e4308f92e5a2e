import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { LiveTrackingFrame } from '@/domain/tracking/live-tracker';

import { useWorkflows } from '../root/workflows-context';

/**
 * Copies a part of each live tracking frame to a shared value, which causes no render.
 * `initialValue` and `reduceFrame` must keep their identity.
 */
export function useLiveTrackingValue<Value>(
  initialValue: Value,
  reduceFrame: (frame: LiveTrackingFrame, previousValue: Value) => Value,
): SharedValue<Value> {
  const { liveTracking } = useWorkflows();
  const sharedValue = useSharedValue(initialValue);

  useEffect(() => {
    // Reading `sharedValue` here would wait for the UI thread.
    let value = initialValue;
    function copyFrame(frame: LiveTrackingFrame): void {
      value = reduceFrame(frame, value);
      sharedValue.set(value);
    }
    copyFrame(liveTracking.state.getState());
    return liveTracking.state.subscribe(copyFrame);
  }, [liveTracking, sharedValue, initialValue, reduceFrame]);

  return sharedValue;
}
