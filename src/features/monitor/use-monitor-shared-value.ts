import { useEffect, useEffectEvent } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { MonitorValues } from '@capture-engine/contract';

import { useWorkflows } from '../root/workflows-context';

/** Passes one part of each reading to the UI thread, with no React render. */
export function useMonitorSharedValue<Value>(
  selector: (values: MonitorValues) => Value,
  initialValue: Value,
): SharedValue<Value> {
  const { monitor } = useWorkflows();
  const sharedValue = useSharedValue(initialValue);
  const storeReading = useEffectEvent((values: MonitorValues | null) => {
    if (values) sharedValue.set(selector(values));
  });

  useEffect(() => monitor.state.subscribe(({ values }) => storeReading(values)), [monitor]);
  return sharedValue;
}
