/** Holds the library database and one directory for each take. Device backups omit it. */
export const TAKES_DIRECTORY = 'takes';

export function getTakeDirectory(takeId: string): string {
  return `${TAKES_DIRECTORY}/${takeId}`;
}

export function getTakeFilePath(takeId: string, fileName: string): string {
  return `${getTakeDirectory(takeId)}/${fileName}`;
}

/** Holds unverified output and the renderer's segments. It is deleted when processing ends. */
export function getWorkDirectory(takeId: string): string {
  return getTakeFilePath(takeId, 'work');
}

/** Holds the JPEG files of a timelapse, on a platform that captures stills. */
export function getImageSequenceDirectory(takeId: string): string {
  return getTakeFilePath(takeId, 'frames');
}

/** Returns the path of a Dual take's second recording, which is beside `sourcePath`. */
export function getInsetSourcePath(sourcePath: string): string {
  return sourcePath.replace(/(\.\w+)?$/, '-inset$1');
}
