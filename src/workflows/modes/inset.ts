import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_INSET_LAYOUT, NEXT_INSET_SHAPES } from '@/domain/modes/inset-geometry';
import type { InsetLayout } from '@/domain/take/take-events';
import type { NormalizedPoint } from '@capture-engine/contract';

/** The second picture of Dual and Reaction. */
export interface Inset {
  state: StoreApi<InsetLayout>;
  moveInset: (center: NormalizedPoint) => void;
  cycleShape: () => void;
}

export function createInset(): Inset {
  const state = createStore(() => DEFAULT_INSET_LAYOUT);
  return {
    state,
    moveInset: (center) => state.setState(center),
    cycleShape: () => state.setState(({ shape }) => ({ shape: NEXT_INSET_SHAPES[shape] })),
  };
}
