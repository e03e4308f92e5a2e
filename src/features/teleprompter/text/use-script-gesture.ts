import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useWorkflows } from '@/features/root/workflows-context';

import { convertCoordinate, findNearestLine } from './line-coordinates';
import type { LineStart } from './text-layout';

/** In points a second. A slower release has no momentum, so following resumes at once. */
const MIN_FLING_SPEED = 400;
const FLING_DECELERATION = 0.995;

/** A tap pauses or resumes. A drag scrolls with momentum and moves the reading position. */
export function useScriptGesture(
  wordPosition: SharedValue<number>,
  lineStarts: LineStart[],
): ComposedGesture {
  const { togglePlayback, setDragging, seekTo } = useWorkflows().teleprompter;
  const isDragging = useSharedValue(false);
  const isFlinging = useSharedValue(false);
  const dragY = useSharedValue(0);
  const reportedCharOffset = useSharedValue<number | null>(null);

  // Each change is applied separately, because `y` gets a new origin as blocks enter and leave.
  useAnimatedReaction(
    () => dragY.get(),
    (currentY, previousY) => {
      if (!isDragging.get() || previousY === null || currentY === previousY) return;
      const y = convertCoordinate(lineStarts, wordPosition.get(), 'wordPosition', 'y');
      const position = convertCoordinate(lineStarts, y + previousY - currentY, 'y', 'wordPosition');
      const line = findNearestLine(lineStarts, position);
      if (!line) return;
      wordPosition.set(position);
      if (line.charOffset === reportedCharOffset.get()) return;
      reportedCharOffset.set(line.charOffset);
      scheduleOnRN(seekTo, line.charOffset);
    },
  );

  function endDrag(): void {
    'worklet';
    isDragging.set(false);
    scheduleOnRN(setDragging, false);
  }

  const drag = usePanGesture({
    activeOffsetY: [-8, 8],
    onBegin: () => {
      cancelAnimation(dragY);
      isFlinging.set(false);
    },
    onActivate: () => {
      cancelAnimation(wordPosition);
      reportedCharOffset.set(null);
      isDragging.set(true);
      scheduleOnRN(setDragging, true);
    },
    onUpdate: ({ changeY }) => dragY.set(dragY.get() + changeY),
    onDeactivate: ({ velocityY }) => {
      if (Math.abs(velocityY) < MIN_FLING_SPEED) return;
      isFlinging.set(true);
      dragY.set(
        withDecay({ velocity: velocityY, deceleration: FLING_DECELERATION }, (isFinished) => {
          if (isFinished) endDrag();
        }),
      );
    },
    onFinalize: () => {
      if (isDragging.get() && !isFlinging.get()) endDrag();
    },
  });
  const tap = useTapGesture({ testID: 'script-tap', runOnJS: true, onActivate: togglePlayback });

  return useCompetingGestures(drag, tap);
}
