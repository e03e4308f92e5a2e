import type { ReactElement } from 'react';

import { useWorkflows } from '@/features/root/workflows-context';

import type { FormatRowProps } from './format-row-props';
import { ToggleRow } from '../rows/toggle-row';

export function ColorRows({ editable, getDisabledReason }: FormatRowProps): ReactElement {
  const { chooseFormat } = useWorkflows().settingsEditor;
  const { colorProfile } = editable.values;

  return (
    <>
      <ToggleRow
        title="10-bit HDR"
        value={colorProfile === 'hdr10bit'}
        disabledReason={getDisabledReason({ colorProfile: 'hdr10bit' })}
        onChange={(isOn) => chooseFormat({ colorProfile: isOn ? 'hdr10bit' : 'sdr' }, 'hdr')}
      />
      <ToggleRow
        title="Log"
        note={colorProfile === 'log' ? 'The preview and the vertical look normal' : null}
        requiresPro
        value={colorProfile === 'log'}
        disabledReason={getDisabledReason({ colorProfile: 'log' })}
        onChange={(isOn) => chooseFormat({ colorProfile: isOn ? 'log' : 'sdr' }, 'log')}
      />
    </>
  );
}
