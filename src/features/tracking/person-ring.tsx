import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import type { VisiblePerson } from '@/domain/tracking/visible-person';
import type { Size } from '@/ui/rect';
import { colors, radii, shadows } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { computeRingMarker } from './compute-ring-marker';
import { useMarkerStyle } from './use-marker-style';

const SELECTION_TIMING = { duration: 160 };

interface PersonRingProps {
  person: DerivedValue<VisiblePerson | null>;
  pictureSize: Size;
  coveredHeight: number;
  label: string;
  onPress: () => void;
}

/** A white ring around a person's head, which turns lime while that person is the target. */
export function PersonRing({
  person,
  pictureSize,
  coveredHeight,
  label,
  onPress,
}: PersonRingProps): ReactElement {
  const marker = useDerivedValue(() => {
    const visiblePerson = person.get();
    return visiblePerson && computeRingMarker(visiblePerson, pictureSize, coveredHeight);
  });
  const markerStyle = useMarkerStyle(marker);
  const isTarget = useDerivedValue(() => person.get()?.isTarget ?? false);
  const targetStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isTarget.get() ? 1 : 0, SELECTION_TIMING),
    transform: [{ scale: withTiming(isTarget.get() ? 1 : 1.25, SELECTION_TIMING) }],
  }));

  return (
    <Animated.View style={[styles.marker, markerStyle]}>
      <Touchable aria-label={label} onPress={onPress} style={styles.touchTarget}>
        <View style={[styles.circle, styles.ring]} />
        <Animated.View style={[styles.circle, styles.targetRing, targetStyle]} />
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  touchTarget: { flex: 1 },
  circle: { position: 'absolute', width: '100%', aspectRatio: 1, borderRadius: radii.full },
  ring: {
    borderWidth: 1.5,
    borderColor: colors.text,
    boxShadow: shadows.marker,
  },
  targetRing: {
    borderWidth: 2.5,
    borderColor: colors.accent,
    boxShadow: shadows.targetRing,
    pointerEvents: 'none',
  },
});
