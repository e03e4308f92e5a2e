import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useDerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { Size } from '@/ui/rect';
import { colors } from '@/ui/theme';
import type { NormalizedRect } from '@capture-engine/contract';

import { type Marker, useMarkerStyle } from './use-marker-style';

const CORNER_SIZE = 20;
const CORNER_PATH = 'M2 18V9a7 7 0 0 1 7-7h9';
const MIN_SIDE = 48;
const CORNER_STYLES = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

interface ObjectBracketsProps {
  box: DerivedValue<NormalizedRect | null>;
  pictureSize: Size;
}

function computeBracketsMarker(box: NormalizedRect, pictureSize: Size): Marker {
  'worklet';
  const width = Math.max(box.width * pictureSize.width, MIN_SIDE);
  const height = Math.max(box.height * pictureSize.height, MIN_SIDE);
  const left = (box.x + box.width / 2) * pictureSize.width - width / 2;
  const top = (box.y + box.height / 2) * pictureSize.height - height / 2;
  return { id: 0, rect: { left, top, width, height } };
}

/** Four corners around the followed object, positioned within a parent of `pictureSize`. */
export function ObjectBrackets({ box, pictureSize }: ObjectBracketsProps): ReactElement {
  const marker = useDerivedValue(() => {
    const objectBox = box.get();
    return objectBox && computeBracketsMarker(objectBox, pictureSize);
  });
  const markerStyle = useMarkerStyle(marker);

  return (
    <Animated.View testID="object-brackets" style={[styles.marker, markerStyle]}>
      {CORNER_STYLES.map((cornerStyle, index) => (
        <View key={index} style={[styles.corner, cornerStyle]}>
          <Svg width={CORNER_SIZE} height={CORNER_SIZE} fill="none" strokeLinecap="round">
            <Path d={CORNER_PATH} stroke={colors.background} strokeOpacity={0.3} strokeWidth={4} />
            <Path d={CORNER_PATH} stroke={colors.accent} strokeWidth={2.5} />
          </Svg>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', pointerEvents: 'none' },
  corner: { position: 'absolute' },
});
