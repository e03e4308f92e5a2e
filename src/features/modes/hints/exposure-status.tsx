import Aperture from 'lucide-react-native/icons/aperture';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useCameraState } from '@/features/camera/use-camera-state';
import { useWorkflows } from '@/features/root/workflows-context';
import { StatusPill } from '@/ui/status-pill';

/** The time that is left of a photo's long exposure. */
export function ExposureStatus(): ReactElement {
  const shutterSec = useCameraState(({ longShutterSec }) => longShutterSec ?? 0);
  const elapsedMs = useStore(useWorkflows().recorder.state, (state) => state.elapsedMs);
  const remainingSec = Math.ceil(shutterSec - elapsedMs / 1000);
  return (
    <StatusPill
      icon={Aperture}
      markColor="accent"
      message="Hold still"
      detail={remainingSec > 0 ? `${remainingSec} s left` : 'Finishing'}
    />
  );
}
