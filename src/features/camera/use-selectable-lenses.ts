import { resolveSwitchedFormat } from '@/domain/capture-format/resolve-switched-format';
import type { Lens } from '@capture-engine/contract';

import { useCameraState } from './use-camera-state';
import { useModeLenses } from './use-mode-lenses';
import { useRecorderPhase } from './use-recorder-phase';

/**
 * Returns the lenses on the active side of the phone, widest first. During a take, only those on
 * which it can continue.
 */
export function useSelectableLenses(): Lens[] {
  const isIdle = useRecorderPhase() === 'idle';
  const modeLenses = useModeLenses();
  const format = useCameraState((state) => state.format);
  if (!format) return [];

  return modeLenses
    .filter(({ position }) => position === format.lens.position)
    .filter((lens) => isIdle || lens.id === format.lens.id || resolveSwitchedFormat(format, lens))
    .sort((first, second) => first.magnification - second.magnification);
}
