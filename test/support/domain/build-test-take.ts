import { createTake } from '@/domain/take/create-take';
import type { Take } from '@/domain/take/take';

/** Returns a finished 15 s landscape 4K Follow take with no vertical, changed by `overrides`. */
export function buildTestTake(overrides: Partial<Take> = {}): Take {
  const id = overrides.id ?? 'take-1';
  return createTake({
    id,
    mode: 'follow',
    createdAt: 0,
    durationSec: 15,
    capturedDurationMs: 15_000,
    width: 3840,
    height: 2160,
    resolution: '4k',
    fps: 30,
    codec: 'hevc',
    colorProfile: 'sdr',
    logGamut: null,
    stabilization: 'standard',
    sourcePath: `takes/${id}/source.mov`,
    isSourceFinalized: true,
    status: 'ready',
    isOriginalReady: true,
    ...overrides,
  });
}
