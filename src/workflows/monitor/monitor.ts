import { createStore, type StoreApi } from 'zustand/vanilla';

import { type FileGrowth, measureBitRate, trackFileGrowth } from '@/domain/monitor/file-growth';
import type { MonitorValues } from '@capture-engine/contract';

import { forwardScopeSettings, type ScopeDependencies } from './forward-scope-settings';

export interface MonitorState {
  /** Null before the first reading. */
  values: MonitorValues | null;
  /** The bits per second of the active recording, once it is long enough to measure. */
  measuredBitRate: number | null;
}

/** The camera's live readings. The state changes at 10 Hz, so select the text that is displayed. */
export interface Monitor {
  state: StoreApi<MonitorState>;
}

export function createMonitor(dependencies: ScopeDependencies): Monitor {
  const state = createStore<MonitorState>(() => ({ values: null, measuredBitRate: null }));
  let fileGrowth: FileGrowth | null = null;

  dependencies.services.camera.addListener('onMonitorValues', (values) => {
    fileGrowth = trackFileGrowth(fileGrowth, values);
    state.setState({ values, measuredBitRate: measureBitRate(fileGrowth) });
  });
  forwardScopeSettings(dependencies);

  return { state };
}
