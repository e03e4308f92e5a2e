import type { Subscription } from '@capture-engine/contract';

/** Reports the whole seconds since the call, once each second. Late timers cause no drift. */
export function startSecondsTimer(onTick: (elapsedSec: number) => void): Subscription {
  const startTimeMs = performance.now();
  let timeout = setTimeout(reportTick, 1000);

  function reportTick(): void {
    const elapsedMs = performance.now() - startTimeMs;
    const elapsedSec = Math.round(elapsedMs / 1000);
    timeout = setTimeout(reportTick, (elapsedSec + 1) * 1000 - elapsedMs);
    onTick(elapsedSec);
  }

  return { remove: () => clearTimeout(timeout) };
}

/** Calls `onTick` each second while any time remains, and `onEnd` after `durationSec`. */
export function startCountdown(
  durationSec: number,
  { onTick, onEnd }: { onTick: (remainingSec: number) => void; onEnd: () => void },
): Subscription {
  const timer = startSecondsTimer((elapsedSec) => {
    if (elapsedSec < durationSec) {
      onTick(durationSec - elapsedSec);
    } else {
      timer.remove();
      onEnd();
    }
  });
  return timer;
}

export function startInterval(onTick: () => void, intervalMs: number): Subscription {
  const interval = setInterval(onTick, intervalMs);
  return { remove: () => clearInterval(interval) };
}
