import type { Take } from '@/domain/take/take';

import { MODES, type OutputKind } from './modes';

export function getOutputKind({ mode }: Pick<Take, 'mode'>): OutputKind {
  return mode === 'imported' ? 'video' : MODES[mode].output;
}
