import { combineSubscriptions } from '@/lib/combine-subscriptions';
import type { Subscription } from '@capture-engine/contract';

import { startFixedPace } from './start-fixed-pace';
import type { TeleprompterDependencies } from './teleprompter-dependencies';
import {
  getActiveMode,
  isScriptOnScreen,
  type TeleprompterState,
  type TeleprompterStore,
} from './teleprompter-state';
import { createVoiceFollower } from './voice-follower';

function isVoiceOnScreen(state: TeleprompterState): boolean {
  return isScriptOnScreen(state) && state.mode === 'voice';
}

/** The permission prompt appears as soon as Voice is on screen, and so before any countdown. */
function needsVoicePreparation(current: TeleprompterState, previous: TeleprompterState): boolean {
  const hasRunStarted = current.phase === 'countdown' && previous.phase !== 'countdown';
  return (
    isVoiceOnScreen(current) &&
    (!isVoiceOnScreen(previous) || current.script !== previous.script || hasRunStarted)
  );
}

function needsModeRestart(current: TeleprompterState, previous: TeleprompterState): boolean {
  const activeMode = getActiveMode(current);
  return (
    activeMode !== getActiveMode(previous) ||
    current.seekCount !== previous.seekCount ||
    (activeMode === 'fixed' && current.speedWpm !== previous.speedWpm)
  );
}

/** Starts and stops the fixed pace and the voice follower as `state` requires. */
export function runPaceModes(
  dependencies: TeleprompterDependencies,
  state: TeleprompterStore,
): void {
  const voiceFollower = createVoiceFollower(dependencies, state);
  let modeSubscription: Subscription | null = null;

  state.subscribe((current, previous) => {
    if (needsVoicePreparation(current, previous)) void voiceFollower.prepareRecognition();
    if (!needsModeRestart(current, previous)) return;

    modeSubscription?.remove();
    modeSubscription = null;
    const activeMode = getActiveMode(current);
    if (activeMode === null) return;
    modeSubscription = combineSubscriptions(
      activeMode === 'fixed' ? startFixedPace(state) : voiceFollower.startFollowing(),
      dependencies.services.display.keepAwake(),
    );
  });
}
