import { useWorkflows } from '@/features/root/workflows-context';

const TOGGLED_ZOOM_FACTOR = 2;

/** Returns a function that zooms in, or resets any zoom. It is the alternative to a pinch. */
export function useToggleZoom(): () => void {
  const { cameraSession } = useWorkflows();

  return () => {
    const { zoomFactor } = cameraSession.state.getState().controls;
    cameraSession.setZoomFactor(zoomFactor > 1 ? 1 : TOGGLED_ZOOM_FACTOR);
  };
}
