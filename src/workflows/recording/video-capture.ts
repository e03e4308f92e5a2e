import type { CaptureFormat } from '@/domain/capture-format/capture-format';
import type { Take } from '@/domain/take/take';
import type { RecordingResult, RecordingStart } from '@capture-engine/contract';

import type { Capture } from './capture';
import { findMissedResult } from './find-missed-result';
import { finishTake } from './finish-take';
import { logTakeEvents } from './log-take-events';
import type { RecorderDependencies } from './recorder-dependencies';
import type { RecorderLifecycle } from './recorder-state';
import { getStartFailureMessage } from './recording-messages';
import { watchRemainingStorage } from './recording-storage';
import { startTake } from './start-take';

export function createVideoCapture(
  dependencies: RecorderDependencies,
  { state, holdResources, startElapsedTimer, returnToIdle }: RecorderLifecycle,
): Capture {
  const { services, processing, notices, diagnosticsLog } = dependencies;
  /** The take whose result is awaited. It is cleared by the first result, so only one counts. */
  let activeTake: Take | null = null;

  async function startRecording(take: Take, format: CaptureFormat): Promise<void> {
    activeTake = take;
    holdResources(processing.pauseProcessing(), watchRemainingStorage(dependencies, format));
    state.setState({ phase: 'starting', takeId: take.id, countdownRemainingSec: 0 });
    try {
      await startTake(dependencies, take);
      if (activeTake === take) state.setState({ phase: 'recording' });
    } catch (error) {
      diagnosticsLog.logError('startRecording', error);
      if (activeTake !== take) return;
      activeTake = null;
      notices.showNotice({
        tone: 'warning',
        topic: 'capture',
        message: getStartFailureMessage(error),
      });
      await dependencies.takeRepository.deleteTake(take);
      returnToIdle();
      await dependencies.storageMonitor.refreshStatus();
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
    startElapsedTimer();
    holdResources(logTakeEvents(dependencies, activeTake, start));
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
  });

  return { startCapture: startRecording, stopCapture: stopRecording };
}
