import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from './app-text';
import { Scrim } from './scrim';
import { useAnnouncement } from './use-announcement';

const DISC_SIZE = 148;
const PULSE_TIMING = { duration: 400, easing: Easing.out(Easing.cubic) };

/** Large enough to be read from where the user stands in the shot. */
export function CountdownDigits({ remainingSec }: { remainingSec: number }): ReactElement {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useAnnouncement(String(remainingSec));

  useEffect(() => {
    scale.set(withSequence(withTiming(1.15, { duration: 0 }), withTiming(1, PULSE_TIMING)));
  }, [remainingSec, scale]);

  return (
    <Animated.View
      accessible
      role="timer"
      aria-label={`Starting in ${remainingSec}`}
      style={[styles.countdown, pulseStyle]}
    >
      <Scrim style={styles.disc}>
        <AppText variant="countdown" allowFontScaling={false}>
          {remainingSec}
        </AppText>
      </Scrim>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  countdown: { pointerEvents: 'none' },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC_SIZE / 2,
  },
});
