import { type PinchGesture, usePinchGesture } from 'react-native-gesture-handler';

import { useWorkflows } from '@/features/root/workflows-context';

export function useZoomGesture(): PinchGesture {
  const { cameraSession } = useWorkflows();
  return usePinchGesture({
    testID: 'zoom-pinch',
    runOnJS: true,
    onUpdate: ({ scaleChange }) => {
      cameraSession.setZoomFactor(cameraSession.state.getState().controls.zoomFactor * scaleChange);
    },
  });
}
