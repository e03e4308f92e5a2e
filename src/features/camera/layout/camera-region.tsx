import { createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsDialOpen } from '@/features/dials/use-is-dial-open';
import { doRectsOverlap } from '@/ui/rect';

import type { CameraRegions } from './camera-layout';
import { GAP } from './layout-metrics';
import { useCameraLayout } from './use-camera-layout';

/** Whether the enclosing `CameraRegion` lies directly on the picture. */
export const IsOverPictureContext = createContext(true);

interface CameraRegionProps {
  name: keyof CameraRegions;
  /** Where the children, stacked in a column, lie within the region. */
  align?: keyof typeof alignments;
  children: ReactNode;
}

/** Positions its children in one region of the layout. Touches beside them pass through. */
export function CameraRegion({
  name,
  align = 'center',
  children,
}: CameraRegionProps): ReactElement | null {
  const { regions } = useCameraLayout();
  const isDialOpen = useIsDialOpen();
  const rect = regions[name];
  // The dial is translucent, so a control under it would show through.
  if (isDialOpen && name !== 'dial' && doRectsOverlap(rect, regions.dial)) return null;

  const isOverPicture =
    doRectsOverlap(rect, regions.preview) && !doRectsOverlap(rect, regions.controlsBackdrop);

  return (
    <View style={[styles.region, rect, alignments[align]]}>
      <IsOverPictureContext value={isOverPicture}>{children}</IsOverPictureContext>
    </View>
  );
}

const alignments = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  topLeft: { alignItems: 'flex-start' },
  topRight: { alignItems: 'flex-end' },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  fill: { alignItems: 'stretch' },
});

const styles = StyleSheet.create({
  region: { position: 'absolute', gap: GAP, pointerEvents: 'box-none' },
});
