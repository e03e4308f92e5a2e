import { getErrorCode } from '@/domain/get-error-code';
import type {
  Detection,
  EngineErrorCode,
  MediaProcessorEvents,
  MediaProcessorModule,
  RenderPlan,
  VideoAnalysisOptions,
} from '@capture-engine/contract';

import { findObjectAt } from './find-object-at';
import type { MediaBackend, RenderJob } from './media-backend';
import { validateRenderPlan } from './validate-render-plan';
import { createEngineError } from '../engine-error';
import { createEventEmitter } from '../event-emitter';
import { type FakeDisk, readExistingFile } from '../fake-disk';
import type { FakeProcess } from '../fake-process';
import type { FakeStorage } from '../fake-storage';
import type { FakeAppState } from '../fake-system';

export interface FakeMediaProcessor extends MediaProcessorModule {
  /** The arguments of each `renderVideo` and `analyzeVideo` call, oldest first. */
  renderPlans: RenderPlan[];
  analyses: VideoAnalysisOptions[];
  /** Makes the next render reject at its first progress report. */
  failNextRender(code: EngineErrorCode): void;
  getRunningJobIds(): string[];
}

interface Dependencies {
  process: FakeProcess;
  disk: FakeDisk;
  media: MediaBackend;
  storage: FakeStorage;
  appState: FakeAppState;
}

/** Returns a rejection handler that gives `code` to an error that has none. */
function rethrowAs(code: EngineErrorCode): (error: unknown) => never {
  return (error) => {
    throw typeof getErrorCode(error) === 'string' ? error : createEngineError(code, String(error));
  };
}

function formatDetectionLines(
  detect: (tMs: number) => Detection[],
  durationMs: number,
  { intervalMs, detectsPeople, objectSeeds }: VideoAnalysisOptions,
): string {
  const foundSeeds = objectSeeds.filter(({ tMs, point }) => findObjectAt(detect(tMs), point));
  let lines = '';
  for (let tMs = 0; tMs < durationMs; tMs += intervalMs) {
    const tracksObject = foundSeeds.some(({ startMs, endMs }) => startMs <= tMs && tMs <= endMs);
    const detections = detect(tMs).filter(({ kind }) =>
      kind === 'object' ? tracksObject : detectsPeople,
    );
    lines += `${JSON.stringify({ tMs, detections })}\n`;
  }
  return lines;
}

export function createFakeMediaProcessor(dependencies: Dependencies): FakeMediaProcessor {
  const { process, disk, media, storage, appState } = dependencies;
  const { addListener, emit } = createEventEmitter<MediaProcessorEvents>(process);
  const jobsById = new Map<string, { failureCode: EngineErrorCode | null }>();
  const renderPlans: RenderPlan[] = [];
  const analyses: VideoAnalysisOptions[] = [];
  const renderFailureCodes: EngineErrorCode[] = [];
  const rethrowAsUnreadable = rethrowAs('ERR_MEDIA_UNREADABLE');

  appState.addForegroundListener((isInForeground) => {
    if (isInForeground) return;
    for (const job of jobsById.values()) job.failureCode ??= 'ERR_INTERRUPTED';
  });

  function readFile(uri: string): Uint8Array {
    if (storage.isReachable(uri)) return readExistingFile(disk, uri);
    throw createEngineError('ERR_FILE_NOT_FOUND', `uri=${uri} is on a disconnected drive`);
  }

  async function writeFile(uri: string, contents: string | Uint8Array): Promise<void> {
    if (storage.getFreeBytes(uri) < contents.length) {
      throw createEngineError('ERR_STORAGE_FULL', `No space is left for uri=${uri}`);
    }
    await process.commitWrite(`write ${uri}`, () => disk.writeFile(uri, contents));
  }

  async function runJob(
    jobId: string,
    failureCode: EngineErrorCode | null,
    action: (reportProgress: RenderJob['reportProgress']) => Promise<void>,
  ): Promise<void> {
    if (jobsById.has(jobId))
      throw createEngineError('ERR_INVALID_STATE', `jobId=${jobId} is in use`);
    const job = {
      failureCode: appState.isInForeground() ? failureCode : ('ERR_INTERRUPTED' as const),
    };
    jobsById.set(jobId, job);
    await action((fraction) => {
      if (job.failureCode) throw createEngineError(job.failureCode, `jobId=${jobId} ended early`);
      emit('onJobProgress', { jobId, fraction });
    })
      .catch(rethrowAs('ERR_PROCESSING_FAILED'))
      .finally(() => jobsById.delete(jobId));
  }

  return {
    addListener,
    async inspectMedia(sourceUri) {
      const bytes = readFile(sourceUri);
      const info = await media.inspectVideo(bytes).catch(rethrowAsUnreadable);
      return { ...info, sizeBytes: bytes.length };
    },
    analyzeVideo: (jobId, options) =>
      runJob(jobId, null, async (reportProgress) => {
        analyses.push(options);
        const bytes = readFile(options.sourceUri);
        const { durationMs } = await media.inspectVideo(bytes).catch(rethrowAsUnreadable);
        const detect = await media.createDetector(bytes);
        reportProgress(1);
        await writeFile(options.outputUri, formatDetectionLines(detect, durationMs, options));
      }),
    async analyzePhoto(sourceUri) {
      const detect = await media.createDetector(readFile(sourceUri)).catch(rethrowAsUnreadable);
      return detect(0).filter(({ kind }) => kind !== 'object');
    },
    renderVideo: (jobId, plan, outputUri) =>
      runJob(jobId, renderFailureCodes.shift() ?? null, async (reportProgress) => {
        renderPlans.push(plan);
        validateRenderPlan(plan);
        if (plan.colorTableUri) readFile(plan.colorTableUri);
        // A render that ends early leaves an unplayable file behind.
        await writeFile(outputUri, '');
        await writeFile(outputUri, await media.renderVideo(plan, { readFile, reportProgress }));
      }),
    async cropPhoto(sourceUri, cropRect, outputUri) {
      const image = await media.cropPhoto(readFile(sourceUri), cropRect).catch(rethrowAsUnreadable);
      await writeFile(outputUri, image.bytes);
      return { width: image.width, height: image.height };
    },
    async createThumbnail(options) {
      const sourceBytes = readFile(options.sourceUri);
      const bytes = await media.createThumbnail(sourceBytes, options).catch(rethrowAsUnreadable);
      await writeFile(options.outputUri, bytes);
    },
    cancelJob(jobId) {
      const job = jobsById.get(jobId);
      if (job) job.failureCode = 'ERR_CANCELLED';
      return Promise.resolve();
    },

    renderPlans,
    analyses,
    failNextRender: (code) => renderFailureCodes.push(code),
    getRunningJobIds: () => [...jobsById.keys()],
  };
}
