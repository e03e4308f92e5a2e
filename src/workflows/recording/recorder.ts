import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CaptureFormat } from '@/domain/capture-format/capture-format';
import type { Take } from '@/domain/take/take';
import { getSettings } from '@/store/settings';
import type { RecordingResult, RecordingStart, Subscription } from '@capture-engine/contract';

import { findMissedResult } from './find-missed-result';
import { finishTake } from './finish-take';
import { logTakeEvents } from './log-take-events';
import type { RecorderDependencies } from './recorder-dependencies';
import { getStartFailureMessage } from './recording-messages';
import { checkDestination, watchRemainingStorage } from './recording-storage';
import { startSecondsTimer } from './start-seconds-timer';
import { buildTake, startTake } from './start-take';

export type RecorderPhase = 'idle' | 'countdown' | 'starting' | 'recording' | 'stopping';

interface RecorderState {
  phase: RecorderPhase;
  takeId: string | null;
  /** Advances in whole seconds. */
  elapsedMs: number;
  /** 0 outside the countdown. */
  countdownRemainingSec: number;
}

export interface Recorder {
  state: StoreApi<RecorderState>;
  /** Starts a take, cancels the countdown or stops the take. Ignored while starting or stopping. */
  pressShutter: () => void;
}

const IDLE_STATE: RecorderState = {
  phase: 'idle',
  takeId: null,
  elapsedMs: 0,
  countdownRemainingSec: 0,
};

export function createRecorder(dependencies: RecorderDependencies): Recorder {
  const { services, store, cameraSession, processing, notices, diagnosticsLog } = dependencies;
  const state = createStore<RecorderState>(() => IDLE_STATE);
  /** Locks, timers and listeners that last until the recorder is idle again. */
  const resources: Subscription[] = [];
  /** The take whose result is awaited. It is cleared by the first result, so only one counts. */
  let activeTake: Take | null = null;

  function returnToIdle(): void {
    for (const resource of resources.splice(0)) resource.remove();
    state.setState(IDLE_STATE);
  }

  function beginCapture(): void {
    const { status, format } = cameraSession.state.getState();
    if (status !== 'running' || !format || !checkDestination(dependencies)) return;
    resources.push(cameraSession.lockFormat(), services.display.keepAwake());
    services.haptics.playHaptic('impact');

    const { selfTimerSec } = getSettings(store);
    if (selfTimerSec > 0) startCountdown(selfTimerSec, format);
    else void startRecording(format);
  }

  function startCountdown(durationSec: number, format: CaptureFormat): void {
    const timer = startSecondsTimer((elapsedSec) => {
      if (elapsedSec < durationSec) {
        state.setState({ countdownRemainingSec: durationSec - elapsedSec });
        return;
      }
      timer.remove();
      if (checkDestination(dependencies)) void startRecording(format);
      else returnToIdle();
    });
    resources.push(timer);
    state.setState({ phase: 'countdown', countdownRemainingSec: durationSec });
  }

  async function startRecording(format: CaptureFormat): Promise<void> {
    const take = buildTake(dependencies, format);
    activeTake = take;
    resources.push(processing.pauseProcessing(), watchRemainingStorage(dependencies, take));
    state.setState({ phase: 'starting', takeId: take.id, countdownRemainingSec: 0 });
    try {
      await startTake(dependencies, take);
      if (activeTake === take) state.setState({ phase: 'recording' });
    } catch (error) {
      diagnosticsLog.logError('startRecording', error);
      if (activeTake !== take) return;
      activeTake = null;
      notices.showNotice({ tone: 'warning', message: getStartFailureMessage(error) });
      await dependencies.takeRepository.deleteTake(take);
      returnToIdle();
    }
  }

  async function stopRecording(): Promise<void> {
    const take = activeTake;
    state.setState({ phase: 'stopping' });
    try {
      await services.camera.stopRecording();
    } catch (error) {
      diagnosticsLog.logError('stopRecording', error);
      await reconcileRecording();
      if (activeTake === take) state.setState({ phase: 'recording' });
    }
  }

  function handleStart(start: RecordingStart): void {
    if (start.takeId !== activeTake?.id) return;
    resources.push(
      startSecondsTimer((elapsedSec) => state.setState({ elapsedMs: elapsedSec * 1000 })),
      ...logTakeEvents(dependencies, start),
    );
  }

  async function handleResult(result: RecordingResult): Promise<void> {
    const take = activeTake;
    if (result.takeId !== take?.id) return;
    activeTake = null;
    state.setState({ phase: 'stopping' });
    await finishTake(dependencies, take, result).finally(returnToIdle);
    await dependencies.storageMonitor.refreshStatus();
  }

  async function reconcileRecording(): Promise<void> {
    const { phase, elapsedMs } = state.getState();
    if (!activeTake || phase === 'starting') return;
    const result = await findMissedResult(dependencies, activeTake.id, elapsedMs);
    if (result) await handleResult(result);
  }

  services.camera.addListener('onRecordingStarted', handleStart);
  services.camera.addListener('onRecordingFinished', (result) => void handleResult(result));
  services.appState.addForegroundListener((isInForeground) => {
    if (isInForeground) void reconcileRecording();
    else if (state.getState().phase === 'countdown') returnToIdle();
  });

  return {
    state,
    pressShutter() {
      const { phase } = state.getState();
      if (phase === 'idle') beginCapture();
      else if (phase === 'countdown') returnToIdle();
      else if (phase === 'recording') void stopRecording();
    },
  };
}
