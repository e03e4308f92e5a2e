import type { ReactNode } from 'react';

import { useRecorderPhase } from '../use-recorder-phase';

/** Removes `children` from the start of a countdown until its take has finished. */
export function WhileIdle({ children }: { children: ReactNode }): ReactNode {
  return useRecorderPhase() === 'idle' ? children : null;
}
