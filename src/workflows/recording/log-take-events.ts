import type { RecordingStart, Subscription } from '@capture-engine/contract';

import type { RecorderDependencies } from './recorder-dependencies';
import { appendTakeLog, type TakeLogEntry, type TakeLogName } from '../takes/take-logs';

/** Appends the user's actions to the take's directory as they happen, timed from its first frame. */
export function logTakeEvents(
  { services, cameraSession, liveTracking, diagnosticsLog }: RecorderDependencies,
  { takeId, firstFrameTimeMs }: RecordingStart,
): Subscription[] {
  function convertToTakeTime(captureTimeMs: number): number {
    return Math.max(Math.round(captureTimeMs - firstFrameTimeMs), 0);
  }

  function appendEvent<Name extends TakeLogName>(logName: Name, event: TakeLogEntry<Name>): void {
    appendTakeLog(services.files, takeId, logName, event).catch((error: unknown) =>
      diagnosticsLog.logError(`append ${logName}`, error),
    );
  }

  const initialSelection = liveTracking.getCurrentSelection();
  if (initialSelection) appendEvent('selections', { ...initialSelection, tMs: 0, startMs: 0 });

  return [
    liveTracking.addSelectionListener((selection) =>
      appendEvent('selections', {
        ...selection,
        tMs: convertToTakeTime(selection.tMs),
        startMs: convertToTakeTime(selection.startMs),
      }),
    ),
    cameraSession.addSwitchListener(({ captureTimeMs, camera }) =>
      appendEvent('camera-switches', { tMs: convertToTakeTime(captureTimeMs), camera }),
    ),
  ];
}
