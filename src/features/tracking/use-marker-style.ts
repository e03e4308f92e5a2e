import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  type DerivedValue,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Rect } from '@/ui/rect';

/** Spans the interval between two detections. Without it, reduced motion would be a 10 Hz jitter. */
export const INTERPOLATION = {
  duration: 110,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

const FADE_TIMING = { duration: 180 };

export interface Marker {
  /** `rect` is interpolated while this is unchanged. With a new `id`, the marker fades in. */
  id: number;
  /** A record, because `withTiming` does not accept an interface type. */
  rect: Record<keyof Rect, number>;
}

/** Returns the style of a view that follows `marker`, and takes no touch or focus while it is null. */
export function useMarkerStyle(marker: DerivedValue<Marker | null>): AnimatedStyle<ViewStyle> {
  const rect = useSharedValue({ left: 0, top: 0, width: 0, height: 0 });
  const opacity = useSharedValue(0);

  useAnimatedReaction(
    () => marker.get(),
    (current, previous) => {
      if (!current) {
        if (previous) opacity.set(withTiming(0, FADE_TIMING));
      } else if (current.id === previous?.id) {
        rect.set(withTiming(current.rect, INTERPOLATION));
      } else {
        rect.set(current.rect);
        opacity.set(0);
        opacity.set(withTiming(1, FADE_TIMING));
      }
    },
  );

  return useAnimatedStyle(() => ({
    ...rect.get(),
    opacity: opacity.get(),
    display: opacity.get() > 0 ? 'flex' : 'none',
  }));
}
