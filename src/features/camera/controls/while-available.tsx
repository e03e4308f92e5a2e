import type { ReactNode } from 'react';

import { useCameraState } from '../use-camera-state';

/** Removes `children` while a message about an interruption or a failure replaces the picture. */
export function WhileAvailable({ children }: { children: ReactNode }): ReactNode {
  const isAvailable = useCameraState(
    ({ status, interruption }) => status !== 'failed' && interruption.cameraInterruption === null,
  );
  return isAvailable ? children : null;
}
