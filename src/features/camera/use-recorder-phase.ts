import { useStore } from 'zustand';

import type { RecorderPhase } from '@/workflows/recording/recorder-state';

import { useWorkflows } from '../root/workflows-context';

export function useRecorderPhase(): RecorderPhase {
  return useStore(useWorkflows().recorder.state, ({ phase }) => phase);
}
