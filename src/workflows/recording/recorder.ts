import type { StoreApi } from 'zustand/vanilla';

import type { CaptureFormat } from '@/domain/capture-format/capture-format';
import { MODES } from '@/domain/modes/modes';
import { createEmitter } from '@/lib/emitter';
import { startCountdown } from '@/lib/timers';
import { getSettings } from '@/store/settings';
import type { Subscription } from '@capture-engine/contract';

import { buildTake } from './build-take';
import { checkCanCapture } from './check-can-capture';
import { createPhotoCapture } from './photo-capture';
import type { RecorderDependencies } from './recorder-dependencies';
import { createRecorderLifecycle, type RecorderState } from './recorder-state';
import { createVideoCapture } from './video-capture';

export interface Recorder {
  state: StoreApi<RecorderState>;
  /** Starts a take, cancels the countdown or stops the take. Ignored while starting or stopping. */
  pressShutter: () => void;
  /**
   * Sets the source of the teleprompter's countdown, which returns 0 for none. A take with sound
   * runs one countdown: the longer of that and the self-timer.
   */
  setCountdownProvider: (getCountdownSec: () => number) => void;
  /** Reports the start of each photo's exposure. */
  addPhotoListener: (listener: () => void) => Subscription;
}

export function createRecorder(dependencies: RecorderDependencies): Recorder {
  const { services, store, cameraSession, reactionClips } = dependencies;
  const lifecycle = createRecorderLifecycle();
  const { state, holdResources, returnToIdle } = lifecycle;
  const photoEmitter = createEmitter();
  const videoCapture = createVideoCapture(dependencies, lifecycle);
  const photoCapture = createPhotoCapture(dependencies, lifecycle, photoEmitter.emitEvent);
  let activeCapture = videoCapture;
  let getScriptCountdownSec = (): number => 0;

  function prepareCapture(): void {
    const { status, format } = cameraSession.state.getState();
    if (status !== 'running' || !format || !checkCanCapture(dependencies, format)) return;
    const { output, recordsAudio } = MODES[format.mode];
    const { clip, isLoading } = reactionClips.state.getState();
    if (output === 'reaction' && (!clip || isLoading)) {
      void reactionClips.chooseClip();
      return;
    }
    holdResources(cameraSession.lockFormat(), services.display.keepAwake());
    services.haptics.playHaptic('impact');

    const scriptCountdownSec = recordsAudio ? getScriptCountdownSec() : 0;
    const countdownSec = Math.max(getSettings(store).selfTimerSec, scriptCountdownSec);
    if (countdownSec > 0) startCaptureAfter(countdownSec, format);
    else startCapture(format);
  }

  function startCaptureAfter(durationSec: number, format: CaptureFormat): void {
    const timer = startCountdown(durationSec, {
      onTick: (countdownRemainingSec) => state.setState({ countdownRemainingSec }),
      onEnd() {
        if (checkCanCapture(dependencies, format)) startCapture(format);
        else returnToIdle();
      },
    });
    holdResources(timer);
    state.setState({ phase: 'countdown', countdownRemainingSec: durationSec });
  }

  function startCapture(format: CaptureFormat): void {
    holdResources(cameraSession.lockOrientation());
    activeCapture = MODES[format.mode].output === 'photo' ? photoCapture : videoCapture;
    void activeCapture.startCapture(buildTake(dependencies, format), format);
  }

  services.appState.addForegroundListener((isInForeground) => {
    if (!isInForeground && state.getState().phase === 'countdown') returnToIdle();
  });

  return {
    state,
    pressShutter() {
      const { phase } = state.getState();
      if (phase === 'idle') prepareCapture();
      else if (phase === 'countdown') returnToIdle();
      else if (phase === 'recording') void activeCapture.stopCapture();
    },
    setCountdownProvider(getCountdownSec) {
      getScriptCountdownSec = getCountdownSec;
    },
    addPhotoListener: photoEmitter.addListener,
  };
}
