import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, radii } from './theme';
import { Touchable } from './touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The track and thumb alone, for a row that is itself the switch. */
export function ToggleTrack({
  value,
  isDisabled,
}: Pick<ToggleProps, 'value' | 'isDisabled'>): ReactElement {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <View style={[styles.track, value && styles.checkedTrack, isDisabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbPosition]} />
    </View>
  );
}

export function Toggle({ label, value, onChange, isDisabled = false }: ToggleProps): ReactElement {
  return (
    <Touchable
      accessibilityRole="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <ToggleTrack value={value} isDisabled={isDisabled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceHighest,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  checkedThumb: { backgroundColor: colors.onAccent },
});
