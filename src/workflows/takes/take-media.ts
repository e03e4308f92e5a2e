import { getErrorCode } from '@/domain/get-error-code';
import type { Take, TakeVersion } from '@/domain/take/take';
import type { Services } from '@/services/services';

import { countSequenceFrames } from './count-sequence-frames';

type MediaServices = Pick<Services, 'files' | 'storage'>;

/** Rejects with `ERR_DRIVE_UNAVAILABLE` while the take's drive is absent. */
export async function resolveSourceUri(services: MediaServices, take: Take): Promise<string> {
  return take.driveBookmark === null
    ? services.files.getUri(take.sourcePath)
    : services.storage.resolveFileUri(take.driveBookmark, take.sourcePath, 'read');
}

/** Resolves with the file that is played, shared and saved for `version`. */
export async function resolveTakeUri(
  services: MediaServices,
  take: Take,
  version: TakeVersion,
): Promise<string> {
  const path = version === 'vertical' ? take.verticalPath : take.renderedPath;
  if (path !== null) return services.files.getUri(path);
  if (version === 'vertical') throw new Error(`takeId=${take.id} has no verticalPath`);
  return resolveSourceUri(services, take);
}

/** Resolves with false only when it is certain that nothing was recorded. */
export async function hasRecordedMedia(services: MediaServices, take: Take): Promise<boolean> {
  try {
    if ((await countSequenceFrames(services.files, take)) > 0) return true;
    if (take.driveBookmark === null) {
      return ((await services.files.getSizeBytes(take.sourcePath)) ?? 0) > 0;
    }
    await resolveSourceUri(services, take);
    return true;
  } catch (error) {
    return getErrorCode(error) !== 'ERR_FILE_NOT_FOUND';
  }
}

/** Resolves with false for a take in internal storage, and for a deleted (null) one. */
export async function isDriveAbsent(services: MediaServices, take: Take | null): Promise<boolean> {
  if (!take?.driveBookmark) return false;
  const status = await services.storage
    .getStorageVolumeStatus(take.driveBookmark)
    .catch(() => null);
  return !status?.isConnected;
}
