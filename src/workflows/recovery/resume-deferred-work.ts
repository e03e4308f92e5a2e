import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';
import { addEntitlementListener, getEntitlement } from '@/store/entitlement';
import { getPendingDeletions } from '@/store/pending-deletions';
import { findTakeIds, getTake } from '@/store/takes';
import type { Processing } from '@/workflows/processing/processing';
import { isDriveAbsent } from '@/workflows/takes/take-media';
import type { TakeRepository } from '@/workflows/takes/take-repository';

interface DeferredWorkDependencies {
  services: Pick<Services, 'files' | 'storage' | 'appState'>;
  store: AppStore;
  takeRepository: TakeRepository;
  processing: Processing;
}

/**
 * Resumes the work that waits for Pro, a drive or a writable database: now, and whenever its
 * condition may have changed. Call it once the library is recovered.
 */
export function resumeDeferredWork(dependencies: DeferredWorkDependencies): void {
  const { services, store, takeRepository, processing } = dependencies;

  function renderBlockedVerticals(): void {
    if (!getEntitlement(store).isPro) return;
    for (const takeId of findTakeIds(store, 'verticalStatus', 'blocked')) {
      void processing.requestVertical(takeId);
    }
  }

  function resumeDriveWork(): void {
    for (const takeId of findTakeIds(store, 'isWaitingForDrive', true)) {
      void isDriveAbsent(services, getTake(store, takeId)).then(async (isAbsent) => {
        if (!isAbsent) await processing.retryTake(takeId);
      });
    }
    for (const deletion of getPendingDeletions(store)) {
      if (deletion.driveBookmark !== null) void takeRepository.deleteTake(deletion);
    }
  }

  for (const deletion of getPendingDeletions(store)) {
    if (deletion.driveBookmark === null) void takeRepository.deleteTake(deletion);
  }
  renderBlockedVerticals();
  resumeDriveWork();

  addEntitlementListener(store, renderBlockedVerticals);
  services.storage.addListener('onStorageVolumeChange', resumeDriveWork);
  services.appState.addForegroundListener((isInForeground) => {
    void store.preferences.flushChanges();
    void store.library.flushChanges();
    if (isInForeground) resumeDriveWork();
  });
}
