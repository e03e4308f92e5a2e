import type { MonitorValues } from '@capture-engine/contract';

/** Writers flush in bursts, so a shorter span gives an unsteady rate. */
const MIN_SPAN_MS = 3000;

type SizeSample = Pick<MonitorValues, 'captureTimeMs' | 'recordedBytes'>;

/** The first and the latest sample at which the active recording had grown. */
export interface FileGrowth {
  first: SizeSample;
  latest: SizeSample;
}

/** Returns null while nothing is recorded, and `growth` itself while the size is unchanged. */
export function trackFileGrowth(growth: FileGrowth | null, sample: SizeSample): FileGrowth | null {
  if (sample.recordedBytes === 0) return null;
  if (!growth || sample.recordedBytes < growth.latest.recordedBytes) {
    return { first: sample, latest: sample };
  }
  return sample.recordedBytes > growth.latest.recordedBytes
    ? { ...growth, latest: sample }
    : growth;
}

/** Returns bits per second, or null until the recording is long enough to measure. */
export function measureBitRate(growth: FileGrowth | null): number | null {
  if (!growth) return null;
  const spanMs = growth.latest.captureTimeMs - growth.first.captureTimeMs;
  if (spanMs < MIN_SPAN_MS) return null;
  return (8 * (growth.latest.recordedBytes - growth.first.recordedBytes)) / (spanMs / 1000);
}
