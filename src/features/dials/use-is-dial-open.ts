import { useStore } from 'zustand';

import { useWorkflows } from '@/features/root/workflows-context';

export function useIsDialOpen(): boolean {
  return useStore(useWorkflows().manualControls.state, ({ openDial }) => openDial !== null);
}
