import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/ui/app-text';
import { colors, spacing } from '@/ui/theme';

import { useCameraState } from '../use-camera-state';

/** Longer than an ordinary change of mode or lens, which then shows only as a brief fade. */
const INDICATOR_DELAY_MS = 800;

function DelayedIndicator(): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(true), INDICATOR_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (!isVisible) return null;
  return (
    <>
      <ActivityIndicator color={colors.text} />
      <AppText variant="callout" color="textOnScrim">
        Starting camera…
      </AppText>
    </>
  );
}

/** Darkens the viewfinder's stale picture while the camera starts or changes its configuration. */
export function StartingCover(): ReactElement {
  const status = useCameraState((state) => state.status);
  const isVisible = useCameraState((state) => state.isVisible);
  const isStarting = isVisible && (status === 'stopped' || status === 'starting');
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(status === 'running' ? 0 : 1, { duration: 200 }),
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.cover, fadeStyle]}>
      {isStarting && <DelayedIndicator />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    backgroundColor: colors.backdrop,
    pointerEvents: 'none',
  },
});
