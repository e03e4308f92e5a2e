import { MODES, type OutputKind } from './modes';
import type { Take } from '../take/take';

export function getOutputKind({ mode }: Pick<Take, 'mode'>): OutputKind {
  return mode === 'imported' ? 'video' : MODES[mode].output;
}
