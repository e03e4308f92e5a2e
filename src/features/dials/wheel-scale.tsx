import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { clampNumber } from '@/domain/clamp-number';
import type { DialStep } from '@/domain/exposure/dial-steps';
import { AppText } from '@/ui/app-text';
import { colors } from '@/ui/theme';
import { useLayoutSize } from '@/ui/use-layout-size';

const SCALE_HEIGHT = 48;
const NEEDLE_HEIGHT = 30;
const NEEDLE_WIDTH = 3;
const LABEL_WIDTH = 56;
/** Ticks fade out over this distance, and are gone before an edge could cut their labels. */
const FADE_WIDTH = 48;
const EDGE_MARGIN = 12;

interface TickProps {
  index: number;
  label: string | null;
  position: SharedValue<number>;
  stepWidth: number;
  /** The distance from the needle at which a tick is fully transparent. */
  visibleRadius: number;
}

function Tick({ index, label, position, stepWidth, visibleRadius }: TickProps): ReactElement {
  const fadeStyle = useAnimatedStyle(() => {
    const distance = Math.abs(index - position.get()) * stepWidth;
    return { opacity: clampNumber((visibleRadius - distance) / FADE_WIDTH, 0, 1) };
  });

  return (
    <Animated.View style={[styles.tick, { left: index * stepWidth }, fadeStyle]}>
      <View style={label === null ? styles.minorMark : styles.majorMark} />
      {label !== null && (
        <AppText
          variant="dialTick"
          color="textOnScrim"
          allowFontScaling={false}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Animated.View>
  );
}

interface WheelScaleProps {
  steps: DialStep[];
  position: SharedValue<number>;
  stepWidth: number;
  isManual: boolean;
}

/** The ticks of a dial, which slide under a fixed needle. */
export function WheelScale({
  steps,
  position,
  stepWidth,
  isManual,
}: WheelScaleProps): ReactElement {
  const [{ width }, measureScale] = useLayoutSize();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * stepWidth }],
  }));
  const trackBounds = {
    left: (width - LABEL_WIDTH) / 2,
    width: steps.length * stepWidth + LABEL_WIDTH,
  };

  return (
    <View aria-hidden onLayout={measureScale} style={styles.scale}>
      <Animated.View style={[styles.track, trackBounds, slideStyle]}>
        {steps.map(({ value, label }, index) => (
          <Tick
            key={value}
            index={index}
            label={label}
            position={position}
            stepWidth={stepWidth}
            visibleRadius={width / 2 - EDGE_MARGIN}
          />
        ))}
      </Animated.View>
      <View style={[styles.needle, isManual && styles.manualNeedle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { height: SCALE_HEIGHT, alignItems: 'center', overflow: 'hidden', pointerEvents: 'none' },
  track: { position: 'absolute', top: 0, bottom: 0 },
  tick: { position: 'absolute', top: 0, width: LABEL_WIDTH, alignItems: 'center' },
  minorMark: {
    width: 1.5,
    height: 12,
    marginTop: 9,
    borderRadius: 1,
    opacity: 0.75,
    backgroundColor: colors.textOnScrim,
  },
  majorMark: { width: 2, height: 22, marginTop: 4, borderRadius: 1, backgroundColor: colors.text },
  label: { marginTop: 6 },
  needle: {
    width: NEEDLE_WIDTH,
    height: NEEDLE_HEIGHT,
    borderRadius: NEEDLE_WIDTH / 2,
    backgroundColor: colors.text,
  },
  manualNeedle: { backgroundColor: colors.accent },
});
