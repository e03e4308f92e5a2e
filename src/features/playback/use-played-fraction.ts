import type { SharedValue } from 'react-native-reanimated';

import { useStoreSharedValue } from '@/ui/use-store-shared-value';

import type { Playback } from './use-playback';

/** Returns the position as a fraction of `durationMs`, which can be 0. */
export function usePlayedFraction(playback: Playback, durationMs: number): SharedValue<number> {
  return useStoreSharedValue(playback.state, ({ tMs }) => tMs / Math.max(durationMs, 1));
}
