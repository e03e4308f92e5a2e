import type { ReactElement } from 'react';

import { useCameraState } from '@/features/camera/use-camera-state';
import { useSelectableLenses } from '@/features/camera/use-selectable-lenses';
import { useToggleZoom } from '@/features/camera/use-toggle-zoom';
import { useWorkflows } from '@/features/root/workflows-context';

import { MISSING_VALUE, MonitorCell } from './monitor-cell';

/** Shows the equivalent focal length, with the zoom included. */
export function LensCell(): ReactElement {
  const { cameraSession } = useWorkflows();
  const toggleZoom = useToggleZoom();
  const lenses = useSelectableLenses();
  const lensId = useCameraState(({ format }) => format?.lens.id);
  const text = useCameraState(({ format, controls }) =>
    format ? `${Math.round(format.lens.focalLengthMm * controls.zoomFactor)}mm` : MISSING_VALUE,
  );
  const nextIndex = (lenses.findIndex(({ id }) => id === lensId) + 1) % lenses.length;
  const nextLens = lenses.length > 1 ? lenses[nextIndex] : undefined;

  function changeFocalLength(): void {
    if (nextLens) cameraSession.selectLens(nextLens);
    else toggleZoom();
  }

  return (
    <MonitorCell
      label="Lens"
      value={text}
      accessibilityHint={nextLens ? 'Selects the next lens' : 'Changes the zoom'}
      onPress={changeFocalLength}
    />
  );
}
