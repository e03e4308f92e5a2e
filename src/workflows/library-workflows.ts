import { createTrackCache, type TrackCache } from './analysis/track-cache';
import type { CoreDependencies } from './core-dependencies';
import type { ReactionClips } from './modes/reaction-clips';
import { startAutoSave } from './photo-library/auto-save';
import { createPhotoLibrarySaver } from './photo-library/photo-library-saver';
import { createProcessing, type Processing } from './processing/processing';
import { recoverLibrary } from './recovery/recover-library';
import { resumeDeferredWork } from './recovery/resume-deferred-work';
import { createStorageMonitor, type StorageMonitor } from './storage/storage-monitor';
import { createTakeActions, type TakeActions } from './takes/take-actions';
import { createVideoImporter } from './video-import/video-importer';

/** The workflows that store, process and export takes. */
export interface LibraryWorkflows {
  storageMonitor: StorageMonitor;
  trackCache: TrackCache;
  processing: Processing;
  takeActions: TakeActions;
  importVideo: () => Promise<string | null>;
}

/** Also starts recovery and automatic saving, which run once the library is loaded. */
export function createLibraryWorkflows(
  core: CoreDependencies,
  reactionClips: ReactionClips,
): LibraryWorkflows {
  const storageMonitor = createStorageMonitor(core);
  const trackCache = createTrackCache(core.services.files);
  const processing = createProcessing({ ...core, trackCache });
  const photoLibrarySaver = createPhotoLibrarySaver(core);
  const dependencies = { ...core, storageMonitor, processing, photoLibrarySaver };
  const takeActions = createTakeActions(dependencies);
  const { importVideo, deleteStagedVideo } = createVideoImporter(dependencies);

  async function runRecovery(): Promise<void> {
    await recoverLibrary(dependencies);
    resumeDeferredWork(dependencies);
    await reactionClips.deleteUnusedClips();
    await deleteStagedVideo();
  }

  void runRecovery();
  void startAutoSave(dependencies);

  return { storageMonitor, trackCache, processing, takeActions, importVideo };
}
