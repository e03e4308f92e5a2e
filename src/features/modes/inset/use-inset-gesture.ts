import { useEffect } from 'react';
import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampInsetCenter } from '@/domain/modes/inset-geometry';
import type { InsetShape } from '@/domain/take/take-events';
import { useWorkflows } from '@/features/root/workflows-context';
import { useServices } from '@/services/services-context';
import type { ImageSize, NormalizedPoint } from '@capture-engine/contract';

interface InsetGesture {
  gesture: ComposedGesture;
  /** Follows a drag on the UI thread, and the inset's state otherwise. */
  center: SharedValue<NormalizedPoint>;
}

export function useInsetGesture(shape: InsetShape, pictureSize: ImageSize): InsetGesture {
  const { haptics } = useServices();
  const { state, moveInset, cycleShape } = useWorkflows().inset;
  const center = useSharedValue<NormalizedPoint>(state.getState());
  const dragStart = useSharedValue<NormalizedPoint | null>(null);

  useEffect(
    () =>
      state.subscribe(({ x, y }) => {
        if (dragStart.get() === null) center.set({ x, y });
      }),
    [state, center, dragStart],
  );

  const drag = usePanGesture({
    testID: 'inset-drag',
    maxPointers: 1,
    minDistance: 6,
    onActivate: () => {
      dragStart.set(clampInsetCenter({ ...center.get(), shape }, pictureSize));
    },
    onUpdate: ({ translationX, translationY }) => {
      const start = dragStart.get();
      if (!start) return;
      const x = start.x + translationX / pictureSize.width;
      const y = start.y + translationY / pictureSize.height;
      const nextCenter = clampInsetCenter({ x, y, shape }, pictureSize);
      center.set(nextCenter);
      scheduleOnRN(moveInset, nextCenter);
    },
    onFinalize: () => {
      dragStart.set(null);
    },
  });
  const tap = useTapGesture({
    testID: 'inset-tap',
    runOnJS: true,
    onActivate: () => {
      haptics.playHaptic('tick');
      cycleShape();
    },
  });

  return { gesture: useCompetingGestures(drag, tap), center };
}
