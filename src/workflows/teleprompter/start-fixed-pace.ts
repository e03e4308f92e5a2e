import {
  computeRemainingTimeMs,
  convertToCharOffset,
  convertToWordPosition,
} from '@/domain/script-text/pace-timeline';
import type { Subscription } from '@capture-engine/contract';

import type { TeleprompterStore } from './teleprompter-state';

/** Half of a word at the highest speed. The scrolling itself is animated on the UI thread. */
const UPDATE_INTERVAL_MS = 100;

/** Advances `charOffset` by elapsed time, so neither text size nor late timers change the pace. */
export function startFixedPace(state: TeleprompterStore): Subscription {
  const { script, speedWpm, charOffset } = state.getState();
  const startWordPosition = convertToWordPosition(script.timeline, charOffset);
  const durationMs = computeRemainingTimeMs(script.timeline, charOffset, speedWpm);
  const startTimeMs = performance.now();
  let timeout = setTimeout(updateCharOffset, Math.min(UPDATE_INTERVAL_MS, durationMs));

  function updateCharOffset(): void {
    const elapsedMs = performance.now() - startTimeMs;
    const remainingMs = Math.ceil(durationMs - elapsedMs);
    if (remainingMs <= 0) {
      state.setState({ charOffset: script.text.length });
      return;
    }
    timeout = setTimeout(updateCharOffset, Math.min(UPDATE_INTERVAL_MS, remainingMs));
    const wordPosition = startWordPosition + (elapsedMs * speedWpm) / 60_000;
    state.setState({ charOffset: convertToCharOffset(script.timeline, wordPosition) });
  }

  return { remove: () => clearTimeout(timeout) };
}
