import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { clampNumber } from '@/domain/clamp-number';
import { sampleCropPath } from '@/domain/crop/crop-path';
import { getPlayheadFrame } from '@/domain/tracking/playhead-frame';
import type { Playback } from '@/features/playback/use-playback';
import { assignRingSlots, type RingSlots } from '@/features/tracking/assign-ring-slots';
import { CropRectangle } from '@/features/tracking/crop-rectangle';
import { ObjectBrackets } from '@/features/tracking/object-brackets';
import { PersonRings } from '@/features/tracking/person-rings';
import { useLayoutSize } from '@/ui/use-layout-size';
import { useStoreSharedValue } from '@/ui/use-store-shared-value';
import type { RetargetPreview } from '@/workflows/retarget/retarget-session';
import type { NormalizedRect } from '@capture-engine/contract';

import type { TargetChoice } from './use-target-choice';

interface PlayheadMarkersProps {
  preview: RetargetPreview;
  playback: Playback;
  choice: TargetChoice;
}

/** Fills its parent with the crop, rings and object brackets of the frame at the playhead. */
export function PlayheadMarkers({ preview, playback, choice }: PlayheadMarkersProps): ReactElement {
  const { tracks, plan } = preview;
  const [pictureSize, measurePicture] = useLayoutSize();
  const cropCenterX = useStoreSharedValue(playback.state, ({ tMs }) =>
    sampleCropPath(plan.cropPath, tMs),
  );
  const ringSlots = useSharedValue<RingSlots>([]);
  const objectBox = useSharedValue<NormalizedRect | null>(null);

  useEffect(() => {
    let slots: RingSlots = [];
    function showFrame({ tMs }: { tMs: number }): void {
      const frame = getPlayheadFrame(tracks, plan.segments, tMs);
      slots = assignRingSlots(slots, frame.people);
      ringSlots.set(slots);
      objectBox.set(frame.objectBox);
    }
    showFrame(playback.state.getState());
    return playback.state.subscribe(showFrame);
  }, [objectBox, plan, playback, ringSlots, tracks]);

  const holdGesture = useLongPressGesture({
    testID: 'retarget-hold',
    runOnJS: true,
    onActivate: ({ x, y }) =>
      choice.selectObject({
        x: clampNumber(x / pictureSize.width, 0, 1),
        y: clampNumber(y / pictureSize.height, 0, 1),
      }),
  });

  return (
    <View testID="retarget-picture" style={StyleSheet.absoluteFill} onLayout={measurePicture}>
      <GestureDetector gesture={holdGesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      <CropRectangle centerX={cropCenterX} pictureSize={pictureSize} />
      <ObjectBrackets box={objectBox} pictureSize={pictureSize} />
      <PersonRings
        slots={ringSlots}
        pictureSize={pictureSize}
        onSelectPerson={choice.selectPerson}
      />
    </View>
  );
}
