import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import type { VisiblePerson } from '@/domain/tracking/visible-person';
import type { Size } from '@/ui/rect';
import { colors, radii, shadows, TOUCH_TARGET_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { type Marker, useMarkerStyle } from './use-marker-style';

const SELECTION_TIMING = { duration: 160 };

interface PersonRingProps {
  person: DerivedValue<VisiblePerson | null>;
  pictureSize: Size;
  label: string;
  onPress: () => void;
}

function computeRingMarker({ id, ring }: VisiblePerson, pictureSize: Size): Marker {
  'worklet';
  const diameter = Math.max(2 * ring.radius * pictureSize.height, TOUCH_TARGET_SIZE);
  const left = ring.centerX * pictureSize.width - diameter / 2;
  const top = ring.centerY * pictureSize.height - diameter / 2;
  return { id, rect: { left, top, width: diameter, height: diameter } };
}

/** A white ring around a person's head, which turns lime while that person is the target. */
export function PersonRing({ person, pictureSize, label, onPress }: PersonRingProps): ReactElement {
  const marker = useDerivedValue(() => {
    const visiblePerson = person.get();
    return visiblePerson && computeRingMarker(visiblePerson, pictureSize);
  });
  const markerStyle = useMarkerStyle(marker);
  const isTarget = useDerivedValue(() => person.get()?.isTarget ?? false);
  const targetStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isTarget.get() ? 1 : 0, SELECTION_TIMING),
    transform: [{ scale: withTiming(isTarget.get() ? 1 : 1.25, SELECTION_TIMING) }],
  }));

  return (
    <Animated.View style={[styles.marker, markerStyle]}>
      <Touchable aria-label={label} onPress={onPress} style={styles.ring} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.targetRing, targetStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  ring: {
    flex: 1,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.text,
    boxShadow: shadows.marker,
  },
  targetRing: {
    borderRadius: radii.full,
    borderWidth: 2.5,
    borderColor: colors.accent,
    boxShadow: shadows.targetRing,
    pointerEvents: 'none',
  },
});
