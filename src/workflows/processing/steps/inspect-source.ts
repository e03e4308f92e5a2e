import { getOutputKind } from '@/domain/modes/get-output-kind';
import { TIMELAPSE_PLAYBACK_FPS } from '@/domain/modes/timelapse';
import type { Take } from '@/domain/take/take';
import type { Services } from '@/services/services';
import type { TakeChanges } from '@/store/takes';
import { countSequenceFrames } from '@/workflows/takes/count-sequence-frames';
import { resolveSourceUri } from '@/workflows/takes/take-media';
import type { MediaInfo } from '@capture-engine/contract';

import { inspectInset } from './inspect-inset';

async function inspectPhoto({ files }: Services, take: Take): Promise<TakeChanges> {
  const photoBytes = (await files.getSizeBytes(take.sourcePath)) ?? 0;
  const rawBytes = take.rawPath === null ? null : await files.getSizeBytes(take.rawPath);
  // A crash can come between the writes of the two files.
  return rawBytes ? { sizeBytes: photoBytes + rawBytes } : { sizeBytes: photoBytes, rawPath: null };
}

async function inspectRecordings(services: Services, take: Take): Promise<MediaInfo> {
  const source = await services.mediaProcessor.inspectMedia(await resolveSourceUri(services, take));
  const inset = getOutputKind(take) === 'dual' ? await inspectInset(services, take) : null;
  if (!inset) return source;
  return {
    ...source,
    // After a crash, one file can have a fragment more than the other.
    durationMs: take.isSourceFinalized
      ? source.durationMs
      : Math.min(source.durationMs, inset.durationMs),
    sizeBytes: source.sizeBytes + inset.sizeBytes,
  };
}

async function inspectVideo(services: Services, take: Take): Promise<TakeChanges> {
  const { durationMs, width, height, sizeBytes } = await inspectRecordings(services, take);
  const capturedDurationMs = take.isSourceFinalized ? take.capturedDurationMs : durationMs;
  return { durationSec: durationMs / 1000, capturedDurationMs, width, height, sizeBytes };
}

/** Resolves with the fields of `take` that are read from its captured files. */
export async function inspectSource(services: Services, take: Take): Promise<TakeChanges> {
  if (getOutputKind(take) === 'photo') return inspectPhoto(services, take);
  const frameCount = await countSequenceFrames(services.files, take);
  if (frameCount === 0) return inspectVideo(services, take);
  // The last image of an interrupted sequence may be truncated.
  const usableCount = take.isSourceFinalized ? frameCount : Math.max(frameCount - 1, 1);
  return { durationSec: usableCount / TIMELAPSE_PLAYBACK_FPS };
}
