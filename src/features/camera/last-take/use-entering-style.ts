import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useCameraLayout } from '../layout/use-camera-layout';

const INITIAL_SCALE = 3;
const ENTERING_TIMING = { duration: 420, easing: Easing.inOut(Easing.cubic) };

/** Moves a thumbnail from the middle of the picture into the last-take button when it first exists. */
export function useEnteringStyle(hasThumbnail: boolean): AnimatedStyle<ViewStyle> {
  const { preview, lastTakeButton: button } = useCameraLayout().regions;
  const offsetX = preview.left - button.left + (preview.width - button.width) / 2;
  const offsetY = preview.top - button.top + (preview.height - button.height) / 2;
  const remainingFraction = useSharedValue(hasThumbnail ? 0 : 1);

  useEffect(() => {
    if (hasThumbnail) remainingFraction.set(withTiming(0, ENTERING_TIMING));
  }, [hasThumbnail, remainingFraction]);

  return useAnimatedStyle(() => ({
    opacity: Math.min((1 - remainingFraction.get()) * 10, 1),
    transform: [
      { translateX: offsetX * remainingFraction.get() },
      { translateY: offsetY * remainingFraction.get() },
      { scale: 1 + (INITIAL_SCALE - 1) * remainingFraction.get() },
    ],
  }));
}
