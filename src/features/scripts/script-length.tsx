import { type ReactElement, useMemo, useState } from 'react';

import { createWordCounter } from '@/domain/script-text/word-counter';
import { computeReadTimeMs } from '@/domain/script-text/words';
import { formatCount } from '@/domain/text/format-count';
import { formatDuration } from '@/domain/text/format-duration';
import { ControlText } from '@/ui/control-text';
import type { TextVariant } from '@/ui/theme';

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
    <ControlText variant={variant} color="textSecondary">
      {`${countLabel} · ${timeLabel}`}
    </ControlText>
  );
}
