import { useEffect } from 'react';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { clampNumber } from '@/domain/clamp-number';

import { planWheelRelease } from './plan-wheel-release';

interface WheelMotionOptions {
  selectedIndex: number;
  maxIndex: number;
  /** In points. */
  stepWidth: number;
  /** Reports the step that the user turned to, and how many steps were passed on the way. */
  onTurn: (index: number, stepCount: number) => void;
}

export interface WheelMotion {
  /** In steps; fractional while the wheel moves. */
  position: SharedValue<number>;
  gesture: PanGesture;
  /** Ends a fling, after which the wheel follows `selectedIndex` again. */
  stopTurning: () => void;
}

/** Moves a wheel on the UI thread. While the user leaves it alone, it follows `selectedIndex`. */
export function useWheelMotion(options: WheelMotionOptions): WheelMotion {
  const { selectedIndex, maxIndex, stepWidth, onTurn } = options;
  const position = useSharedValue(selectedIndex);
  const reportedIndex = useSharedValue(selectedIndex);
  const isTurning = useSharedValue(false);

  const reportIndex = (index: number): void => {
    'worklet';
    const stepCount = Math.abs(index - reportedIndex.get());
    if (!isTurning.get() || stepCount === 0) return;
    reportedIndex.set(index);
    scheduleOnRN(onTurn, index, stepCount);
  };

  const releaseWheel = (velocity: number): void => {
    'worklet';
    const { targetIndex, durationMs } = planWheelRelease(position.get(), velocity, maxIndex);
    const timing = { duration: durationMs, easing: Easing.out(Easing.cubic) };
    position.set(
      withTiming(targetIndex, timing, (isFinished) => {
        if (!isFinished) return;
        reportIndex(targetIndex);
        isTurning.set(false);
      }),
    );
  };

  useAnimatedReaction(
    () => Math.round(position.get()),
    (index) => reportIndex(index),
  );

  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (!isTurning.get()) position.set(withTiming(selectedIndex));
    });
  }, [isTurning, position, selectedIndex]);

  const gesture = usePanGesture({
    testID: 'dial-pan',
    minDistance: 2,
    onBegin: () => {
      'worklet';
      // A touch catches a wheel that is still moving from a fling.
      if (isTurning.get()) releaseWheel(0);
    },
    onActivate: () => {
      'worklet';
      cancelAnimation(position);
      isTurning.set(true);
      reportedIndex.set(Math.round(position.get()));
      // The slightest turn fixes an automatic value where it stands.
      scheduleOnRN(onTurn, reportedIndex.get(), 0);
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      position.set(clampNumber(position.get() - changeX / stepWidth, 0, maxIndex));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      releaseWheel(-velocityX / stepWidth);
    },
  });

  function stopTurning(): void {
    isTurning.set(false);
    position.set(withTiming(selectedIndex));
  }

  return { position, gesture, stopTurning };
}
