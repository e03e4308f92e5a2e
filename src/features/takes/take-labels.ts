import { MODES } from '@/domain/modes/modes';
import { RESOLUTION_LABELS } from '@/domain/settings/format-labels';
import type { Take } from '@/domain/take/take';
import { formatDuration } from '@/domain/text/format-duration';

export function getModeLabel({ mode }: Take): string {
  return mode === 'imported' ? 'Imported' : MODES[mode].label;
}

/** Returns a line such as `Follow · 4K 30 · 0:42` or `Photo · 12 MP`. */
export function describeTake(take: Take): string {
  const details =
    take.mode === 'photo'
      ? [`${Math.max(Math.floor((take.width * take.height) / 1_000_000), 1)} MP`]
      : [
          `${RESOLUTION_LABELS[take.resolution]} ${Math.round(take.fps)}`,
          formatDuration(take.durationSec * 1000),
        ];
  if (take.rawPath !== null) details.push('RAW');
  return [getModeLabel(take), ...details].join(' · ');
}
