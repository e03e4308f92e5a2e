import { type ReactElement, useMemo, useState } from 'react';

import { createWordCounter } from '@/domain/script-text/word-counter';
import { computeReadTimeMs } from '@/domain/script-text/words';
import { formatCount } from '@/domain/text/format-count';
import { formatDuration } from '@/domain/text/format-duration';
import { AppText } from '@/ui/app-text';
import { MAX_CONTROL_FONT_SCALE, type TextVariant } from '@/ui/theme';

interface ScriptLengthProps {
  body: string;
  speedWpm: number;
  variant: TextVariant;
}

/** The word count and the read time, such as `112 words · 0:48`. */
export function ScriptLength({ body, speedWpm, variant }: ScriptLengthProps): ReactElement {
  const [countTextWords] = useState(createWordCounter);
  const wordCount = useMemo(() => countTextWords(body), [countTextWords, body]);
  const countLabel = formatCount(Math.round(wordCount), 'word', 'words');
  const timeLabel = formatDuration(computeReadTimeMs(wordCount, speedWpm));

  return (
    <AppText variant={variant} color="textSecondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
      {`${countLabel} · ${timeLabel}`}
    </AppText>
  );
}
