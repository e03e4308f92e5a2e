import { type TapGesture, useTapGesture } from 'react-native-gesture-handler';

import { MODES } from '@/domain/modes/modes';
import { useCameraMode } from '@/features/camera/use-camera-mode';
import { useWorkflows } from '@/features/root/workflows-context';
import { useServices } from '@/services/services-context';

/** The double tap of Vlog. It is disabled in other modes, where it would delay a single tap. */
export function useFlipGesture(testID: string): TapGesture {
  const { haptics } = useServices();
  const { cameraSession } = useWorkflows();

  return useTapGesture({
    testID,
    runOnJS: true,
    enabled: MODES[useCameraMode()].flipsOnDoubleTap,
    numberOfTaps: 2,
    maxDelay: 250,
    onActivate: () => {
      haptics.playHaptic('tick');
      cameraSession.flipCamera();
    },
  });
}
