import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';

import { CameraIconButton } from './camera-icon-button';
import { CameraRegion } from '../layout/camera-region';

export function SettingsButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <CameraRegion name="settingsButton">
      <CameraIconButton icon={Settings2} label="Settings" onPress={onPress} />
    </CameraRegion>
  );
}
