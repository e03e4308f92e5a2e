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
const EMPTY_RECT = { left: 0, top: 0, width: 0, height: 0 };

export interface Marker {
  /** `rect` is interpolated while this is unchanged. With a new `id`, the marker fades in. */
  id: number;
  rect: Rect;
}

interface RectTransition {
  from: Rect;
  to: Rect;
}

function interpolateRect({ from, to }: RectTransition, progress: number): Rect {
  'worklet';
  return {
    left: from.left + (to.left - from.left) * progress,
    top: from.top + (to.top - from.top) * progress,
    width: from.width + (to.width - from.width) * progress,
    height: from.height + (to.height - from.height) * progress,
  };
}

/** Returns the style of a view that follows `marker`, and takes no touch or focus while it is null. */
export function useMarkerStyle(marker: DerivedValue<Marker | null>): AnimatedStyle<ViewStyle> {
  const transition = useSharedValue<RectTransition>({ from: EMPTY_RECT, to: EMPTY_RECT });
  const progress = useSharedValue(1);
  const opacity = useSharedValue(0);

  useAnimatedReaction(
    () => marker.get(),
    (current, previous) => {
      if (!current) {
        if (previous) opacity.set(withTiming(0, FADE_TIMING));
      } else if (current.id === previous?.id) {
        // When `marker` changes on every frame, each animation can be cancelled before its first
        // step. Continuing from the displayed position would then never move the view.
        const hasAdvanced = progress.get() > 0;
        const from = hasAdvanced
          ? interpolateRect(transition.get(), progress.get())
          : previous.rect;
        transition.set({ from, to: current.rect });
        progress.set(0);
        progress.set(withTiming(1, INTERPOLATION));
      } else {
        transition.set({ from: current.rect, to: current.rect });
        opacity.set(0);
        opacity.set(withTiming(1, FADE_TIMING));
      }
    },
  );

  return useAnimatedStyle(() => ({
    ...interpolateRect(transition.get(), progress.get()),
    opacity: opacity.get(),
    display: opacity.get() > 0 ? 'flex' : 'none',
  }));
}
