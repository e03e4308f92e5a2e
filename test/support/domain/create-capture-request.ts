import type { CaptureRequest } from '@/domain/capture-format/capture-request';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';

import { PHONES } from '../../fakes/phones/phones';

/** Defaults to Video on the main lens of the Pro phone, with Pro unlocked. */
export function createCaptureRequest(
  settings: Partial<Settings>,
  overrides: Partial<CaptureRequest> = {},
): CaptureRequest {
  return {
    mode: settings.mode ?? 'video',
    settings: { ...DEFAULT_SETTINGS, ...settings },
    capabilities: PHONES.pro.capabilities,
    isPro: true,
    lensPreference: { position: 'back', magnification: 1 },
    isMicrophoneGranted: true,
    reactionClipUri: null,
    ...overrides,
  };
}
