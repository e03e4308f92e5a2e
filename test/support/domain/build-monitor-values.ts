import type { MonitorValues } from '@capture-engine/contract';

/** Defaults to what the fake camera reports under automatic control at 30 fps. */
export function buildMonitorValues(changes: Partial<MonitorValues> = {}): MonitorValues {
  return {
    captureTimeMs: 0,
    shutterSec: 1 / 60,
    iso: 200,
    whiteBalanceKelvin: 5200,
    focusPosition: 0.6,
    exposureOffsetEv: 0,
    audioLevelsDb: [-20, -22],
    histogram: [],
    recordedBytes: 0,
    ...changes,
  };
}
