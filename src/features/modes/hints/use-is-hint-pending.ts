import { useEffect, useState } from 'react';

import type { CaptureMode } from '@/domain/take/take';

const VISIBLE_DURATION_MS = 6000;

/** Returns true until `mode` has once been open for long enough to read its hint. */
export function useIsHintPending(mode: CaptureMode | null): boolean {
  const [seenModes, setSeenModes] = useState<CaptureMode[]>([]);
  const isPending = mode !== null && !seenModes.includes(mode);

  useEffect(() => {
    if (!isPending) return;
    const timeout = setTimeout(
      () => setSeenModes((modes) => [...modes, mode]),
      VISIBLE_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [mode, isPending]);

  return isPending;
}
