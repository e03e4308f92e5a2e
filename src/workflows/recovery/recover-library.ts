import { getProcessingFields } from '@/domain/take/get-processing-fields';
import type { Take } from '@/domain/take/take';
import { TAKES_DIRECTORY } from '@/domain/take/take-paths';
import { createTimeSlicer } from '@/lib/time-slicing';
import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';
import { restoreFollowCharge } from '@/store/follow-quota';
import { getPendingDeletions } from '@/store/pending-deletions';
import { findTakeIds, getTake, getTakeIds, insertTake } from '@/store/takes';
import type { DiagnosticsLog } from '@/workflows/diagnostics/diagnostics-log';
import type { Notices } from '@/workflows/notices/notices';
import type { Processing } from '@/workflows/processing/processing';
import { readManifest } from '@/workflows/takes/take-manifest';
import { hasRecordedMedia } from '@/workflows/takes/take-media';
import type { TakeRepository } from '@/workflows/takes/take-repository';

interface RecoveryDependencies {
  services: Pick<Services, 'files' | 'storage'>;
  store: AppStore;
  takeRepository: TakeRepository;
  processing: Processing;
  notices: Notices;
  diagnosticsLog: DiagnosticsLog;
}

/** Resolves with the ids of the rebuilt rows. A directory with no usable manifest is skipped. */
async function rebuildRows(
  { services, store, diagnosticsLog }: RecoveryDependencies,
  takeIds: string[],
): Promise<string[]> {
  const slicer = createTimeSlicer();
  const rebuiltIds: string[] = [];
  for (const takeId of takeIds) {
    if (slicer.isSliceOver()) await slicer.startNextSlice();
    try {
      const take = await readManifest(services.files, takeId);
      const isBeingDeleted = getPendingDeletions(store).some(({ id }) => id === takeId);
      if (!take || isBeingDeleted || getTake(store, takeId)) continue;
      insertTake(store, take);
      restoreFollowCharge(store, take);
      rebuiltIds.push(takeId);
    } catch (error) {
      diagnosticsLog.logError(`readManifest(${takeId})`, error);
    }
  }
  return rebuiltIds;
}

/** Resolves with null when the listing fails. */
async function listTakeDirectories(
  dependencies: RecoveryDependencies,
): Promise<Set<string> | null> {
  try {
    const names = await dependencies.services.files.listDirectory(TAKES_DIRECTORY);
    // A take's id has no dot, unlike the database files and the staging directory of imports.
    return new Set(names.filter((name) => !name.includes('.')));
  } catch (error) {
    dependencies.diagnosticsLog.logError('listTakeDirectories', error);
    return null;
  }
}

async function recoverTake(dependencies: RecoveryDependencies, take: Take): Promise<void> {
  const { services, takeRepository, notices } = dependencies;
  if (!(await hasRecordedMedia(services, take))) {
    await takeRepository.deleteTake(take);
  } else if (take.status === 'recording') {
    await takeRepository.saveTake(take.id, getProcessingFields(take));
    notices.showNotice({
      tone: 'info',
      message: 'A recording was interrupted. What was saved is in your Library.',
    });
  }
}

/**
 * Repairs what earlier processes left: missing rows, rows without media, unfinished recordings and
 * unfinished processing. Call it at launch, before any take can be added.
 */
export async function recoverLibrary(dependencies: RecoveryDependencies): Promise<void> {
  const { store, processing } = dependencies;
  await store.library.waitUntilLoaded();
  // Read before the next `await`, during which the user may start a new take.
  const earlierIds = new Set(getTakeIds(store));

  const directoryNames = await listTakeDirectories(dependencies);
  const idsWithoutDirectory = [...earlierIds].filter((id) => directoryNames?.has(id) === false);
  const idsWithoutRow = [...(directoryNames ?? [])].filter((name) => !earlierIds.has(name));
  for (const takeId of await rebuildRows(dependencies, idsWithoutRow)) earlierIds.add(takeId);

  const recordingIds = findTakeIds(store, 'status', 'recording').filter((id) => earlierIds.has(id));
  for (const takeId of new Set([...recordingIds, ...idsWithoutDirectory])) {
    const take = getTake(store, takeId);
    if (take) await recoverTake(dependencies, take);
  }
  findTakeIds(store, 'status', 'processing').forEach(processing.enqueueTake);
}
