import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import type { ReactElement } from 'react';

import { MODES } from '@/domain/modes/modes';
import { StatusPill } from '@/ui/status-pill';

import { useCameraLayout } from '../layout/use-camera-layout';
import { useCameraMode } from '../use-camera-mode';

export function UprightHint(): ReactElement | null {
  const makesVertical = MODES[useCameraMode()].vertical === 'automatic';
  const isUpright = !useCameraLayout().isLandscape;

  if (!makesVertical || !isUpright) return null;
  return (
    <StatusPill icon={RotateCwSquare} markColor="accent" message="Turn sideways to get both" />
  );
}
