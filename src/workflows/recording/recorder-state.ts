import { createStore, type StoreApi } from 'zustand/vanilla';

import { startSecondsTimer } from '@/lib/timers';
import type { Subscription } from '@capture-engine/contract';

/** A long exposure counts as `recording`. An ordinary photo is taken while `idle`. */
export type RecorderPhase = 'idle' | 'countdown' | 'starting' | 'recording' | 'stopping';

export interface RecorderState {
  phase: RecorderPhase;
  takeId: string | null;
  /** Advances in whole seconds. */
  elapsedMs: number;
  /** 0 outside the countdown. */
  countdownRemainingSec: number;
}

export interface RecorderLifecycle {
  state: StoreApi<RecorderState>;
  /** Keeps locks, timers and listeners until the recorder is idle again. */
  holdResources: (...resources: Subscription[]) => void;
  /** Advances `elapsedMs` from now until the recorder is idle again. */
  startElapsedTimer: () => void;
  returnToIdle: () => void;
}

const IDLE_STATE: RecorderState = {
  phase: 'idle',
  takeId: null,
  elapsedMs: 0,
  countdownRemainingSec: 0,
};

export function createRecorderLifecycle(): RecorderLifecycle {
  const state = createStore<RecorderState>(() => IDLE_STATE);
  const heldResources: Subscription[] = [];

  return {
    state,
    holdResources: (...resources) => heldResources.push(...resources),
    startElapsedTimer() {
      heldResources.push(
        startSecondsTimer((elapsedSec) => state.setState({ elapsedMs: elapsedSec * 1000 })),
      );
    },
    returnToIdle() {
      for (const resource of heldResources.splice(0)) resource.remove();
      state.setState(IDLE_STATE);
    },
  };
}
