import type { FormatValues } from '@/domain/capture-format/format-values';
import { isProResCodec } from '@/domain/capture-format/is-prores-codec';

import { CODEC_LABELS, RESOLUTION_LABELS, STABILIZATION_LABELS } from './format-labels';

const FORMAT_ROWS = [
  'openGate',
  'resolution',
  'fps',
  'proRes',
  'codec',
  'hdr',
  'log',
  'stabilization',
] as const;

export type FormatRow = (typeof FORMAT_ROWS)[number];

/** While Open Gate or ProRes is on, the row that it replaces has no value. */
const REPLACED_ROWS: Partial<Record<FormatRow, FormatRow>> = {
  openGate: 'resolution',
  proRes: 'codec',
};

function describeRows(values: FormatValues): Record<FormatRow, string | null> {
  const { resolution, fps, codec, colorProfile, stabilization } = values;
  const isOpenGate = resolution === 'full_sensor';
  return {
    openGate: isOpenGate ? 'Open Gate on' : 'Open Gate off',
    resolution: isOpenGate ? null : `resolution to ${RESOLUTION_LABELS[resolution]}`,
    fps: `frame rate to ${fps} fps`,
    proRes: isProResCodec(codec) ? `ProRes to ${CODEC_LABELS[codec]}` : 'ProRes off',
    codec: isProResCodec(codec) ? null : `codec to ${CODEC_LABELS[codec]}`,
    hdr: colorProfile === 'hdr10bit' ? 'HDR on' : 'HDR off',
    log: colorProfile === 'log' ? 'Log on' : 'Log off',
    stabilization:
      stabilization === 'off'
        ? 'stabilization off'
        : `stabilization to ${STABILIZATION_LABELS[stabilization]}`,
  };
}

/** Lists the rows besides `editedRow` whose value changed. Returns null when there are none. */
export function describeSideEffects(
  previous: FormatValues,
  current: FormatValues,
  editedRow: FormatRow | null,
): string | null {
  const previousPhrases = describeRows(previous);
  const currentPhrases = describeRows(current);
  const expectedRows = editedRow ? [editedRow, REPLACED_ROWS[editedRow]] : [];
  const phrases = FORMAT_ROWS.filter(
    (row) => !expectedRows.includes(row) && currentPhrases[row] !== previousPhrases[row],
  ).flatMap((row) => currentPhrases[row] ?? []);
  return phrases.length > 0 ? `Also changed: ${phrases.join(', ')}.` : null;
}
