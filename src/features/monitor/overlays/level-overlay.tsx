import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useSetting } from '@/store/settings';
import { colors, shadows, spacing } from '@/ui/theme';

import { useHorizonListener } from '../use-horizon-listener';

/** Within this, the Level cell also reads 0°. */
const LEVEL_TOLERANCE_DEGREES = 0.5;
/** Spans two sensor samples, so that the line moves on every frame. */
const INTERPOLATION = { duration: 66, easing: Easing.linear };

function HorizonLine(): ReactElement {
  const horizonDegrees = useSharedValue(0);
  const hasHorizon = useSharedValue(false);

  useHorizonListener((degrees) => {
    hasHorizon.set(degrees !== null);
    if (degrees !== null) horizonDegrees.set(withTiming(degrees, INTERPOLATION));
  });

  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(hasHorizon.get() ? 1 : 0) }));
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor:
      Math.abs(horizonDegrees.get()) < LEVEL_TOLERANCE_DEGREES ? colors.accent : colors.text,
  }));
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${horizonDegrees.get().toFixed(2)}deg` }],
  }));

  return (
    <Animated.View
      testID="level-overlay"
      style={[StyleSheet.absoluteFill, styles.overlay, fadeStyle]}
    >
      <Animated.View style={[styles.line, styles.referenceMark, colorStyle]} />
      <Animated.View style={[styles.line, styles.horizon, colorStyle, rotationStyle]} />
      <Animated.View style={[styles.line, styles.referenceMark, colorStyle]} />
    </Animated.View>
  );
}

/** A line parallel to the real horizon, between two marks that are fixed to the frame. */
export function LevelOverlay(): ReactElement | null {
  return useSetting('isLevelVisible') ? <HorizonLine /> : null;
}

const styles = StyleSheet.create({
  overlay: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  line: { height: 2, borderRadius: 1, boxShadow: shadows.horizonLine },
  referenceMark: { width: 20 },
  horizon: { width: 136 },
});
