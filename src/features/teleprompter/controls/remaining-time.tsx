import type { ReactElement } from 'react';

import { computeRemainingTimeMs } from '@/domain/script-text/pace-timeline';
import { formatDuration } from '@/domain/text/format-duration';
import { ControlText } from '@/ui/control-text';

import { useTeleprompterState } from '../use-teleprompter-state';

export function RemainingTime(): ReactElement {
  const label = useTeleprompterState(({ script, charOffset, speedWpm }) =>
    formatDuration(computeRemainingTimeMs(script.timeline, charOffset, speedWpm)),
  );

  return (
    <ControlText aria-label={`${label} left to read`} variant="mono" color="textOnScrim">
      {label}
    </ControlText>
  );
}
