import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { Playback } from './use-playback';

/** Returns a shared value that follows `computeValue` of the playback time, with no React render. */
export function usePlaybackValue(
  playback: Playback,
  computeValue: (tMs: number) => number,
): SharedValue<number> {
  const value = useSharedValue(computeValue(playback.state.getState().tMs));

  useEffect(() => {
    value.set(computeValue(playback.state.getState().tMs));
    return playback.state.subscribe(({ tMs }) => value.set(computeValue(tMs)));
  }, [computeValue, playback, value]);

  return value;
}
