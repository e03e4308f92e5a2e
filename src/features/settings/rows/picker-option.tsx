import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { useProGate } from '@/features/pro/use-pro-gate';
import { useServices } from '@/services/services-context';
import { Icon } from '@/ui/icon';

import type { RowOption } from './row-option';
import { SettingsRow } from './settings-row';

interface PickerOptionProps {
  option: RowOption<unknown>;
  isSelected: boolean;
  onSelect: () => void;
  onClose: () => void;
}

export function PickerOption({
  option,
  isSelected,
  onSelect,
  onClose,
}: PickerOptionProps): ReactElement {
  const { haptics } = useServices();
  const { isLocked, runUnlocked } = useProGate(option.requiresPro ?? false);

  function selectOption(): void {
    haptics.playHaptic('tick');
    onClose();
    runUnlocked(onSelect);
  }

  return (
    <SettingsRow
      accessibilityRole="radio"
      aria-checked={isSelected}
      title={option.label}
      note={option.disabledReason ?? option.note}
      hasProBadge={isLocked}
      isDisabled={Boolean(option.disabledReason)}
      accessory={isSelected && <Icon icon={Check} color="accent" />}
      onPress={selectOption}
    />
  );
}
