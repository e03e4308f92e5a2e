import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { computeCropWidth, computeCropX } from '@/domain/crop/crop-geometry';
import type { Size } from '@/ui/rect';
import { colors, radii } from '@/ui/theme';

import { INTERPOLATION } from './use-marker-style';

interface CropRectangleProps {
  /** A fraction of the picture's width. */
  centerX: DerivedValue<number>;
  pictureSize: Size;
}

/** Outlines the 9:16 crop in a parent of `pictureSize`, and dims the picture beside it. */
export function CropRectangle({ centerX, pictureSize }: CropRectangleProps): ReactElement {
  const { width } = pictureSize;
  const cropWidth = computeCropWidth(pictureSize);
  // The outline moves together with a picture-wide panel on each side, so no frame needs a layout.
  const rowStyle = useAnimatedStyle(() => {
    const cropLeft = computeCropX(centerX.get(), cropWidth) * width;
    return { transform: [{ translateX: withTiming(cropLeft, INTERPOLATION) }] };
  });

  return (
    <View style={[StyleSheet.absoluteFill, styles.clip]}>
      <Animated.View testID="crop-rectangle" style={[styles.row, { left: -width }, rowStyle]}>
        <View style={[styles.dimmed, { width }]} />
        <View style={[styles.outline, { width: cropWidth * width }]} />
        <View style={[styles.dimmed, { width }]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
  row: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row' },
  dimmed: { backgroundColor: colors.cropMask },
  outline: { borderWidth: 2, borderRadius: radii.selection, borderColor: colors.accent },
});
