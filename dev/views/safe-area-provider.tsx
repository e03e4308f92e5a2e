import type { PropsWithChildren, ReactElement } from 'react';
import {
  type Metrics,
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { type StoreApi, useStore } from 'zustand';

export function SafeAreaProvider({
  screenMetrics,
  children,
}: PropsWithChildren<{ screenMetrics: StoreApi<Metrics> }>): ReactElement {
  const { frame, insets } = useStore(screenMetrics);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
