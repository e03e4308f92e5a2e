import { useEffect, useEffectEvent } from 'react';

import { computeHorizonDegrees } from '@/domain/orientation/resolve-orientation';
import { useCameraState } from '@/features/camera/use-camera-state';
import { useServices } from '@/services/services-context';

/** Reports the result of `computeHorizonDegrees` at 30 Hz while the viewfinder is visible. */
export function useHorizonListener(listener: (horizonDegrees: number | null) => void): void {
  const { motion } = useServices();
  const isVisible = useCameraState((state) => state.isVisible);
  const orientation = useCameraState(({ controls }) => controls.orientation);
  const reportHorizon = useEffectEvent(listener);

  useEffect(() => {
    if (!isVisible) return;
    const subscription = motion.addGravityListener((gravity) =>
      reportHorizon(computeHorizonDegrees(gravity, orientation)),
    );
    return () => subscription.remove();
  }, [isVisible, motion, orientation]);
}
