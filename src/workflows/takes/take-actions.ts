import { getErrorCode } from '@/domain/get-error-code';
import type { Take, TakeVersion } from '@/domain/take/take';
import { createSingleFlight } from '@/lib/single-flight';
import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';
import { getTake } from '@/store/takes';
import type { DiagnosticsLog } from '@/workflows/diagnostics/diagnostics-log';
import type { Notices } from '@/workflows/notices/notices';
import type { Permissions } from '@/workflows/permissions/permissions';
import type { PhotoLibrarySaver } from '@/workflows/photo-library/photo-library-saver';
import type { Processing } from '@/workflows/processing/processing';
import type { StorageMonitor } from '@/workflows/storage/storage-monitor';

import { resolveTakeUri } from './take-media';
import type { TakeRepository } from './take-repository';

/** What the user does with a take. Only `getTakeUri` rejects; the others show a notice. */
export interface TakeActions {
  /** Rejects with `ERR_DRIVE_UNAVAILABLE` while the file's drive is absent. */
  getTakeUri: (take: Take, version: TakeVersion) => Promise<string>;
  saveToPhotoLibrary: (takeId: string, version: TakeVersion) => Promise<void>;
  shareTake: (takeId: string, version: TakeVersion) => Promise<void>;
  /** Skips a take that is being recorded. Copies in the photo library and the quota are kept. */
  deleteTakes: (takeIds: string[]) => Promise<void>;
}

interface TakeActionsDependencies {
  services: Pick<Services, 'files' | 'storage' | 'sharing' | 'haptics'>;
  store: AppStore;
  permissions: Permissions;
  processing: Processing;
  storageMonitor: StorageMonitor;
  takeRepository: TakeRepository;
  photoLibrarySaver: PhotoLibrarySaver;
  notices: Notices;
  diagnosticsLog: DiagnosticsLog;
}

export function createTakeActions(dependencies: TakeActionsDependencies): TakeActions {
  const { services, store, permissions, processing, takeRepository, notices } = dependencies;

  function reportFailure(operation: string, error: unknown, message: string): void {
    dependencies.diagnosticsLog.logError(operation, error);
    const isDriveAbsent = getErrorCode(error) === 'ERR_DRIVE_UNAVAILABLE';
    notices.showNotice({
      tone: 'warning',
      message: isDriveAbsent ? 'Connect the drive that holds this take.' : message,
    });
  }

  async function ensurePhotoLibraryAccess(): Promise<boolean> {
    const requestAccess = (): Promise<void> => permissions.requestPermission('photoLibrary');
    if (permissions.state.getState().photoLibrary === 'undetermined') await requestAccess();
    if (permissions.state.getState().photoLibrary === 'granted') return true;
    notices.showNotice({
      tone: 'warning',
      message: 'Allow access to Photos to save there',
      action: { label: 'Open Settings', onPress: () => void requestAccess() },
    });
    return false;
  }

  return {
    getTakeUri: (take, version) => resolveTakeUri(services, take, version),

    async saveToPhotoLibrary(takeId, version) {
      const take = getTake(store, takeId);
      if (!take || !(await ensurePhotoLibraryAccess())) return;
      try {
        await dependencies.photoLibrarySaver.saveVersion(take, version);
        services.haptics.playHaptic('success');
      } catch (error) {
        reportFailure(
          'saveAsset',
          error,
          'Couldn’t save to Photos. Check your storage and try again.',
        );
      }
    },

    // The system refuses a second share sheet, which a double tap would request.
    shareTake: createSingleFlight(async (takeId, version) => {
      const take = getTake(store, takeId);
      if (!take) return;
      try {
        await services.sharing.shareFile(await resolveTakeUri(services, take, version));
      } catch (error) {
        reportFailure('shareFile', error, 'Couldn’t share this take. Try again.');
      }
    }),

    async deleteTakes(takeIds) {
      const takes = takeIds
        .flatMap((takeId) => getTake(store, takeId) ?? [])
        .filter(({ status }) => status !== 'recording');
      // One transaction, so that lists sort and render once however many takes are deleted.
      const deletions = store.library.tables.transaction(() =>
        takes.map((take) => takeRepository.deleteTake(take, processing.removeTake(take.id))),
      );
      const outcomes = await Promise.all(deletions);
      if (outcomes.includes('failed')) {
        const message =
          'Some files couldn’t be deleted. The app will try again when it next opens.';
        notices.showNotice({ tone: 'warning', message });
      } else if (outcomes.includes('drive_unavailable')) {
        const message = 'The video will be deleted from the drive when you connect it.';
        notices.showNotice({ tone: 'info', message });
      }
      await dependencies.storageMonitor.refreshStatus();
    },
  };
}
