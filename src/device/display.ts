import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import type { Display } from '@/services/system';
import type { Orientation } from '@capture-engine/contract';

import { ignoreRejection } from './ignore-rejection';

/** Expo names a landscape after the side of the phone's bottom edge; the contract, its top edge. */
const LOCK_BY_ORIENTATION: Record<Orientation, OrientationLock> = {
  portrait: OrientationLock.PORTRAIT_UP,
  landscape_left: OrientationLock.LANDSCAPE_RIGHT,
  landscape_right: OrientationLock.LANDSCAPE_LEFT,
};

let wakeLockCount = 0;

export const display: Display = {
  lockOrientation: (orientation) =>
    lockAsync(orientation ? LOCK_BY_ORIENTATION[orientation] : OrientationLock.DEFAULT),
  keepAwake() {
    wakeLockCount += 1;
    const tag = `wake-lock-${wakeLockCount}`;
    // Both calls reject on Android while there is no activity, and so no screen to keep on.
    ignoreRejection(activateKeepAwakeAsync(tag));
    return { remove: () => ignoreRejection(deactivateKeepAwake(tag)) };
  },
};
