import { planTimelapseIntervals } from '@/domain/modes/timelapse';
import { useCameraState } from '@/features/camera/use-camera-state';
import { useIsPro } from '@/store/entitlement';
import { useSetting } from '@/store/settings';
import type { TimelapseInterval } from '@capture-engine/contract';

interface TimelapseSchedule {
  /** Null is Auto, which is all that the free tier has. */
  chosenIntervalMs: number | null;
  intervals: TimelapseInterval[];
}

export function useTimelapseSchedule(): TimelapseSchedule {
  const storedIntervalMs = useSetting('timelapseIntervalMs');
  const chosenIntervalMs = useIsPro() ? storedIntervalMs : null;
  const longShutterSec = useCameraState((state) => state.longShutterSec);
  return { chosenIntervalMs, intervals: planTimelapseIntervals(chosenIntervalMs, longShutterSec) };
}
