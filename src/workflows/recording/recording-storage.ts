import { estimateBitRate } from '@/domain/capture-format/estimate-bit-rate';
import { computeRemainingSec } from '@/domain/take/recording-limits';
import type { Take } from '@/domain/take/take';
import type { Subscription } from '@capture-engine/contract';

import type { RecorderDependencies } from './recorder-dependencies';

const WARNING_REMAINING_SEC = 60;

/** Warns once when the destination has room for one more minute of `take`. */
export function watchRemainingStorage(
  { storageMonitor, notices }: RecorderDependencies,
  take: Take,
): Subscription {
  const bitRate = estimateBitRate(take);
  const unsubscribe = storageMonitor.state.subscribe(({ freeBytes }) => {
    const remainingSec = computeRemainingSec(freeBytes ?? 0, bitRate);
    // With nothing left, the recording stops and shows its own message.
    if (remainingSec === 0 || remainingSec > WARNING_REMAINING_SEC) return;
    unsubscribe();
    notices.showNotice({ tone: 'warning', message: 'Less than a minute of storage left' });
  });
  return { remove: unsubscribe };
}
