import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import { CameraIconButton } from './camera-icon-button';
import { CameraRegion } from '../layout/camera-region';

export function LibraryButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <CameraRegion name="libraryButton">
      <CameraIconButton icon={Images} label="Library" onPress={onPress} />
    </CameraRegion>
  );
}
