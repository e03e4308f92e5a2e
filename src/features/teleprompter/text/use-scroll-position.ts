import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import {
  convertToWordPosition,
  getEndWordPosition,
  type PaceTimeline,
} from '@/domain/script-text/pace-timeline';
import { computeReadTimeMs } from '@/domain/script-text/words';
import { useWorkflows } from '@/features/root/workflows-context';
import { getActiveMode, type TeleprompterState } from '@/workflows/teleprompter/teleprompter-state';

import { snapToLineStart } from './line-coordinates';
import type { LineStart } from './text-layout';
import { useTeleprompterState } from '../use-teleprompter-state';

const LINE_TRANSITION = { duration: 400, easing: Easing.out(Easing.cubic) };
/** A view that was resting on a line start joins the exact position within this many words. */
const CONVERGENCE_WORD_COUNT = 2;

/** The scrolling is the function of a teleprompter, so it also runs under Reduce Motion. */
function createFixedPaceAnimation(start: number, end: number, speedWpm: number): number {
  const scrollBetween = (from: number, to: number): number =>
    withTiming(to, {
      duration: computeReadTimeMs(to - from, speedWpm),
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
  const middle = Math.min(start + CONVERGENCE_WORD_COUNT, end);
  return withSequence(ReduceMotion.Never, scrollBetween(start, middle), scrollBetween(middle, end));
}

/** Returns null while a finger or the fixed pace moves the text. */
function selectRestingOffset(state: TeleprompterState, lineStarts: LineStart[]): number | null {
  if (state.isDragging || getActiveMode(state) === 'fixed') return null;
  const isPausedBetweenLines = state.phase === 'paused' && state.mode === 'fixed';
  return isPausedBetweenLines ? state.charOffset : snapToLineStart(lineStarts, state.charOffset);
}

/**
 * Returns the word position at the reading line, animated on the UI thread. Being in words, not
 * points, it keeps both the position and the pace through any change of text size or orientation.
 */
export function useScrollPosition(
  timeline: PaceTimeline,
  lineStarts: LineStart[],
): SharedValue<number> {
  const { teleprompter } = useWorkflows();
  const restingOffset = useTeleprompterState((state) => selectRestingOffset(state, lineStarts));
  const isScrolling = useTeleprompterState((state) => getActiveMode(state) === 'fixed');
  const speedWpm = useTeleprompterState((state) => state.speedWpm);
  const seekCount = useTeleprompterState((state) => state.seekCount);
  const wordPosition = useSharedValue(convertToWordPosition(timeline, restingOffset ?? 0));

  useEffect(() => {
    if (restingOffset === null) return;
    wordPosition.set(withTiming(convertToWordPosition(timeline, restingOffset), LINE_TRANSITION));
  }, [restingOffset, seekCount, timeline, wordPosition]);

  useEffect(() => {
    if (!isScrolling) return;
    const start = convertToWordPosition(timeline, teleprompter.state.getState().charOffset);
    wordPosition.set(createFixedPaceAnimation(start, getEndWordPosition(timeline), speedWpm));
  }, [isScrolling, seekCount, speedWpm, teleprompter, timeline, wordPosition]);

  return wordPosition;
}
