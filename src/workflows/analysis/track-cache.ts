import type { Take } from '@/domain/take/take';
import type { TakeTracks } from '@/domain/tracking/associate-detections';
import type { Files } from '@/services/files';
import { getTakeLogPath } from '@/workflows/takes/take-logs';

import { loadTakeTracks } from './take-tracks';

/** The tracks of a long take are large, so they are released this long after their last use. */
const RETENTION_MS = 5 * 60_000;

/**
 * Holds the tracks of one take. Computing them is most of the cost of planning, and the first
 * vertical, the Retarget screen and the vertical after it all need the same ones.
 */
export interface TrackCache {
  loadTracks: (take: Take, signal: AbortSignal) => Promise<TakeTracks>;
}

export function createTrackCache(files: Files): TrackCache {
  let entry: { key: string; tracks: TakeTracks } | null = null;
  let releaseTimeout: ReturnType<typeof setTimeout> | undefined;

  function releaseEntry(): void {
    entry = null;
  }

  return {
    async loadTracks(take, signal) {
      const sizeBytes = await files.getSizeBytes(getTakeLogPath(take.id, 'detections'));
      const key = [take.id, take.durationSec, take.areDetectionsComplete, sizeBytes].join();
      const tracks =
        entry?.key === key ? entry.tracks : await loadTakeTracks({ files, take, signal });
      entry = { key, tracks };
      clearTimeout(releaseTimeout);
      releaseTimeout = setTimeout(releaseEntry, RETENTION_MS);
      return tracks;
    },
  };
}
