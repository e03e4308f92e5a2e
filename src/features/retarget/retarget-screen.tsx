import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';

import { canRetarget } from '@/domain/take/can-retarget';
import { useIsLibraryLoaded, useTake } from '@/store/takes';
import { Screen } from '@/ui/screen';
import { StateMessage } from '@/ui/state-message';

import { RetargetEditor } from './retarget-editor';

interface RetargetScreenProps {
  takeId: string;
  onClose: () => void;
}

export function RetargetScreen({ takeId, onClose }: RetargetScreenProps): ReactElement {
  const take = useTake(takeId);
  const isLibraryLoaded = useIsLibraryLoaded();
  const isAvailable = take !== null && canRetarget(take);

  return (
    <Screen>
      {isAvailable && <RetargetEditor key={take.id} take={take} onClose={onClose} />}
      {!isAvailable && isLibraryLoaded && (
        <StateMessage
          icon={ScanFace}
          title="Nothing to retarget"
          text="Make this take’s vertical first."
          action={{ label: 'Back', onPress: onClose }}
        />
      )}
    </Screen>
  );
}
