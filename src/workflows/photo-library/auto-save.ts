import { MIN_FREE_BYTES } from '@/domain/take/recording-limits';
import type { Take } from '@/domain/take/take';
import { createSerialQueue } from '@/lib/serial-queue';
import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';
import { getSettings } from '@/store/settings';
import { addTakeFieldListener, findTakeIds, getTake } from '@/store/takes';
import type { DiagnosticsLog } from '@/workflows/diagnostics/diagnostics-log';
import type { Notices } from '@/workflows/notices/notices';
import type { Permissions } from '@/workflows/permissions/permissions';
import type { TakeRepository } from '@/workflows/takes/take-repository';

import type { PhotoLibrarySaver } from './photo-library-saver';

interface AutoSaveDependencies {
  services: Pick<Services, 'storage' | 'appState'>;
  store: AppStore;
  permissions: Permissions;
  photoLibrarySaver: PhotoLibrarySaver;
  takeRepository: TakeRepository;
  notices: Notices;
  diagnosticsLog: DiagnosticsLog;
}

/**
 * Copies each pending original and photo copy to the photo library. Without access or free space
 * the take stays pending until a grant, a return to the foreground or a launch.
 */
export async function startAutoSave(dependencies: AutoSaveDependencies): Promise<void> {
  const { services, store, permissions, photoLibrarySaver, takeRepository } = dependencies;
  const enqueueTask = createSerialQueue();

  function canSaveTake(take: Take, freeBytes: number): boolean {
    const isEnabled = take.mode === 'photo' || getSettings(store).savesVideosToPhotoLibrary;
    const leavesSpaceToRecord = freeBytes - take.sizeBytes >= MIN_FREE_BYTES;
    return take.isOriginalReady && isEnabled && leavesSpaceToRecord;
  }

  async function savePendingVersions(takeId: string): Promise<void> {
    try {
      const { freeBytes } = await services.storage.getStorageVolumeStatus(null);
      const take = getTake(store, takeId);
      if (!take || !canSaveTake(take, freeBytes)) return;
      if (take.isAutoSavePending) await photoLibrarySaver.saveVersion(take, 'original');
      if (take.isVerticalAutoSavePending) await photoLibrarySaver.saveVersion(take, 'vertical');
    } catch (error) {
      dependencies.diagnosticsLog.logError('autoSave', error);
      if (!getTake(store, takeId) || !services.appState.isInForeground()) return;
      // Repeating a copy that the photo library refuses would repeat this notice forever.
      await takeRepository.saveTake(takeId, {
        isAutoSavePending: false,
        isVerticalAutoSavePending: false,
      });
      dependencies.notices.showNotice({
        tone: 'warning',
        message: 'Couldn’t save to Photos. The take is safe in your Library.',
      });
    }
  }

  function scheduleSave(takeId: string): void {
    const hasAccess = permissions.state.getState().photoLibrary === 'granted';
    if (hasAccess) void enqueueTask(() => savePendingVersions(takeId));
  }

  function schedulePendingSaves(): void {
    findTakeIds(store, 'isAutoSavePending', true).forEach(scheduleSave);
    findTakeIds(store, 'isVerticalAutoSavePending', true).forEach(scheduleSave);
  }

  await store.library.waitUntilLoaded();
  schedulePendingSaves();
  addTakeFieldListener(store, 'isOriginalReady', scheduleSave);
  addTakeFieldListener(store, 'isVerticalAutoSavePending', scheduleSave);
  permissions.state.subscribe((current, previous) => {
    if (current.photoLibrary !== previous.photoLibrary) schedulePendingSaves();
  });
  services.appState.addForegroundListener((isInForeground) => {
    if (isInForeground) schedulePendingSaves();
  });
}
