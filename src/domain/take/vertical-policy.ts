import { MODES } from '@/domain/modes/modes';

import type { Take } from './take';

/** Returns when the take gets a person-following vertical video. An upright take needs none. */
export function getVerticalPolicy(
  take: Pick<Take, 'mode' | 'width' | 'height'>,
): 'automatic' | 'on_request' | 'never' {
  if (take.width < take.height) return 'never';
  return take.mode === 'imported' ? 'on_request' : MODES[take.mode].vertical;
}
