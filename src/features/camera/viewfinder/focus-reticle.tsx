import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { createCenteredSquare } from '@/ui/rect';
import { colors, radii, shadows } from '@/ui/theme';

import { useCameraLayout } from '../layout/use-camera-layout';
import { useCameraState, useIsPreviewMirrored } from '../use-camera-state';

export const RETICLE_SIZE = 64;
const INITIAL_SCALE = 1.4;
const RESTING_OPACITY = 0.4;
const DIM_DELAY_MS = 1200;

/** Marks the tapped point for as long as the camera meters on it. */
export function FocusReticle(): ReactElement | null {
  const { preview } = useCameraLayout().regions;
  const isMirrored = useIsPreviewMirrored();
  const focusPoint = useCameraState(({ controls }) => controls.focusPoint);
  const scale = useSharedValue(INITIAL_SCALE);
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    if (!focusPoint) return;
    scale.set(INITIAL_SCALE);
    scale.set(withTiming(1, { duration: 220, easing: Easing.out(Easing.cubic) }));
    opacity.set(1);
    opacity.set(withDelay(DIM_DELAY_MS, withTiming(RESTING_OPACITY), ReduceMotion.Never));
  }, [focusPoint, scale, opacity]);

  if (!focusPoint) return null;
  const centerX = (isMirrored ? 1 - focusPoint.x : focusPoint.x) * preview.width;
  const rect = createCenteredSquare(centerX, focusPoint.y * preview.height, RETICLE_SIZE);
  return (
    <Animated.View style={[styles.frame, rect, animatedStyle]}>
      <View style={styles.dot} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    pointerEvents: 'none',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 1.5,
    borderColor: colors.text,
    boxShadow: shadows.marker,
  },
  dot: { width: 4, height: 4, borderRadius: radii.full, backgroundColor: colors.text },
});
