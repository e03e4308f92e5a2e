import { throwIfAborted } from '@/lib/time-slicing';

import type { ProcessingDependencies } from './processing-state';

interface MediaJobOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Runs a `MediaProcessor` job that reports its progress and is cancelled through `signal`. */
export async function runMediaJob(
  { services, diagnosticsLog }: Pick<ProcessingDependencies, 'services' | 'diagnosticsLog'>,
  { signal, onProgress }: MediaJobOptions,
  startJob: (jobId: string) => Promise<void>,
): Promise<void> {
  throwIfAborted(signal);
  const jobId = services.system.createUuid();
  const cancelJob = (): void => {
    services.mediaProcessor
      .cancelJob(jobId)
      .catch((error: unknown) => diagnosticsLog.logError('cancelJob', error));
  };
  const subscriptions = [
    // A locked screen would suspend the job.
    services.display.keepAwake(),
    services.mediaProcessor.addListener('onJobProgress', (progress) => {
      if (progress.jobId === jobId && !signal.aborted) onProgress(progress.fraction);
    }),
  ];
  signal.addEventListener('abort', cancelJob);
  try {
    await startJob(jobId);
  } finally {
    signal.removeEventListener('abort', cancelJob);
    for (const subscription of subscriptions) subscription.remove();
  }
}
