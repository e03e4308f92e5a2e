import type { ReactElement } from 'react';

import { getFormatKey } from '@/domain/capture-format/capture-format';
import { STABILIZATION_LEVELS } from '@/domain/capture-format/select-nearest-candidate';
import { STABILIZATION_LABELS } from '@/domain/settings/format-labels';
import { useCameraState } from '@/features/camera/use-camera-state';
import { useWorkflows } from '@/features/root/workflows-context';
import type { Stabilization } from '@capture-engine/contract';

import type { FormatRowProps } from './format-row-props';
import { PickerRow } from '../rows/picker-row';

const LEVEL_NOTES: Record<Stabilization, string> = {
  off: 'The widest picture, for a tripod or gimbal',
  standard: 'Steadies a handheld shot',
  cinematic: 'Smoother moves, a tighter picture',
  extended: 'The smoothest and tightest, for walking',
};

export function StabilizationRow({ editable, getDisabledReason }: FormatRowProps): ReactElement {
  const { chooseFormat } = useWorkflows().settingsEditor;
  const requestedLevel = editable.values.stabilization;
  // A running camera can settle on a lower level than its format reports.
  const appliedLevel = useCameraState(({ format, applied }) =>
    format && applied && getFormatKey(format) === getFormatKey(editable.format)
      ? applied.stabilization
      : requestedLevel,
  );

  return (
    <PickerRow
      title="Stabilization"
      note={
        appliedLevel === requestedLevel
          ? null
          : `${STABILIZATION_LABELS[requestedLevel]} isn’t available in this format`
      }
      options={STABILIZATION_LEVELS.map((stabilization) => ({
        value: stabilization,
        label: STABILIZATION_LABELS[stabilization],
        note: LEVEL_NOTES[stabilization],
        disabledReason: getDisabledReason({ stabilization }),
      }))}
      value={appliedLevel}
      onChange={(stabilization) => chooseFormat({ stabilization }, 'stabilization')}
    />
  );
}
