import type { CaptureRequest } from '@/domain/capture-format/capture-request';
import { getEntitlement } from '@/store/entitlement';
import { getSettings } from '@/store/settings';
import type { CameraCapabilities } from '@capture-engine/contract';

import type { CameraSessionDependencies } from './camera-session-dependencies';
import type { CameraSessionState } from './camera-session-state';

/** Returns the request for the stored mode and settings. */
export function buildCaptureRequest(
  capabilities: CameraCapabilities,
  { lensPreference, reactionClipUri }: CameraSessionState,
  { store, permissions }: Pick<CameraSessionDependencies, 'store' | 'permissions'>,
): CaptureRequest {
  const settings = getSettings(store);
  return {
    mode: settings.mode,
    settings,
    capabilities,
    lensPreference,
    reactionClipUri,
    isPro: getEntitlement(store).isPro,
    isMicrophoneGranted: permissions.state.getState().microphone === 'granted',
  };
}
