import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';

import { useWorkflows } from '@/features/root/workflows-context';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { StateMessage } from '@/ui/state-message';

export function CameraDeniedScreen({ onOpenLibrary }: { onOpenLibrary: () => void }): ReactElement {
  const { permissions } = useWorkflows();

  return (
    <Screen>
      <StateMessage
        icon={CameraOff}
        iconColor="warning"
        title="Camera access is off"
        text="Turn on Camera in Settings to start filming. What you record stays on your phone."
        action={{
          label: 'Open Settings',
          onPress: () => void permissions.requestPermission('camera'),
        }}
      >
        <Button label="Library" variant="text" size="compact" onPress={onOpenLibrary} />
      </StateMessage>
    </Screen>
  );
}
