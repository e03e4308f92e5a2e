import type { CropKeyframe } from '@/domain/crop/crop-path';
import type {
  CameraSwitch,
  InsetLayoutChange,
  ReactionClipStart,
  TimelapseIntervalChange,
} from '@/domain/take/take-events';
import { getTakeFilePath } from '@/domain/take/take-paths';
import type { TargetSelection } from '@/domain/tracking/target-selection';
import type { TrackSample } from '@/domain/tracking/track-samples';
import type { Files } from '@/services/files';
import type { DetectionFrame } from '@capture-engine/contract';

import { appendJsonLine, readJsonLines, writeJsonLines } from './json-lines';

/** The track of one selected object. */
export type ObjectLogName = `object-${string}`;

/** The JSON Lines files in a take's directory, and the entry that each holds. */
interface TakeLogEntries {
  detections: DetectionFrame;
  [logName: ObjectLogName]: DetectionFrame;
  selections: TargetSelection;
  'camera-switches': CameraSwitch;
  'inset-layouts': InsetLayoutChange;
  'reaction-start': ReactionClipStart;
  'timelapse-intervals': TimelapseIntervalChange;
  'track-samples': TrackSample;
  'crop-path': CropKeyframe;
}

export type TakeLogName = keyof TakeLogEntries;
export type TakeLogEntry<Name extends TakeLogName> = TakeLogEntries[Name];

function isObject(value: unknown): boolean {
  return typeof value === 'object' && value !== null;
}

/** Checks what readers dereference. Tracking discards invalid numbers by itself. */
function hasEntryShape(logName: TakeLogName, record: Record<string, unknown>): boolean {
  const { tMs, detections, box } = record;
  if (typeof tMs !== 'number') return false;
  if (logName === 'detections' || logName.startsWith('object-')) {
    return Array.isArray(detections) && detections.every(isObject);
  }
  return logName !== 'selections' || isObject(box);
}

export function getTakeLogPath(takeId: string, logName: TakeLogName): string {
  return getTakeFilePath(takeId, `${logName}.jsonl`);
}

export function appendTakeLog<Name extends TakeLogName>(
  files: Files,
  takeId: string,
  logName: Name,
  entry: TakeLogEntry<Name>,
): Promise<void> {
  return appendJsonLine(files, getTakeLogPath(takeId, logName), entry);
}

/** What the camera wrote is never replaced. */
export function replaceTakeLog<Name extends 'selections' | 'track-samples' | 'crop-path'>(
  files: Files,
  takeId: string,
  logName: Name,
  entries: TakeLogEntry<Name>[],
  signal?: AbortSignal,
): Promise<void> {
  return writeJsonLines(files, getTakeLogPath(takeId, logName), entries, signal);
}

export function readTakeLog<Name extends TakeLogName>(
  files: Files,
  takeId: string,
  logName: Name,
  signal?: AbortSignal,
): Promise<TakeLogEntry<Name>[]> {
  const isEntry = (record: object): record is TakeLogEntry<Name> =>
    hasEntryShape(logName, record as Record<string, unknown>);
  return readJsonLines(files, getTakeLogPath(takeId, logName), isEntry, signal);
}
