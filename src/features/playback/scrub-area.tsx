import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityActionEvent, type StyleProp, View, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { clampNumber } from '@/domain/clamp-number';
import { getStepDirection, STEP_ACTIONS } from '@/ui/step-actions';
import { useLayoutSize } from '@/ui/use-layout-size';

import type { Playback } from './use-playback';
import { usePlaybackTimeLabel } from './use-playback-time-label';

const ACCESSIBILITY_STEP_FRACTION = 0.05;

interface ScrubAreaProps {
  playback: Playback;
  durationMs: number;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A timeline whose width spans the video: touching or dragging it seeks. */
export function ScrubArea({ playback, durationMs, children, style }: ScrubAreaProps): ReactElement {
  const [{ width }, measureArea] = useLayoutSize();
  const timeLabel = usePlaybackTimeLabel(playback);

  function scrubToFraction(fraction: number): void {
    playback.scrubTo(clampNumber(fraction, 0, 1) * durationMs);
  }

  function stepPosition(event: AccessibilityActionEvent): void {
    const direction = getStepDirection(event);
    scrubToFraction(
      playback.state.getState().tMs / durationMs + direction * ACCESSIBILITY_STEP_FRACTION,
    );
    playback.endScrubbing();
  }

  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: ({ x }) => scrubToFraction(x / width),
    onUpdate: ({ x }) => scrubToFraction(x / width),
    onFinalize: () => playback.endScrubbing(),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Position"
        aria-valuetext={timeLabel}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={stepPosition}
        onLayout={measureArea}
        style={style}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
