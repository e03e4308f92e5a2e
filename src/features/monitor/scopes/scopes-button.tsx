import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { type ReactElement, useState } from 'react';

import { CameraIconButton } from '@/features/camera/controls/camera-icon-button';
import { CameraRegion } from '@/features/camera/layout/camera-region';
import { useCameraState } from '@/features/camera/use-camera-state';
import { isAnyScopeEnabled } from '@/workflows/monitor/forward-scope-settings';

import { ScopesMenu } from './scopes-menu';

export function ScopesButton(): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isActive = useCameraState(({ controls }) => isAnyScopeEnabled(controls));

  return (
    <>
      <CameraRegion name="scopesButton">
        <CameraIconButton
          icon={ChartNoAxesColumn}
          label="Scopes"
          isActive={isActive}
          onPress={() => setIsMenuOpen(true)}
        />
      </CameraRegion>
      {isMenuOpen && <ScopesMenu onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
