import { type CaptureFormat, getLogGamut } from '@/domain/capture-format/capture-format';
import { getFrameSize } from '@/domain/capture-format/get-frame-size';
import { isProResCodec } from '@/domain/capture-format/is-prores-codec';
import { createTake } from '@/domain/take/create-take';
import type { Take } from '@/domain/take/take';
import { getTakeFilePath } from '@/domain/take/take-paths';
import { formatLocalDate } from '@/domain/text/format-local-date';
import { getSettings } from '@/store/settings';
import { getDestinationBookmark } from '@/workflows/storage/storage-monitor';
import type { PhotoFileType } from '@capture-engine/contract';

import type { RecorderDependencies } from './recorder-dependencies';

const PHOTO_EXTENSIONS: Record<PhotoFileType, string> = { heif: 'heic', jpeg: 'jpg' };

/** Returns the take that a capture in `format` would produce with the current settings. */
export function buildTake(
  { services, store, cameraSession, reactionClips }: RecorderDependencies,
  format: CaptureFormat,
): Take {
  const { fps, codec, colorProfile, stabilization, photo, reactionClipUri } = format.configuration;
  const { applied, controls } = cameraSession.state.getState();
  const settings = getSettings(store);
  const driveBookmark = getDestinationBookmark({ ...settings, mode: format.mode });
  const isInternal = driveBookmark === null;
  const id = services.system.createUuid();
  const createdAt = services.clock.getTimeMs();
  const extension = photo ? PHOTO_EXTENSIONS[photo.fileType] : services.files.videoExtension;
  const reactionClip = reactionClipUri === null ? null : reactionClips.state.getState().clip;
  const savesVideo = settings.savesVideosToPhotoLibrary && isInternal && !isProResCodec(codec);

  return createTake({
    id,
    mode: format.mode,
    createdAt,
    ...getFrameSize(format, controls.orientation),
    resolution: format.resolution,
    fps,
    codec,
    colorProfile,
    logGamut: getLogGamut(format),
    stabilization: applied?.stabilization ?? stabilization,
    storage: isInternal ? 'internal' : 'external',
    driveBookmark,
    sourcePath: isInternal
      ? getTakeFilePath(id, `source.${extension}`)
      : `take-${formatLocalDate(createdAt)}-${id}.${extension}`,
    rawPath: photo?.isRaw ? getTakeFilePath(id, 'source.dng') : null,
    reactionClipPath: reactionClip?.path ?? null,
    isAutoSavePending: photo !== null || savesVideo,
  });
}
