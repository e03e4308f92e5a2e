import { useStore } from 'zustand';

import { useWorkflows } from '@/features/root/workflows-context';
import type { RecorderPhase } from '@/workflows/recording/recorder-state';

export function useRecorderPhase(): RecorderPhase {
  return useStore(useWorkflows().recorder.state, ({ phase }) => phase);
}
