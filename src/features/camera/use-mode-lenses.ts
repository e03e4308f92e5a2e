import { useMemo } from 'react';

import { listModeLenses } from '@/domain/capture-format/format-groups';
import type { Lens } from '@capture-engine/contract';

import { useCameraState } from './use-camera-state';

/** Returns the lenses, on both sides of the phone, that the applied mode can use. */
export function useModeLenses(): Lens[] {
  const mode = useCameraState(({ format }) => format?.mode);
  const capabilities = useCameraState((state) => state.capabilities);
  return useMemo(
    () => (mode && capabilities ? listModeLenses(mode, capabilities) : []),
    [mode, capabilities],
  );
}
