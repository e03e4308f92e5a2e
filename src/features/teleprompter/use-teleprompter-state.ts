import { useStore } from 'zustand';

import type { TeleprompterState } from '@/workflows/teleprompter/teleprompter-state';

import { useWorkflows } from '../root/workflows-context';

/** Renders again only when the selected value changes. */
export function useTeleprompterState<Value>(selector: (state: TeleprompterState) => Value): Value {
  return useStore(useWorkflows().teleprompter.state, selector);
}
