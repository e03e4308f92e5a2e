import { useRecorderPhase } from './use-recorder-phase';
import { useBackHandler } from '../root/use-back-handler';

/** Ignores Android's back gesture during a take, which leaving the app would end. */
export function RecordingBackGuard(): null {
  useBackHandler(useRecorderPhase() === 'idle' ? null : () => undefined);
  return null;
}
