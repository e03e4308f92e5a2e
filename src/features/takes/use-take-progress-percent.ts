import { useStore } from 'zustand';

import { useWorkflows } from '@/features/root/workflows-context';

/** Returns the processing progress in whole percent, so that smaller changes cause no render. */
export function useTakeProgressPercent(takeId: string): number {
  return useStore(useWorkflows().processing.state, ({ progressByTakeId }) =>
    Math.floor((progressByTakeId[takeId] ?? 0) * 100),
  );
}
