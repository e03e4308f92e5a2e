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
