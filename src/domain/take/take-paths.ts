/** Holds the library database and one directory for each take. Device backups omit it. */
export const TAKES_DIRECTORY = 'takes';

/** The JSON Lines files of a take. */
export type TakeLogName =
  'detections' | 'selections' | 'camera-switches' | 'inset-layouts' | 'track-samples' | 'crop-path';

export function getTakeDirectory(takeId: string): string {
  return `${TAKES_DIRECTORY}/${takeId}`;
}

export function getTakeFilePath(takeId: string, fileName: string): string {
  return `${getTakeDirectory(takeId)}/${fileName}`;
}

export function getTakeLogPath(takeId: string, logName: TakeLogName): string {
  return getTakeFilePath(takeId, `${logName}.jsonl`);
}

/** Holds unverified output and the renderer's segments. It is deleted when processing ends. */
export function getWorkDirectory(takeId: string): string {
  return getTakeFilePath(takeId, 'work');
}
