import type { ReactElement } from 'react';

import type { Settings } from '@/domain/settings/settings';
import { useIsPermissionGranted } from '@/features/onboarding/use-is-permission-granted';
import { useWorkflows } from '@/features/root/workflows-context';
import { updateSettings, useSetting } from '@/store/settings';

import { DestinationRow } from './destination-row';
import { MicrophoneRow } from './microphone-row';
import { LinkRow } from '../rows/link-row';
import { SegmentedRow } from '../rows/segmented-row';
import { ToggleRow } from '../rows/toggle-row';
import { SettingsSection } from '../settings-section';
import { useLockReason } from '../use-lock-reason';

export function StorageSection(): ReactElement {
  const { store, permissions } = useWorkflows();
  const isPhotoLibraryGranted = useIsPermissionGranted('photoLibrary');
  const savesVideos = useSetting('savesVideosToPhotoLibrary');
  const slowMotionAudio = useSetting('slowmoAudio');
  const lockReason = useLockReason();

  return (
    <SettingsSection title="Storage and sound">
      <DestinationRow />
      <ToggleRow
        title="Save videos to Photos"
        note="Except ProRes and takes on a drive"
        value={savesVideos}
        onChange={(savesVideosToPhotoLibrary) =>
          updateSettings(store, { savesVideosToPhotoLibrary })
        }
      />
      {!isPhotoLibraryGranted && (
        <LinkRow
          title="Photos access"
          note="Without it, takes stay in this app"
          valueLabel="Allow"
          onPress={() => void permissions.requestPermission('photoLibrary')}
        />
      )}
      <MicrophoneRow />
      <SegmentedRow<Settings['slowmoAudio']>
        title="Slow-mo sound"
        options={[
          { value: 'slowed', label: 'Slowed', disabledReason: lockReason },
          { value: 'off', label: 'Off', disabledReason: lockReason },
        ]}
        value={slowMotionAudio}
        onChange={(slowmoAudio) => updateSettings(store, { slowmoAudio })}
      />
    </SettingsSection>
  );
}
