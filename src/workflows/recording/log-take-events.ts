import { getPlaybackSpeed } from '@/domain/modes/get-playback-speed';
import { MODES } from '@/domain/modes/modes';
import type { Take } from '@/domain/take/take';
import { combineSubscriptions } from '@/lib/combine-subscriptions';
import { appendTakeLog, type TakeLogEntry, type TakeLogName } from '@/workflows/takes/take-logs';
import type { RecordingStart, Subscription } from '@capture-engine/contract';

import type { RecorderDependencies } from './recorder-dependencies';
import { sampleInsetLayouts } from './sample-inset-layouts';

/** Appends the user's actions to the take's directory as they happen, timed from its first frame. */
export function logTakeEvents(
  dependencies: RecorderDependencies,
  take: Take,
  { takeId, firstFrameTimeMs, reactionPlayback }: RecordingStart,
): Subscription {
  const { services, cameraSession, liveTracking, diagnosticsLog } = dependencies;
  const hasInset = take.mode !== 'imported' && MODES[take.mode].insetSource !== null;

  /** Returns the time in the finished video, from which a vertical is made. */
  function convertToTakeTime(captureTimeMs: number): number {
    return Math.max(Math.round((captureTimeMs - firstFrameTimeMs) / getPlaybackSpeed(take)), 0);
  }

  function appendEvent<Name extends TakeLogName>(logName: Name, event: TakeLogEntry<Name>): void {
    appendTakeLog(services.files, takeId, logName, event).catch((error: unknown) =>
      diagnosticsLog.logError(`append ${logName}`, error),
    );
  }

  const initialSelection = liveTracking.getCurrentSelection();
  if (initialSelection) appendEvent('selections', { ...initialSelection, tMs: 0, startMs: 0 });
  if (reactionPlayback) {
    const { clipStartMs, isClipAudibleInMicrophone } = reactionPlayback;
    appendEvent('reaction-start', { tMs: Math.round(clipStartMs), isClipAudibleInMicrophone });
  }
  const subscriptions = [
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
  if (hasInset) {
    subscriptions.push(
      sampleInsetLayouts(dependencies, firstFrameTimeMs, (change) =>
        appendEvent('inset-layouts', change),
      ),
    );
  }
  return combineSubscriptions(...subscriptions);
}
