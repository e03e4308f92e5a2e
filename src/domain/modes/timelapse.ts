import type { FrameThinning, TimelapseInterval } from '@capture-engine/contract';

export const TIMELAPSE_PLAYBACK_FPS = 30;
export const TIMELAPSE_INTERVAL_CHOICES_MS = [1000, 2000, 5000, 10_000, 30_000, 60_000];

const AUTO_SWITCH_TIME_MS = 600_000;
const AUTO_LATE_INTERVAL_MS = 2000;
/** Each divides `AUTO_LATE_INTERVAL_MS`, so that thinning gives an even speed. */
const AUTO_EARLY_INTERVALS_MS = [500, 1000];

/** Returns the capture schedule. A null `chosenIntervalMs` is Auto. No interval is below the shutter time. */
export function planTimelapseIntervals(
  chosenIntervalMs: number | null,
  longShutterSec: number | null,
): TimelapseInterval[] {
  const shutterMs = (longShutterSec ?? 0) * 1000;
  const earlyIntervalMs = AUTO_EARLY_INTERVALS_MS.find((intervalMs) => intervalMs >= shutterMs);
  if (chosenIntervalMs === null && earlyIntervalMs !== undefined) {
    return [
      { fromMs: 0, intervalMs: earlyIntervalMs },
      { fromMs: AUTO_SWITCH_TIME_MS, intervalMs: AUTO_LATE_INTERVAL_MS },
    ];
  }
  const intervalMs = Math.max(chosenIntervalMs ?? AUTO_LATE_INTERVAL_MS, shutterMs);
  return [{ fromMs: 0, intervalMs }];
}

/** Returns the playing time of a timelapse that stops after `elapsedMs`, once it is thinned. */
export function computeTimelapseDurationMs(
  intervals: TimelapseInterval[],
  elapsedMs: number,
): number {
  const startedIntervals = intervals.filter(({ fromMs }) => fromMs <= elapsedMs);
  const intervalMs = Math.max(...startedIntervals.map((interval) => interval.intervalMs));
  return (Math.ceil(elapsedMs / intervalMs) * 1000) / TIMELAPSE_PLAYBACK_FPS;
}

/** Returns the thinning that evens out a change of interval, or null when the source ends before one. */
export function computeTimelapseThinning(
  [early, late]: TimelapseInterval[],
  sourceDurationMs: number,
): FrameThinning | null {
  if (!early || !late) return null;
  const untilMs = ((late.fromMs / early.intervalMs) * 1000) / TIMELAPSE_PLAYBACK_FPS;
  if (sourceDurationMs <= untilMs) return null;
  return { untilMs, frameStride: late.intervalMs / early.intervalMs };
}
