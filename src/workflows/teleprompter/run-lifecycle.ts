import { startCountdown } from '@/lib/timers';
import { getSettings } from '@/store/settings';
import type { Subscription } from '@capture-engine/contract';

import type { TeleprompterDependencies } from './teleprompter-dependencies';
import { isAtScriptEnd, isScriptOnScreen, type TeleprompterStore } from './teleprompter-state';

interface RunLifecycle {
  startRehearsal: () => void;
  /** Returns the text to where the run began. */
  endRun: () => void;
}

/** Starts and ends runs: a take together with the recorder, and a rehearsal on request. */
export function createRunLifecycle(
  { store, recorder }: TeleprompterDependencies,
  state: TeleprompterStore,
): RunLifecycle {
  let countdownTimer: Subscription | null = null;

  function startRehearsal(): void {
    const { countdownSec } = getSettings(store);
    countdownTimer = startCountdown(countdownSec, {
      onTick: (countdownRemainingSec) => state.setState({ countdownRemainingSec }),
      onEnd: () => state.setState({ phase: 'running', countdownRemainingSec: 0 }),
    });
    state.setState({ phase: 'countdown', countdownRemainingSec: countdownSec });
  }

  function endRun(): void {
    countdownTimer?.remove();
    const charOffset = state.getState().startCharOffset;
    state.setState({ phase: 'ready', isTake: false, countdownRemainingSec: 0, charOffset });
  }

  recorder.setCountdownProvider(() =>
    isScriptOnScreen(state.getState()) ? getSettings(store).countdownSec : 0,
  );

  recorder.state.subscribe(({ phase }, previous) => {
    if (phase === previous.phase) return;
    if (phase === 'countdown' && isScriptOnScreen(state.getState())) {
      endRun();
      state.setState({ phase: 'countdown', isTake: true });
    }
    if (!state.getState().isTake) return;
    if (phase === 'recording') state.setState({ phase: 'running' });
    if (phase === 'stopping' || phase === 'idle') endRun();
  });

  // A take keeps running at the end of the script, so that Voice can still follow a retake.
  state.subscribe((current) => {
    if (current.isTake || current.phase === 'ready') return;
    if (!isScriptOnScreen(current)) endRun();
    else if (current.phase === 'running' && isAtScriptEnd(current)) {
      state.setState({ phase: 'paused' });
    }
  });

  return { startRehearsal, endRun };
}
