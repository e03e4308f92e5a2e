import { useBackHandler } from '@/features/root/use-back-handler';

import { useRecorderPhase } from './use-recorder-phase';

/** Ignores Android's back gesture during a take, which leaving the app would end. */
export function RecordingBackGuard(): null {
  useBackHandler(useRecorderPhase() === 'idle' ? null : () => undefined);
  return null;
}
