import type { CameraCapabilities } from '@capture-engine/contract';

import type { LensPreference } from './select-nearest-candidate';
import type { Settings } from '../settings/settings';
import type { CaptureMode } from '../take/take';

/** Everything that decides a `CaptureFormat`. */
export interface CaptureRequest {
  mode: CaptureMode;
  settings: Settings;
  capabilities: CameraCapabilities;
  isPro: boolean;
  lensPreference: LensPreference;
  isMicrophoneGranted: boolean;
  reactionClipUri: string | null;
}
