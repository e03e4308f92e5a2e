import { isFollowQuotaUsed } from '@/store/follow-quota';
import { getTake, getTakeIds } from '@/store/takes';

import { killProcess, type LaunchOptions, launchWorkflows } from './launch-workflows';

/** Long enough for several fake renders, of one second each. */
const PROCESSING_TIME_MS = 5000;
/** Long enough for the camera to read its orientation, and shorter than a fake render. */
const SETTLING_TIME_MS = 500;

export function finishProcessing(): Promise<void> {
  return jest.advanceTimersByTimeAsync(PROCESSING_TIME_MS);
}

export type RecorderApp = Awaited<ReturnType<typeof launchRecorder>>;

/** Starts the workflows with the camera running, and adds shorthands for recording takes. */
export async function launchRecorder(options: LaunchOptions = {}) {
  const { services, workflows } = await launchWorkflows(options);
  const { store, recorder, notices } = workflows;
  await store.library.waitUntilLoaded();
  workflows.cameraSession.setVisible(true);
  await jest.advanceTimersByTimeAsync(SETTLING_TIME_MS);

  /** Resolves with the take's id after `durationMs`, while it is still being recorded. */
  async function startRecording(durationMs: number): Promise<string> {
    recorder.pressShutter();
    const { takeId } = recorder.state.getState();
    if (takeId === null) throw new Error('pressShutter started no take');
    await jest.advanceTimersByTimeAsync(durationMs);
    return takeId;
  }

  /** Resolves when the take's render, if it has one, is half done. */
  async function stopRecording(): Promise<void> {
    recorder.pressShutter();
    await jest.advanceTimersByTimeAsync(SETTLING_TIME_MS);
  }

  async function recordUntilRendering(durationMs: number): Promise<string> {
    const takeId = await startRecording(durationMs);
    await stopRecording();
    return takeId;
  }

  async function recordTake(durationMs: number): Promise<string> {
    const takeId = await recordUntilRendering(durationMs);
    await finishProcessing();
    return takeId;
  }

  return {
    ...workflows,
    services,
    startRecording,
    stopRecording,
    recordUntilRendering,
    recordTake,
    getTake: (takeId: string) => getTake(store, takeId),
    getTakeIds: () => getTakeIds(store),
    listTakeFiles: (takeId: string) => services.files.listDirectory(`takes/${takeId}`),
    isQuotaUsed: (timeMs = services.clock.getTimeMs()) => isFollowQuotaUsed(store, timeMs),
    getMessages: () => notices.state.getState().queue.map(({ message }) => message),
  };
}

/** Kills the app and starts it again. It resolves when a resumed render is half done. */
export function relaunchRecorder({ services }: RecorderApp): Promise<RecorderApp> {
  return launchRecorder({ services: killProcess(services) });
}
