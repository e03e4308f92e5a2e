import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactElement } from 'react';

import { MODES } from '@/domain/modes/modes';
import { useWorkflows } from '@/features/root/workflows-context';
import { useServices } from '@/services/services-context';

import { CameraIconButton } from './camera-icon-button';
import { CameraRegion } from '../layout/camera-region';
import { useCameraMode } from '../use-camera-mode';
import { useModeLenses } from '../use-mode-lenses';
import { useRecorderPhase } from '../use-recorder-phase';

export function FlipButton(): ReactElement | null {
  const { haptics } = useServices();
  const { cameraSession } = useWorkflows();
  const positions = new Set(useModeLenses().map(({ position }) => position));
  const phase = useRecorderPhase();
  const { flipsOnDoubleTap } = MODES[useCameraMode()];
  const canFlip = phase === 'idle' || (phase === 'recording' && flipsOnDoubleTap);

  function flipCamera(): void {
    haptics.playHaptic('tick');
    cameraSession.flipCamera();
  }

  if (!canFlip || positions.size < 2) return null;
  return (
    <CameraRegion name="flipButton">
      <CameraIconButton icon={SwitchCamera} label="Switch camera" onPress={flipCamera} />
    </CameraRegion>
  );
}
