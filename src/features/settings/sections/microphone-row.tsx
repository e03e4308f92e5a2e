import type { ReactElement } from 'react';

import { useIsPermissionGranted } from '@/features/onboarding/use-is-permission-granted';
import { useWorkflows } from '@/features/root/workflows-context';
import { updateSettings, useSetting } from '@/store/settings';
import type { AudioInput, AudioInputKind } from '@capture-engine/contract';

import { LinkRow } from '../rows/link-row';
import { PickerRow } from '../rows/picker-row';
import type { RowOption } from '../rows/row-option';
import { useAudioInputs } from '../use-audio-inputs';
import { useLockReason } from '../use-lock-reason';

const KIND_LABELS: Record<AudioInputKind, string> = {
  built_in: 'Built-in',
  wired: 'Wired',
  usb: 'USB',
  wireless: 'Wireless',
};

function buildOption({ id, name, kind }: AudioInput): RowOption<string | null> {
  if (kind === 'built_in') return { value: null, label: KIND_LABELS.built_in };
  return { value: id, label: name, note: KIND_LABELS[kind] };
}

export function MicrophoneRow(): ReactElement {
  const { store, permissions } = useWorkflows();
  const isGranted = useIsPermissionGranted('microphone');
  const storedInputId = useSetting('audioInputId');
  const lockReason = useLockReason();
  const inputs = useAudioInputs();

  if (!isGranted) {
    return (
      <LinkRow
        title="Microphone"
        note="Without access, takes have no sound"
        valueLabel="Allow"
        onPress={() => void permissions.requestPermission('microphone')}
      />
    );
  }

  const options = inputs?.map(buildOption) ?? [];
  const storedOption = options.find(({ value }) => value === storedInputId);
  // A phone that chooses the microphone by itself lists only that one.
  const activeOption = storedOption ?? options.find(({ value }) => value === null) ?? options[0];
  const isStoredInputMissing = inputs !== null && storedInputId !== null && !storedOption;

  return (
    <PickerRow
      title="Microphone"
      note={lockReason ?? (isStoredInputMissing ? 'The one you chose isn’t connected' : null)}
      isDisabled={lockReason !== null}
      options={options}
      value={activeOption?.value ?? null}
      footnote="Wired, USB and wireless microphones appear here when they are connected."
      onChange={(audioInputId) => updateSettings(store, { audioInputId })}
    />
  );
}
