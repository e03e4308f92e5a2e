import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';

import { MODES } from '@/domain/modes/modes';
import { CameraIconButton } from '@/features/camera/controls/camera-icon-button';
import { CameraRegion } from '@/features/camera/layout/camera-region';
import { useIsPro } from '@/store/entitlement';
import { updateSettings, useSetting } from '@/store/settings';
import { useAppStore } from '@/store/store-context';

import { useTeleprompterState } from './use-teleprompter-state';

interface TeleprompterButtonProps {
  onOpenScripts: () => void;
}

/** Turns the overlay on and off. Without Pro it opens Scripts, since writing them is free. */
export function TeleprompterButton({
  onOpenScripts,
}: TeleprompterButtonProps): ReactElement | null {
  const store = useAppStore();
  const isPro = useIsPro();
  const isEnabled = useTeleprompterState((state) => state.isEnabled);
  const mode = useSetting('mode');
  if (!MODES[mode].recordsAudio) return null;

  const toggleOverlay = (): void => updateSettings(store, { isTeleprompterVisible: !isEnabled });
  return (
    <CameraRegion name="teleprompterButton">
      <CameraIconButton
        icon={ScrollText}
        label={isPro ? 'Teleprompter' : 'Scripts'}
        isActive={isEnabled}
        onPress={isPro ? toggleOverlay : onOpenScripts}
      />
    </CameraRegion>
  );
}
