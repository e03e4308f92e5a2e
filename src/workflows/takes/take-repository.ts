import { getErrorCode } from '@/domain/get-error-code';
import type { Take } from '@/domain/take/take';
import { getInsetSourcePath, getTakeDirectory } from '@/domain/take/take-paths';
import { createSerialQueue } from '@/lib/serial-queue';
import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';
import { finishDeletion, type PendingDeletion, startDeletion } from '@/store/pending-deletions';
import { getTake, insertTake, type TakeChanges, updateTake } from '@/store/takes';
import type { DiagnosticsLog } from '@/workflows/diagnostics/diagnostics-log';

import { writeManifest } from './take-manifest';

/** Unless it is `deleted`, the deletion stays pending and recovery repeats it. */
type DeletionOutcome = 'deleted' | 'drive_unavailable' | 'failed';

/** Keeps each take's row and directory consistent. Each function resolves when it is durable. */
export interface TakeRepository {
  /**
   * Rejects when the take's directory or manifest cannot be written. It does not wait for a library
   * that is still loading: the row follows later, and so do the changes to that row.
   */
  addTake: (take: Take) => Promise<void>;
  /** Changes the row at once, and does nothing for a deleted take. It never rejects. */
  saveTake: (takeId: string, changes: TakeChanges) => Promise<void>;
  /** Removes the row at once, and the files when `filesReleased` resolves. It never rejects. */
  deleteTake: (take: PendingDeletion, filesReleased?: Promise<void>) => Promise<DeletionOutcome>;
}

interface TakeRepositoryDependencies {
  services: Pick<Services, 'files' | 'storage'>;
  store: AppStore;
  diagnosticsLog: DiagnosticsLog;
}

export function createTakeRepository(dependencies: TakeRepositoryDependencies): TakeRepository {
  const { services, store, diagnosticsLog } = dependencies;
  const { files, storage } = services;
  // The order prevents a late manifest from recreating the directory of a deleted take.
  const enqueueFileTask = createSerialQueue();
  const deferredInsertions = new Map<string, Promise<void>>();

  async function insertWhenLoaded(take: Take): Promise<void> {
    await store.library.waitUntilLoaded();
    insertTake(store, take);
    deferredInsertions.delete(take.id);
  }

  async function persistTake(takeId: string): Promise<void> {
    try {
      await enqueueFileTask(async () => {
        const take = getTake(store, takeId);
        if (take) await writeManifest(files, take);
      });
    } finally {
      await store.library.flushChanges();
    }
  }

  return {
    async addTake(take) {
      if (store.library.state.getState().loadStatus === 'loading') {
        deferredInsertions.set(take.id, insertWhenLoaded(take));
        await enqueueFileTask(() => writeManifest(files, take));
        return;
      }
      insertTake(store, take);
      await persistTake(take.id);
    },

    async saveTake(takeId, changes) {
      if (deferredInsertions.has(takeId)) await deferredInsertions.get(takeId);
      updateTake(store, takeId, changes);
      await persistTake(takeId).catch((error: unknown) =>
        diagnosticsLog.logError('writeManifest', error),
      );
    },

    async deleteTake(take, filesReleased) {
      if (deferredInsertions.has(take.id)) await deferredInsertions.get(take.id);
      startDeletion(store, take);
      // Deletion continues after a failed save, because it frees space on a full disk.
      await Promise.all([store.library.flushChanges(), filesReleased]);
      try {
        await enqueueFileTask(() => files.deletePath(getTakeDirectory(take.id)));
        if (take.driveBookmark !== null) {
          await storage.deleteExternalFile(take.driveBookmark, take.sourcePath);
          await storage.deleteExternalFile(take.driveBookmark, getInsetSourcePath(take.sourcePath));
        }
      } catch (error) {
        if (getErrorCode(error) === 'ERR_DRIVE_UNAVAILABLE') return 'drive_unavailable';
        diagnosticsLog.logError('deleteTake', error);
        return 'failed';
      }
      finishDeletion(store, take.id);
      await store.library.flushChanges();
      return 'deleted';
    },
  };
}
