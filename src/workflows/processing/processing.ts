import type { CropPath } from '@/domain/crop/crop-path';
import { getProcessingFields } from '@/domain/take/get-processing-fields';
import type { Take } from '@/domain/take/take';
import { getVerticalPolicy } from '@/domain/take/vertical-policy';
import { createSerialQueue } from '@/lib/serial-queue';
import { refundFollowQuota } from '@/store/follow-quota';
import { getTake, type TakeChanges } from '@/store/takes';
import { readTakeLog } from '@/workflows/takes/take-logs';
import type { Subscription } from '@capture-engine/contract';

import type { ProcessingDependencies } from './processing-dependencies';
import { completeProcessing } from './processing-outcomes';
import { createProcessingQueue } from './processing-queue';
import { createProcessingStore, type ProcessingStore } from './processing-state';
import { watchPowerLimit } from './watch-power-limit';

/** Turns recorded takes into finished ones. A command resolves when it is saved, and never rejects. */
export interface Processing {
  state: ProcessingStore;
  /** Renders the vertical from the take's current selections, replacing any existing one. */
  requestVertical: (takeId: string) => Promise<void>;
  /** Restarts a take that has failed or that waits for its drive. */
  retryTake: (takeId: string) => Promise<void>;
  /** Abandons and refunds an unfinished vertical. An earlier vertical is kept. */
  cancelVertical: (takeId: string) => Promise<void>;
  /** Available before the render ends. Null when the take has no vertical, or a blocked one. */
  loadCropPath: (takeId: string) => Promise<CropPath | null>;
  /** Queues a take whose saved `status` is `processing`. */
  enqueueTake: (takeId: string) => void;
  /** Resolves when processing no longer uses the take's files. */
  removeTake: (takeId: string) => Promise<void>;
  /** Releases the codecs for a recording until the subscription is removed. */
  pauseProcessing: () => Subscription;
}

export function createProcessing(dependencies: ProcessingDependencies): Processing {
  const { services, store, takeRepository, diagnosticsLog } = dependencies;
  const state = createProcessingStore();
  const queue = createProcessingQueue(dependencies, state);
  const enqueueCommand = createSerialQueue();

  /** Stops the take's job first, so that no step changes the take while `execute` does. */
  function runCommand(
    takeId: string,
    isApplicable: (take: Take) => boolean,
    execute: (take: Take) => Promise<void>,
  ): Promise<void> {
    return enqueueCommand(async () => {
      const take = getTake(store, takeId);
      if (!take || !isApplicable(take)) return;
      await queue.removeJob(takeId);
      const stoppedTake = getTake(store, takeId);
      if (stoppedTake) await execute(stoppedTake);
      if (getTake(store, takeId)?.status === 'processing') queue.addJob(takeId);
    });
  }

  function restartTake(take: Take, changes?: TakeChanges): Promise<void> {
    return takeRepository.saveTake(take.id, { ...getProcessingFields(take), ...changes });
  }

  async function discardRender(take: Take): Promise<void> {
    refundFollowQuota(store, take.id);
    await takeRepository.saveTake(take.id, {
      status: 'processing',
      verticalStatus: take.verticalPath === null ? 'none' : 'ready',
      errorMessage: null,
    });
    if (take.isOriginalReady) await completeProcessing(dependencies, take.id);
  }

  async function loadCropPath(takeId: string): Promise<CropPath | null> {
    const verticalStatus = getTake(store, takeId)?.verticalStatus ?? 'none';
    if (verticalStatus === 'none' || verticalStatus === 'blocked') return null;
    try {
      const cropPath = await readTakeLog(services.files, takeId, 'crop-path');
      return cropPath.length > 0 ? cropPath : null;
    } catch (error) {
      diagnosticsLog.logError('loadCropPath', error);
      return null;
    }
  }

  watchPowerLimit(dependencies, state);

  return {
    state,
    requestVertical: (takeId) =>
      runCommand(
        takeId,
        (take) => take.status !== 'recording' && getVerticalPolicy(take) !== 'never',
        (take) => restartTake(take, { verticalStatus: 'processing' }),
      ),
    retryTake: (takeId) =>
      runCommand(takeId, (take) => take.status === 'failed' || take.isWaitingForDrive, restartTake),
    cancelVertical: (takeId) =>
      runCommand(
        takeId,
        ({ verticalStatus }) => verticalStatus !== 'none' && verticalStatus !== 'ready',
        discardRender,
      ),
    loadCropPath,
    enqueueTake: queue.addJob,
    removeTake: queue.removeJob,
    pauseProcessing: queue.pauseQueue,
  };
}
