import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LiveTrackingFrame } from '@/domain/tracking/live-tracker';
import type { VisiblePerson } from '@/domain/tracking/visible-person';
import { useCameraLayout } from '@/features/camera/layout/use-camera-layout';
import { useIsPreviewMirrored } from '@/features/camera/use-camera-state';
import { useWorkflows } from '@/features/root/workflows-context';
import { useServices } from '@/services/services-context';
import { useStoreSharedValue } from '@/ui/use-store-shared-value';
import type { NormalizedRect } from '@capture-engine/contract';

import { assignRingSlots, type RingSlots } from './assign-ring-slots';
import { CropRectangle } from './crop-rectangle';
import { ObjectBrackets } from './object-brackets';
import { PersonRings } from './person-rings';
import { useIsTrackingActive } from './use-is-tracking-active';

const selectCropCenterX = (frame: LiveTrackingFrame): number => frame.cropCenterX;
const selectObjectBox = (frame: LiveTrackingFrame): NormalizedRect | null => frame.objectBox;
const selectRingSlots = (frame: LiveTrackingFrame, previousSlots: RingSlots = []): RingSlots =>
  assignRingSlots(previousSlots, frame.people);

function TrackingMarkers(): ReactElement {
  const { haptics } = useServices();
  const { liveTracking } = useWorkflows();
  const { preview, monitor } = useCameraLayout().regions;
  const isMirrored = useIsPreviewMirrored();
  const cropCenterX = useStoreSharedValue(liveTracking.state, selectCropCenterX);
  const objectBox = useStoreSharedValue(liveTracking.state, selectObjectBox);
  const ringSlots = useStoreSharedValue(liveTracking.state, selectRingSlots);

  function selectPerson({ id }: VisiblePerson): void {
    haptics.playHaptic('tick');
    liveTracking.selectPerson(id);
  }

  return (
    <View
      testID="tracking-overlay"
      style={[StyleSheet.absoluteFill, styles.overlay, isMirrored && styles.mirrored]}
    >
      <CropRectangle centerX={cropCenterX} pictureSize={preview} />
      <ObjectBrackets box={objectBox} pictureSize={preview} />
      <PersonRings
        slots={ringSlots}
        pictureSize={preview}
        coveredHeight={monitor.top + monitor.height - preview.top}
        onSelectPerson={selectPerson}
      />
    </View>
  );
}

/** The rings, object brackets and crop rectangle over the live preview. */
export function TrackingOverlay(): ReactElement | null {
  return useIsTrackingActive() ? <TrackingMarkers /> : null;
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
