import type { ReactElement } from 'react';

import { MODES } from '@/domain/modes/modes';
import { useCameraMode } from '@/features/camera/use-camera-mode';

import { InsetWindow } from './inset-window';
import { useReactionClip } from '../use-reaction-clip';

export function ModeInset(): ReactElement | null {
  const { insetSource, output } = MODES[useCameraMode()];
  const clip = useReactionClip();

  if (insetSource === null || (output === 'reaction' && !clip)) return null;
  return <InsetWindow source={insetSource} />;
}
