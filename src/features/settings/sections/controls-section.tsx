import type { ReactElement } from 'react';

import type { Settings } from '@/domain/settings/settings';
import { useCameraState } from '@/features/camera/use-camera-state';
import { updateSettings, useSetting } from '@/store/settings';
import { useAppStore } from '@/store/store-context';

import { LinkRow } from '../rows/link-row';
import type { RowOption } from '../rows/row-option';
import { SegmentedRow } from '../rows/segmented-row';
import { ToggleRow } from '../rows/toggle-row';
import { SettingsSection } from '../settings-section';

const VOLUME_OPTIONS: RowOption<Settings['volumeAction']>[] = [
  { value: 'shoot', label: 'Shoot' },
  { value: 'zoom', label: 'Zoom' },
];
const CAMERA_BUTTON_NOTE =
  'A camera button, if your phone has one, zooms out too: the phone reports it as volume down.';

export function ControlsSection({ onOpenScripts }: { onOpenScripts: () => void }): ReactElement {
  const store = useAppStore();
  const volumeAction = useSetting('volumeAction');
  const isGlassEnabled = useSetting('isGlassEnabled');
  const isCameraButtonVolumeDown = useCameraState(
    ({ capabilities }) => capabilities?.reportsCameraButtonAsVolumeDown,
  );

  return (
    <SettingsSection title="Controls">
      <SegmentedRow
        title="Volume buttons"
        note={volumeAction === 'zoom' && isCameraButtonVolumeDown ? CAMERA_BUTTON_NOTE : null}
        options={VOLUME_OPTIONS}
        value={volumeAction}
        onChange={(action) => updateSettings(store, { volumeAction: action })}
      />
      <ToggleRow
        title="Glass look"
        note="Translucent controls over the picture"
        value={isGlassEnabled}
        onChange={(isOn) => updateSettings(store, { isGlassEnabled: isOn })}
      />
      <LinkRow title="Scripts" note="For the teleprompter" onPress={onOpenScripts} />
    </SettingsSection>
  );
}
