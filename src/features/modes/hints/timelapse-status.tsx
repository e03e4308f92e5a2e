import Film from 'lucide-react-native/icons/film';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { computeTimelapseDurationMs } from '@/domain/modes/timelapse';
import { formatDuration } from '@/domain/text/format-duration';
import { useWorkflows } from '@/features/root/workflows-context';
import { StatusPill } from '@/ui/status-pill';

import { useTimelapseSchedule } from '../use-timelapse-schedule';

/** Shows tenths, because the length can take minutes to grow by a second. */
function formatLength(durationMs: number): string {
  return durationMs < 60_000 ? `${(durationMs / 1000).toFixed(1)} s` : formatDuration(durationMs);
}

/** The length that the timelapse would have if it stopped now. */
export function TimelapseStatus(): ReactElement {
  const { intervals } = useTimelapseSchedule();
  const elapsedMs = useStore(useWorkflows().recorder.state, (state) => state.elapsedMs);
  const length = formatLength(computeTimelapseDurationMs(intervals, elapsedMs));
  return (
    <StatusPill
      icon={Film}
      markColor="accent"
      message={`${length} of video`}
      detail="Exposure and focus locked"
    />
  );
}
