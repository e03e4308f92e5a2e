import { type ReactElement, type ReactNode, useState } from 'react';
import { type AccessibilityActionEvent, type StyleProp, View, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { clampNumber } from '@/domain/clamp-number';

import type { Playback } from './use-playback';
import { usePlaybackTimeLabel } from './use-playback-time-label';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_FRACTION = 0.05;

interface ScrubAreaProps {
  playback: Playback;
  durationMs: number;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A timeline whose width spans the video: touching or dragging it seeks. */
export function ScrubArea({ playback, durationMs, children, style }: ScrubAreaProps): ReactElement {
  const [width, setWidth] = useState(1);
  const timeLabel = usePlaybackTimeLabel(playback);

  function scrubToFraction(fraction: number): void {
    playback.scrubTo(clampNumber(fraction, 0, 1) * durationMs);
  }

  function stepPosition({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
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
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepPosition}
        onLayout={(event) => setWidth(Math.max(event.nativeEvent.layout.width, 1))}
        style={style}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
