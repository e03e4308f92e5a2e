import type { ReactElement } from 'react';

import { MODES } from '@/domain/modes/modes';
import type { StorageDestination } from '@/domain/take/take';
import { formatSize } from '@/domain/text/format-size';
import { useWorkflows } from '@/features/root/workflows-context';
import { useSettings } from '@/store/settings';
import type { StorageVolumeStatus } from '@capture-engine/contract';

import { PickerRow } from '../rows/picker-row';
import type { RowOption } from '../rows/row-option';
import { useLockReason } from '../use-lock-reason';
import { useVolumeStatus } from '../use-volume-status';

type DestinationChoice = StorageDestination | 'new_drive';

function describeVolume(status: StorageVolumeStatus | null): string | undefined {
  if (!status) return undefined;
  return status.isConnected ? `${formatSize(status.freeBytes)} free` : 'Not connected';
}

export function DestinationRow(): ReactElement {
  const { settingsEditor } = useWorkflows();
  const { mode, destination, driveBookmark, driveName } = useSettings();
  const lockReason = useLockReason();
  const phoneNote = describeVolume(useVolumeStatus(null));
  const driveNote = describeVolume(useVolumeStatus(driveBookmark));
  const externalNote = MODES[mode].supportsDrive
    ? driveNote
    : `${MODES[mode].label} saves to this phone`;

  const options: RowOption<DestinationChoice>[] = [
    { value: 'internal', label: 'This phone', note: phoneNote },
    ...(driveBookmark
      ? [{ value: 'external' as const, label: driveName ?? 'Drive', note: driveNote }]
      : []),
    {
      value: 'new_drive',
      label: driveBookmark ? 'Another drive…' : 'External drive…',
      note: 'Connect a USB-C drive, then choose a folder on it',
    },
  ];

  function selectDestination(choice: DestinationChoice): void {
    if (choice === 'new_drive') void settingsEditor.pickDrive();
    else settingsEditor.applyChanges({ destination: choice }, null);
  }

  return (
    <PickerRow
      title="Record to"
      note={lockReason ?? (destination === 'external' ? externalNote : null)}
      isDisabled={lockReason !== null}
      options={options}
      value={destination}
      onChange={selectDestination}
    />
  );
}
