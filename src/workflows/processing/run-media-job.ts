import { combineSubscriptions } from '@/lib/combine-subscriptions';
import { throwIfAborted } from '@/lib/time-slicing';
import type { Services } from '@/services/services';
import type { DiagnosticsLog } from '@/workflows/diagnostics/diagnostics-log';

/** Calls a `MediaProcessor` function with `jobId`, and resolves when that job has finished. */
export type StartMediaJob = (jobId: string) => Promise<void>;

interface MediaJobDependencies {
  services: Pick<Services, 'mediaProcessor' | 'display' | 'system'>;
  diagnosticsLog: DiagnosticsLog;
}

interface MediaJobOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Runs a `MediaProcessor` job that reports its progress and is cancelled through `signal`. */
export async function runMediaJob(
  { services, diagnosticsLog }: MediaJobDependencies,
  { signal, onProgress }: MediaJobOptions,
  startJob: StartMediaJob,
): Promise<void> {
  throwIfAborted(signal);
  const jobId = services.system.createUuid();
  const cancelJob = (): void => {
    services.mediaProcessor
      .cancelJob(jobId)
      .catch((error: unknown) => diagnosticsLog.logError('cancelJob', error));
  };
  const subscription = combineSubscriptions(
    // A locked screen would suspend the job.
    services.display.keepAwake(),
    services.mediaProcessor.addListener('onJobProgress', (progress) => {
      if (progress.jobId === jobId && !signal.aborted) onProgress(progress.fraction);
    }),
  );
  signal.addEventListener('abort', cancelJob);
  try {
    await startJob(jobId);
  } finally {
    signal.removeEventListener('abort', cancelJob);
    subscription.remove();
  }
}
