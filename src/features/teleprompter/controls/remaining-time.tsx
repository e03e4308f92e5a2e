import type { ReactElement } from 'react';

import { computeRemainingTimeMs } from '@/domain/script-text/pace-timeline';
import { formatDuration } from '@/domain/text/format-duration';
import { AppText } from '@/ui/app-text';
import { MAX_CONTROL_FONT_SCALE } from '@/ui/theme';

import { useTeleprompterState } from '../use-teleprompter-state';

export function RemainingTime(): ReactElement {
  const label = useTeleprompterState(({ script, charOffset, speedWpm }) =>
    formatDuration(computeRemainingTimeMs(script.timeline, charOffset, speedWpm)),
  );

  return (
    <AppText
      aria-label={`${label} left to read`}
      variant="mono"
      color="textOnScrim"
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
    >
      {label}
    </AppText>
  );
}
