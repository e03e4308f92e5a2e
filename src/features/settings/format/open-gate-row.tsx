import type { ReactElement } from 'react';

import { useWorkflows } from '@/features/root/workflows-context';

import type { FormatRowProps } from './format-row-props';
import { ToggleRow } from '../rows/toggle-row';

export function OpenGateRow({ editable, getDisabledReason }: FormatRowProps): ReactElement {
  const { chooseFormat, applyChanges } = useWorkflows().settingsEditor;

  function setOpenGate(isOn: boolean): void {
    if (isOn) chooseFormat({ resolution: 'full_sensor' }, 'openGate');
    else applyChanges({ isOpenGate: false }, 'openGate');
  }

  return (
    <ToggleRow
      title="Open Gate"
      note="The whole sensor, for a sharper vertical"
      requiresPro
      value={editable.values.resolution === 'full_sensor'}
      disabledReason={getDisabledReason({ resolution: 'full_sensor' })}
      onChange={setOpenGate}
    />
  );
}
