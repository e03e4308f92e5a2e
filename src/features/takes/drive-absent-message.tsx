import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';

import { StateMessage } from '@/ui/state-message';

export function DriveAbsentMessage(): ReactElement {
  return (
    <StateMessage
      icon={HardDrive}
      title="Connect the drive"
      text="This take is on an external drive. It opens as soon as you plug that in."
      textColor="textOnScrim"
    />
  );
}
