import { getOutputKind } from '@/domain/modes/get-output-kind';
import type { Take } from '@/domain/take/take';
import { getImageSequenceDirectory } from '@/domain/take/take-paths';
import type { Files } from '@/services/files';

/** Resolves with 0 unless the take is a timelapse that was captured as stills. */
export async function countSequenceFrames(files: Files, take: Take): Promise<number> {
  if (getOutputKind(take) !== 'timelapse') return 0;
  const fileNames = await files.listDirectory(getImageSequenceDirectory(take.id));
  return fileNames.filter((fileName) => fileName.endsWith('.jpg')).length;
}
