import { findRangeIndex } from '@/domain/script-text/text-range';

import { addScript } from './add-script';
import { launchRecorder } from './launch-recorder';
import type { LaunchOptions } from './launch-workflows';

const COUNTDOWN_MS = 3000;

/** Starts the workflows with Pro and with `body` on the teleprompter, as the script `Sample`. */
export async function launchTeleprompter({
  body,
  settings,
  ...options
}: LaunchOptions & { body?: string } = {}) {
  const app = await launchRecorder({
    isPro: true,
    settings: { isTeleprompterVisible: true, mode: 'video', ...settings },
    ...options,
  });
  const { store, teleprompter, recorder } = app;
  addScript(store, body, 'Sample');
  await jest.advanceTimersByTimeAsync(0);

  return {
    ...app,
    getState: () => teleprompter.state.getState(),
    /** Returns null at the end of the script. */
    getCurrentWord: () => {
      const { script, charOffset } = teleprompter.state.getState();
      const word = script.words[findRangeIndex(script.words, charOffset)];
      return word ? script.text.slice(word.start, word.end) : null;
    },
    /** Resolves `durationMs` after the countdown. */
    startRehearsal: async (durationMs = 0) => {
      teleprompter.togglePlayback();
      await jest.advanceTimersByTimeAsync(COUNTDOWN_MS + durationMs);
    },
    /** Resolves `durationMs` after the countdown. */
    startTake: async (durationMs: number) => {
      recorder.pressShutter();
      await jest.advanceTimersByTimeAsync(COUNTDOWN_MS + durationMs);
    },
  };
}
