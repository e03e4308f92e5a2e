import type {
  CameraEvents,
  DetectionFrame,
  EngineError,
  RecordingOptions,
  StopReason,
} from '@capture-engine/contract';

import type { CameraDependencies } from './camera-dependencies';
import type { CameraState } from './camera-state';
import { getCaptureTimeMs, SAMPLE_INTERVAL_MS } from './capture-clock';
import { openRecordingOutputs, type RecordingOutput } from './recording-output';
import type { CaptureSession } from './validate-configuration';

export interface FakeRecording {
  takeId: string;
  /** Settles when the writer is ready. */
  writerReady: Promise<unknown>;
  getRecordedBytes(): number;
  addDetections(frame: DetectionFrame): void;
  /** The first reason wins. */
  stopRecording(stopReason: StopReason): void;
}

export function startFakeRecording(
  dependencies: CameraDependencies,
  state: CameraState,
  session: CaptureSession,
  options: RecordingOptions,
  listener: Pick<CameraEvents, 'onRecordingStarted' | 'onRecordingFinished'>,
): FakeRecording {
  const { process, disk, phone, storage, battery } = dependencies;
  const { takeId, outputUri } = options;
  const { pipeline, fps, isDetectionEnabled } = session.configuration;
  const detectsWhileRecording = phone.platform === 'ios' && isDetectionEnabled && fps <= 60;
  const detectionsUri = detectsWhileRecording && !options.timelapse ? options.detectionsUri : null;

  let outputs: RecordingOutput[] = [];
  let firstFrameTimeMs: number | null = null;
  let queuedDurationMs = 0;
  let savedDurationMs = 0;
  let unsavedDetectionLines = '';
  let writerError: EngineError | null = null;
  let isStopping = false;

  const writerReady = openRecordingOutputs(dependencies, state, session, options);
  const sampleInterval = process.startInterval(writeSample, SAMPLE_INTERVAL_MS);
  const volumeSubscription = storage.addListener('onStorageVolumeChange', () => {
    if (!storage.isReachable(outputUri)) stopRecording('drive_removed');
  });
  let writeQueue = writerReady.then(writeFirstFrame, removeSubscriptions);

  function removeSubscriptions(): void {
    sampleInterval.remove();
    volumeSubscription.remove();
  }

  function getElapsedMs(): number {
    return firstFrameTimeMs === null ? 0 : getCaptureTimeMs() - firstFrameTimeMs;
  }

  async function writeFirstFrame(openedOutputs: RecordingOutput[]): Promise<void> {
    outputs = openedOutputs;
    await process.wait(0);
    if (isStopping) return;
    firstFrameTimeMs = getCaptureTimeMs();
    const isClipAudibleInMicrophone = state.audioInputs.length === 1;
    const reactionPlayback =
      pipeline === 'reaction' ? { clipStartMs: 0, isClipAudibleInMicrophone } : null;
    listener.onRecordingStarted({ takeId, firstFrameTimeMs, reactionPlayback });
  }

  function queueTask(task: () => Promise<void>): void {
    writeQueue = writeQueue.then(task).catch((error: unknown) => {
      writerError ??= { code: 'ERR_WRITE_FAILED', message: String(error) };
      stopRecording('writer_failed');
    });
  }

  function queueEncoding(durationMs: number): void {
    for (const { encodeFrames } of outputs) {
      if (encodeFrames) queueTask(() => encodeFrames(durationMs));
    }
  }

  function queueWrite(durationMs: number, isFinal: boolean): void {
    const detectionLines = unsavedDetectionLines;
    unsavedDetectionLines = '';
    queuedDurationMs = durationMs;
    queueTask(async () => {
      for (const output of outputs) await output.write(durationMs, isFinal);
      if (storage.isReachable(outputUri)) savedDurationMs = durationMs;
      if (!detectionsUri) return;
      await process.commitWrite(`append ${detectionsUri}`, () => {
        disk.appendFile(detectionsUri, detectionLines);
      });
    });
  }

  function writeSample(): void {
    const { level, isCharging } = battery.status;
    if (storage.getFreeBytes(outputUri) < options.minFreeBytes) stopRecording('storage_full');
    else if (!isCharging && level !== null && level <= options.minBatteryLevel)
      stopRecording('low_battery');
    else if (state.thermalState === 'critical') stopRecording('critical_heat');
    else if (getElapsedMs() - queuedDurationMs >= options.fragmentIntervalSec * 1000) {
      queueWrite(getElapsedMs(), false);
    } else queueEncoding(getElapsedMs());
  }

  function stopRecording(stopReason: StopReason): void {
    if (isStopping) return;
    isStopping = true;
    removeSubscriptions();
    if (stopReason === 'writer_failed') {
      writerError ??= { code: 'ERR_WRITE_FAILED', message: 'Simulated writer failure' };
    } else {
      queueWrite(getElapsedMs(), true);
    }
    void writeQueue.then(async () => {
      // With no outputs, `startRecording` rejected and no event is due.
      if (outputs.length === 0) return;
      await Promise.allSettled(outputs.map((output) => output.close()));
      listener.onRecordingFinished({
        takeId,
        stopReason: writerError ? 'writer_failed' : stopReason,
        capturedDurationMs: savedDurationMs,
        areDetectionsComplete: detectionsUri !== null && savedDurationMs > 0,
        droppedFrameCount: 0,
        error: writerError,
      });
    });
  }

  return {
    takeId,
    writerReady,
    stopRecording,
    getRecordedBytes: () => disk.getSizeBytes(outputUri) ?? 0,
    addDetections({ tMs, detections }) {
      if (firstFrameTimeMs === null || isStopping || !detectionsUri) return;
      const people = detections.filter(({ kind }) => kind !== 'object');
      const frame: DetectionFrame = { tMs: tMs - firstFrameTimeMs, detections: people };
      unsavedDetectionLines += `${JSON.stringify(frame)}\n`;
    },
  };
}
