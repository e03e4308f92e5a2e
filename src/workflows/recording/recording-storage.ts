import type { CaptureFormat } from '@/domain/capture-format/capture-format';
import { estimateFormatBitRate } from '@/domain/capture-format/estimate-format-bit-rate';
import { computeRemainingSec } from '@/domain/take/recording-limits';
import type { Subscription } from '@capture-engine/contract';

import { getTimelapseIntervalMs } from './get-timelapse-interval-ms';
import type { RecorderDependencies } from './recorder-dependencies';

const WARNING_REMAINING_SEC = 60;

/** Warns once when the destination has free space for one more minute in `format`. */
export function watchRemainingStorage(
  { store, storageMonitor, notices }: RecorderDependencies,
  format: CaptureFormat,
): Subscription {
  const bitRate = estimateFormatBitRate(format, getTimelapseIntervalMs(store));
  const unsubscribe = storageMonitor.state.subscribe(({ freeBytes }) => {
    const remainingSec = computeRemainingSec(freeBytes ?? 0, bitRate);
    // With nothing left, the recording stops and shows its own message.
    if (remainingSec === 0 || remainingSec > WARNING_REMAINING_SEC) return;
    unsubscribe();
    notices.showNotice({ tone: 'warning', message: 'Less than a minute of storage left' });
  });
  return { remove: unsubscribe };
}
