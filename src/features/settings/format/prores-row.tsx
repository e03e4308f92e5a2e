import type { ReactElement } from 'react';

import { isProResCodec } from '@/domain/capture-format/is-prores-codec';
import { CODEC_LABELS, RESOLUTION_LABELS } from '@/domain/settings/format-labels';
import { useWorkflows } from '@/features/root/workflows-context';
import type { ProResCodec } from '@capture-engine/contract';

import type { FormatRowProps } from './format-row-props';
import { PickerRow } from '../rows/picker-row';

const LEVELS: { codec: ProResCodec; note: string }[] = [
  { codec: 'prores_proxy', note: 'The smallest files, for rough cuts' },
  { codec: 'prores_lt', note: 'Lighter files that still grade well' },
  { codec: 'prores_422', note: 'The standard for editing' },
  { codec: 'prores_hq', note: 'The most detail and the largest files' },
];

export function ProResRow({ editable, getDisabledReason }: FormatRowProps): ReactElement {
  const { chooseFormat, applyChanges } = useWorkflows().settingsEditor;
  const { values, request, findUnavailableReason } = editable;
  const { resolution, fps } = values;

  const levelOptions = LEVELS.map(({ codec, note }) => ({
    value: codec,
    label: CODEC_LABELS[codec],
    note,
    requiresPro: true,
    disabledReason: getDisabledReason({ codec }),
  }));
  const isDisabled = levelOptions.every(({ disabledReason }) => disabledReason !== null);
  const needsDrive = LEVELS.some(
    ({ codec }) => findUnavailableReason({ codec, resolution, fps }) === 'destination',
  );
  const driveNote = needsDrive
    ? `Needs an external drive in ${RESOLUTION_LABELS[resolution]} at ${fps} fps`
    : null;

  return (
    <PickerRow<ProResCodec | null>
      title="ProRes"
      note={isDisabled ? levelOptions[0]?.disabledReason : driveNote}
      hasProBadge={!request.isPro}
      isDisabled={isDisabled}
      options={[{ value: null, label: 'Off' }, ...levelOptions]}
      value={isProResCodec(values.codec) ? values.codec : null}
      footnote="ProRes takes are not copied to Photos automatically."
      onChange={(codec) => {
        if (codec) chooseFormat({ codec }, 'proRes');
        else if (isProResCodec(request.settings.codec)) applyChanges({ codec: 'hevc' }, 'proRes');
      }}
    />
  );
}
