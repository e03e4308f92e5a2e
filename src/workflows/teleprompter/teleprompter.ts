import { MODES } from '@/domain/modes/modes';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { setScriptSpeed } from '@/store/scripts';
import { getSettings, updateSettings } from '@/store/settings';

import { createRunLifecycle } from './run-lifecycle';
import { runPaceModes } from './run-pace-modes';
import { syncActiveScript } from './sync-active-script';
import type { TeleprompterDependencies } from './teleprompter-dependencies';
import {
  createTeleprompterStore,
  isAtScriptEnd,
  type PaceMode,
  type TeleprompterStore,
} from './teleprompter-state';

export interface Teleprompter {
  state: TeleprompterStore;
  /** Chooses the script and turns the overlay on, with the front camera and a mode that has it. */
  showScript: (scriptId: string) => void;
  selectMode: (mode: PaceMode) => void;
  /** The speed is remembered for the current script. */
  setSpeed: (speedWpm: number) => void;
  /** Pauses or resumes a run, or starts a rehearsal when there is none. */
  togglePlayback: () => void;
  stopRehearsal: () => void;
  setDragging: (isDragging: boolean) => void;
  /** Following continues from `charOffset`. Unless a take is running, later runs start there too. */
  seekTo: (charOffset: number) => void;
  dismissFallbackNotice: () => void;
}

export function createTeleprompter(dependencies: TeleprompterDependencies): Teleprompter {
  const { store, cameraSession } = dependencies;
  const state = createTeleprompterStore();
  runPaceModes(dependencies, state);
  const { startRehearsal, endRun } = createRunLifecycle(dependencies, state);
  syncActiveScript(dependencies, state);

  return {
    state,
    showScript(activeScriptId) {
      const { mode } = getSettings(store);
      updateSettings(store, {
        activeScriptId,
        isTeleprompterVisible: true,
        mode: MODES[mode].recordsAudio ? mode : DEFAULT_SETTINGS.mode,
      });
      cameraSession.selectPosition('front');
    },
    selectMode(teleprompterMode) {
      state.setState({ fallbackReason: null });
      updateSettings(store, { teleprompterMode });
    },
    setSpeed(speedWpm) {
      const { scriptId } = state.getState();
      if (scriptId !== null) setScriptSpeed(store, scriptId, speedWpm);
    },
    togglePlayback() {
      const { phase } = state.getState();
      if (phase === 'countdown' || isAtScriptEnd(state.getState())) return;
      if (phase === 'ready') startRehearsal();
      else state.setState({ phase: phase === 'running' ? 'paused' : 'running' });
    },
    stopRehearsal: endRun,
    setDragging: (isDragging) => state.setState({ isDragging }),
    seekTo(charOffset) {
      state.setState(({ isTake, phase, startCharOffset, seekCount }) => ({
        charOffset,
        startCharOffset: isTake && phase !== 'countdown' ? startCharOffset : charOffset,
        seekCount: seekCount + 1,
      }));
    },
    dismissFallbackNotice: () => state.setState({ fallbackReason: null }),
  };
}
