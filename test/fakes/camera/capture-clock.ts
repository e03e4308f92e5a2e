/** Detections and monitor values are emitted at 10 Hz. */
export const SAMPLE_INTERVAL_MS = 100;

/** Unrelated to the wall clock, so that code which confuses the two fails its tests. */
const CAPTURE_CLOCK_ORIGIN_MS = Date.UTC(2000, 0, 1);

export function getCaptureTimeMs(): number {
  return Date.now() - CAPTURE_CLOCK_ORIGIN_MS;
}
