import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, radii } from './theme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** 0 to 1. */
  progress: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, progress, style }: ProgressBarProps): ReactElement {
  const fillScale = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(progress, { duration: 200 }) }],
  }));

  return (
    <View
      accessible
      accessibilityRole="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, fillScale]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.accent },
});
