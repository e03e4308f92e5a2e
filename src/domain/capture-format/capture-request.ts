import type { Settings } from '@/domain/settings/settings';
import type { CaptureMode } from '@/domain/take/take';
import type { CameraCapabilities } from '@capture-engine/contract';

import type { LensPreference } from './select-nearest-candidate';

/** The settings that affect a `CaptureFormat`. */
export const FORMAT_SETTING_KEYS = [
  'mode',
  'resolution',
  'fps',
  'codec',
  'stabilization',
  'colorProfile',
  'isOpenGate',
  'photoFileType',
  'isHighResolutionPhoto',
  'isRawPhoto',
  'slowmoFps',
  'slowmoAudio',
  'destination',
  'audioInputId',
] as const;

/** Everything that decides a `CaptureFormat`. */
export interface CaptureRequest {
  mode: CaptureMode;
  settings: Pick<Settings, (typeof FORMAT_SETTING_KEYS)[number]>;
  capabilities: CameraCapabilities;
  isPro: boolean;
  lensPreference: LensPreference;
  isMicrophoneGranted: boolean;
  reactionClipUri: string | null;
}

export function getPreferredResolution({ settings, capabilities }: CaptureRequest): 'hd' | '4k' {
  return settings.resolution ?? (capabilities.recommends4k ? '4k' : 'hd');
}
