import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useWorkflows } from '@/features/root/workflows-context';
import { colors } from '@/ui/theme';

/** Darkens the viewfinder for a moment when a photo is taken. Nothing moves, so it always plays. */
export function PhotoFlash(): ReactElement {
  const { recorder } = useWorkflows();
  const opacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const subscription = recorder.addPhotoListener(() =>
      opacity.set(
        withSequence(
          ReduceMotion.Never,
          withTiming(1, { duration: 40 }),
          withTiming(0, { duration: 220 }),
        ),
      ),
    );
    return () => subscription.remove();
  }, [recorder, opacity]);

  return <Animated.View style={[StyleSheet.absoluteFill, styles.flash, flashStyle]} />;
}

const styles = StyleSheet.create({
  flash: { backgroundColor: colors.background, pointerEvents: 'none' },
});
