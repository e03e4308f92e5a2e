import type { ReactElement } from 'react';

import { MODES } from '@/domain/modes/modes';
import { MutedBadge } from '@/features/onboarding/muted-badge';

import { useCameraMode } from '../use-camera-mode';
import { useCameraState } from '../use-camera-state';

/** The muted badge, in the modes that are expected to have sound. */
export function SoundBadge(): ReactElement | null {
  const { recordsAudio } = MODES[useCameraMode()];
  const isAudioLost = useCameraState(({ interruption }) => interruption.isAudioInterrupted);
  return recordsAudio ? <MutedBadge isAudioLost={isAudioLost} /> : null;
}
