import type { ReactElement } from 'react';

import { useProGate } from '@/features/pro/use-pro-gate';
import { useServices } from '@/services/services-context';
import { ToggleTrack } from '@/ui/toggle';

import type { RowLabelProps } from './row-label';
import { SettingsRow } from './settings-row';

interface ToggleRowProps extends Pick<RowLabelProps, 'title' | 'note'> {
  value: boolean;
  onChange: (value: boolean) => void;
  requiresPro?: boolean;
  /** Disables the row and replaces its note. */
  disabledReason?: string | null;
}

export function ToggleRow({
  title,
  note,
  value,
  onChange,
  requiresPro = false,
  disabledReason = null,
}: ToggleRowProps): ReactElement {
  const { haptics } = useServices();
  const { isLocked, runUnlocked } = useProGate(requiresPro);
  const isDisabled = disabledReason !== null;

  function toggleValue(): void {
    haptics.playHaptic('tick');
    runUnlocked(() => onChange(!value));
  }

  return (
    <SettingsRow
      accessibilityRole="switch"
      aria-checked={value}
      title={title}
      note={disabledReason ?? note}
      hasProBadge={isLocked}
      isDisabled={isDisabled}
      accessory={<ToggleTrack value={value} isDisabled={isDisabled} />}
      onPress={toggleValue}
    />
  );
}
