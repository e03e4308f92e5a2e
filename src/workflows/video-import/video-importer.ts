import { getErrorCode } from '@/domain/get-error-code';
import { createImportedTake } from '@/domain/take/create-imported-take';
import { getProcessingFields } from '@/domain/take/get-processing-fields';
import { getTakeFilePath, TAKES_DIRECTORY } from '@/domain/take/take-paths';
import { createSerialQueue } from '@/lib/serial-queue';
import type { Services } from '@/services/services';
import type { DiagnosticsLog } from '@/workflows/diagnostics/diagnostics-log';
import type { Notices } from '@/workflows/notices/notices';
import type { Processing } from '@/workflows/processing/processing';
import type { TakeRepository } from '@/workflows/takes/take-repository';
import type { MediaInfo } from '@capture-engine/contract';

/** Holds the picked video until it is accepted. The dot distinguishes it from a take's directory. */
const STAGING_DIRECTORY = `${TAKES_DIRECTORY}/import.tmp`;

const PORTRAIT_MESSAGE = 'This video is already vertical. Choose a horizontal one.';
const UNREADABLE_MESSAGE =
  'This video can’t be read. It may be damaged, or in a format this phone can’t play.';
const COPY_FAILED_MESSAGE = 'Couldn’t copy this video. Check your storage and try again.';

/** Neither function rejects. */
interface VideoImporter {
  /** Adds a video from the system picker as a take. Resolves with its id, or else with null. */
  importVideo: () => Promise<string | null>;
  /** Deletes the copy that a process left when it ended during an import. */
  deleteStagedVideo: () => Promise<void>;
}

interface VideoImporterDependencies {
  services: Pick<Services, 'files' | 'videoPicker' | 'mediaProcessor' | 'clock' | 'system'>;
  takeRepository: TakeRepository;
  processing: Processing;
  notices: Notices;
  diagnosticsLog: DiagnosticsLog;
}

async function addImportedTake(
  { services, takeRepository, processing }: VideoImporterDependencies,
  fileName: string,
  media: MediaInfo,
): Promise<string> {
  const id = services.system.createUuid();
  const sourcePath = getTakeFilePath(id, fileName);
  const take = createImportedTake({ id, createdAt: services.clock.getTimeMs(), sourcePath }, media);
  try {
    // The row precedes the media, as in a recording, so that recovery handles a crash in between.
    await takeRepository.addTake(take);
    await services.files.moveFile(`${STAGING_DIRECTORY}/${fileName}`, sourcePath);
  } catch (error) {
    await takeRepository.deleteTake(take);
    throw error;
  }
  await takeRepository.saveTake(id, getProcessingFields(take));
  processing.enqueueTake(id);
  return id;
}

async function deleteStagedVideo({
  services,
  diagnosticsLog,
}: VideoImporterDependencies): Promise<void> {
  await services.files
    .deletePath(STAGING_DIRECTORY)
    .catch((error: unknown) => diagnosticsLog.logError('deleteStagedVideo', error));
}

async function importVideo(dependencies: VideoImporterDependencies): Promise<string | null> {
  const { services, notices, diagnosticsLog } = dependencies;
  const { files } = services;
  notices.dismissTopic('import');
  try {
    const pickedVideo = await services.videoPicker.pickVideo();
    if (!pickedVideo) return null;
    const fileName = `source.${pickedVideo.extension}`;
    const stagedPath = `${STAGING_DIRECTORY}/${fileName}`;
    await files.importFile(pickedVideo.uri, stagedPath);
    const media = await services.mediaProcessor.inspectMedia(files.getUri(stagedPath));
    if (media.width >= media.height) return await addImportedTake(dependencies, fileName, media);
    notices.showNotice({ tone: 'warning', topic: 'import', message: PORTRAIT_MESSAGE });
  } catch (error) {
    diagnosticsLog.logError('importVideo', error);
    const isUnreadable = getErrorCode(error) === 'ERR_MEDIA_UNREADABLE';
    notices.showNotice({
      tone: 'warning',
      topic: 'import',
      message: isUnreadable ? UNREADABLE_MESSAGE : COPY_FAILED_MESSAGE,
    });
  } finally {
    await deleteStagedVideo(dependencies);
  }
  return null;
}

export function createVideoImporter(dependencies: VideoImporterDependencies): VideoImporter {
  // Imports share `STAGING_DIRECTORY`, so they run one at a time.
  const enqueueTask = createSerialQueue();
  return {
    importVideo: () => enqueueTask(() => importVideo(dependencies)),
    deleteStagedVideo: () => enqueueTask(() => deleteStagedVideo(dependencies)),
  };
}
