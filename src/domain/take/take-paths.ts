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
