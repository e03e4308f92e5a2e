import type { DialKind } from '@/domain/exposure/manual-values';

export const DIAL_TITLES: Record<DialKind, string> = {
  shutter: 'Shutter',
  iso: 'ISO',
  whiteBalance: 'White balance',
  focus: 'Focus',
};
