import { useStore } from 'zustand';

import { useWorkflows } from '@/features/root/workflows-context';
import type { TeleprompterState } from '@/workflows/teleprompter/teleprompter-state';

/** Renders again only when the selected value changes. */
export function useTeleprompterState<Value>(selector: (state: TeleprompterState) => Value): Value {
  return useStore(useWorkflows().teleprompter.state, selector);
}
