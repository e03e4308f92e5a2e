import { useStore } from 'zustand';

import { estimateFormatBitRate } from '@/domain/capture-format/estimate-format-bit-rate';
import { computeRemainingSec } from '@/domain/take/recording-limits';
import { useCameraState } from '@/features/camera/use-camera-state';
import { useTimelapseSchedule } from '@/features/modes/use-timelapse-schedule';
import { useWorkflows } from '@/features/root/workflows-context';

/**
 * Returns the recording time that the selected destination holds, or null while it is unknown. From
 * one minute up it is rounded down to minutes, so that the caller seldom renders.
 */
export function useRemainingSec(): number | null {
  const { monitor, storageMonitor } = useWorkflows();
  const format = useCameraState((state) => state.format);
  const { chosenIntervalMs } = useTimelapseSchedule();
  const freeBytes = useStore(storageMonitor.state, (state) => state.freeBytes);

  return useStore(monitor.state, ({ measuredBitRate }) => {
    if (!format || freeBytes === null) return null;
    const bitRate = measuredBitRate ?? estimateFormatBitRate(format, chosenIntervalMs);
    const remainingSec = Math.floor(computeRemainingSec(freeBytes, bitRate));
    return remainingSec < 60 ? remainingSec : remainingSec - (remainingSec % 60);
  });
}
