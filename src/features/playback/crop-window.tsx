import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { computeCropWidth, computeCropX } from '@/domain/crop/crop-geometry';
import { type CropPath, sampleCropPath } from '@/domain/crop/crop-path';
import { useStoreSharedValue } from '@/ui/use-store-shared-value';
import type { ImageSize } from '@capture-engine/contract';

import type { Playback } from './use-playback';

interface CropWindowProps {
  sourceSize: ImageSize;
  cropPath: CropPath;
  playback: Playback;
  /** The horizontal picture. */
  children: ReactNode;
}

/** Pans the horizontal picture behind a clipping 9:16 parent, as the vertical's render does. */
export function CropWindow({
  sourceSize,
  cropPath,
  playback,
  children,
}: CropWindowProps): ReactElement {
  const cropWidth = computeCropWidth(sourceSize);
  const cropX = useStoreSharedValue(playback.state, ({ tMs }) =>
    computeCropX(sampleCropPath(cropPath, tMs), cropWidth),
  );
  const panStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${-100 * cropX.get()}%` as const }],
  }));

  return (
    <Animated.View style={[styles.picture, { width: `${100 / cropWidth}%` }, panStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', top: 0, bottom: 0, left: 0 },
});
