import { getWorkDirectory } from '@/domain/take/take-paths';
import { refundFollowQuota } from '@/store/follow-quota';
import { getTake } from '@/store/takes';
import { isDriveAbsent } from '@/workflows/takes/take-media';

import { getFailureMessage } from './failure-messages';
import type { ProcessingDependencies } from './processing-dependencies';

async function deleteWorkDirectory(
  { services, diagnosticsLog }: ProcessingDependencies,
  takeId: string,
): Promise<void> {
  await services.files
    .deletePath(getWorkDirectory(takeId))
    .catch((error: unknown) => diagnosticsLog.logError('deleteWorkDirectory', error));
}

export async function completeProcessing(
  dependencies: ProcessingDependencies,
  takeId: string,
): Promise<void> {
  const startTimeMs = performance.now();
  await deleteWorkDirectory(dependencies, takeId);
  await dependencies.takeRepository.saveTake(takeId, { status: 'ready', crashCount: 0 });
  const durationMs = performance.now() - startTimeMs;
  dependencies.diagnosticsLog.logStageTiming({ takeId, stage: 'finish', durationMs });
}

/** Marks the take as failed and refunds it. An absent drive only postpones its processing. */
export async function failProcessing(
  dependencies: ProcessingDependencies,
  takeId: string,
  error: unknown,
): Promise<void> {
  const { services, store, takeRepository, notices } = dependencies;
  // A drive that is removed during a job causes a generic read error, so the code is not checked.
  if (await isDriveAbsent(services, getTake(store, takeId))) {
    await takeRepository.saveTake(takeId, { status: 'ready', isWaitingForDrive: true });
    return;
  }

  await deleteWorkDirectory(dependencies, takeId);
  const take = getTake(store, takeId);
  if (!take) return;
  const errorMessage = getFailureMessage(error, take);
  const verticalStatus = take.verticalStatus === 'processing' ? 'failed' : take.verticalStatus;
  refundFollowQuota(store, takeId);
  notices.showNotice({ tone: 'warning', message: errorMessage });
  await takeRepository.saveTake(takeId, { status: 'failed', verticalStatus, errorMessage });
}
