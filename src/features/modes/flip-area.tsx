import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useFlipGesture } from './use-flip-gesture';

/** Lies under everything, so that Vlog's double tap also works beside the picture. */
export function FlipArea(): ReactElement {
  return (
    <GestureDetector gesture={useFlipGesture('margin-double-tap')}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
