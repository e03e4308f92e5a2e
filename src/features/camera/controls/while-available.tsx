import type { ReactNode } from 'react';

import { useIsCameraAvailable } from '../use-camera-state';

/** Removes `children` while a message about an interruption or a failure replaces the picture. */
export function WhileAvailable({ children }: { children: ReactNode }): ReactNode {
  return useIsCameraAvailable() ? children : null;
}
