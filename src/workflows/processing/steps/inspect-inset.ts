import { getErrorCode } from '@/domain/get-error-code';
import type { Take } from '@/domain/take/take';
import { getInsetSourcePath } from '@/domain/take/take-paths';
import type { Services } from '@/services/services';
import { isDriveAbsent, resolveSourceUri } from '@/workflows/takes/take-media';
import type { MediaInfo } from '@capture-engine/contract';

/**
 * Resolves with the recording of a Dual take's second camera, or with null when that file is
 * missing or unreadable, so that the main recording is still usable on its own.
 */
export async function inspectInset(
  services: Services,
  take: Take,
): Promise<(MediaInfo & { uri: string }) | null> {
  try {
    const sourcePath = getInsetSourcePath(take.sourcePath);
    const uri = await resolveSourceUri(services, { ...take, sourcePath });
    return { ...(await services.mediaProcessor.inspectMedia(uri)), uri };
  } catch (error) {
    const code = getErrorCode(error);
    const isFileError = code === 'ERR_MEDIA_UNREADABLE' || code === 'ERR_FILE_NOT_FOUND';
    // In the background or without its drive, a good file causes the same errors.
    const isTemporary =
      !services.appState.isInForeground() || (await isDriveAbsent(services, take));
    if (isFileError && !isTemporary) return null;
    throw error;
  }
}
