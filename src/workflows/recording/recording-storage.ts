import { estimateBitRate } from '@/domain/capture-format/estimate-bit-rate';
import { computeRemainingSec } from '@/domain/take/recording-limits';
import type { Take } from '@/domain/take/take';
import { updateSettings } from '@/store/settings';
import type { Subscription } from '@capture-engine/contract';

import type { RecorderDependencies } from './recorder-dependencies';
import { isStorageNearlyFull } from '../storage/storage-monitor';

const WARNING_REMAINING_SEC = 60;

/** Returns whether the destination can take a recording, and shows the reason when it cannot. */
export function checkDestination({
  store,
  storageMonitor,
  notices,
}: RecorderDependencies): boolean {
  const storageState = storageMonitor.state.getState();
  if (!storageState.isConnected) {
    notices.showNotice({
      tone: 'warning',
      message: 'The drive isn’t connected.',
      action: {
        label: 'Use phone',
        onPress: () => updateSettings(store, { destination: 'internal' }),
      },
    });
    return false;
  }
  if (isStorageNearlyFull(storageState)) {
    notices.showNotice({ tone: 'warning', message: 'Storage nearly full' });
    return false;
  }
  return true;
}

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
