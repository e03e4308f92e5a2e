import { useMemo } from 'react';

import type { CaptureRequest } from '@/domain/capture-format/capture-request';
import { useCameraState } from '@/features/camera/use-camera-state';
import { useIsPermissionGranted } from '@/features/onboarding/use-is-permission-granted';
import { useIsPro } from '@/store/entitlement';
import { useSettings } from '@/store/settings';

/** Returns the request for the stored mode, or null until the camera has reported its formats. */
export function useCaptureRequest(): CaptureRequest | null {
  const settings = useSettings();
  const isPro = useIsPro();
  const capabilities = useCameraState((state) => state.capabilities);
  const lensPreference = useCameraState((state) => state.lensPreference);
  const reactionClipUri = useCameraState((state) => state.reactionClipUri);
  const isMicrophoneGranted = useIsPermissionGranted('microphone');

  return useMemo(
    () =>
      capabilities && {
        mode: settings.mode,
        settings,
        capabilities,
        isPro,
        lensPreference,
        reactionClipUri,
        isMicrophoneGranted,
      },
    [settings, capabilities, isPro, lensPreference, reactionClipUri, isMicrophoneGranted],
  );
}
