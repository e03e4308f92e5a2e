import { useStore } from 'zustand';

import { useWorkflows } from '../root/workflows-context';

export function useIsDialOpen(): boolean {
  return useStore(useWorkflows().manualControls.state, ({ openDial }) => openDial !== null);
}
