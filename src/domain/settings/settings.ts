import type { CaptureMode, StorageDestination } from '@/domain/take/take';
import type {
  ColorProfile,
  PhotoFileType,
  Stabilization,
  VideoCodec,
} from '@capture-engine/contract';

/** The user's choices. `resolveCaptureFormat` reduces them to what the phone and the tier allow. */
export interface Settings {
  hasCompletedOnboarding: boolean;
  isPhotosHintDismissed: boolean;
  mode: CaptureMode;

  /** Null until the user chooses; the phone's recommendation applies. */
  resolution: 'hd' | '4k' | null;
  fps: number;
  codec: VideoCodec;
  stabilization: Stabilization;
  colorProfile: ColorProfile;
  isOpenGate: boolean;
  photoFileType: PhotoFileType;
  isHighResolutionPhoto: boolean;
  isRawPhoto: boolean;
  slowmoFps: 120 | 240;
  slowmoAudio: 'slowed' | 'off';
  /** Null is the Auto interval. */
  timelapseIntervalMs: number | null;
  selfTimerSec: 0 | 3 | 5 | 10;

  destination: StorageDestination;
  driveBookmark: string | null;
  driveName: string | null;
  savesVideosToPhotoLibrary: boolean;
  /** Null is the built-in microphone. */
  audioInputId: string | null;
  volumeAction: 'shoot' | 'zoom';

  isGlassEnabled: boolean;
  isGridVisible: boolean;
  isLevelVisible: boolean;
  isPeakingEnabled: boolean;
  isZebraEnabled: boolean;
  isHistogramEnabled: boolean;
  shutterUnit: 'fraction' | 'degrees';

  isTeleprompterVisible: boolean;
  activeScriptId: string | null;
  teleprompterMode: 'fixed' | 'voice';
  /** In points. */
  teleprompterFontSize: number;
  countdownSec: 3 | 5 | 10;
}

export const DEFAULT_SETTINGS: Settings = {
  hasCompletedOnboarding: false,
  isPhotosHintDismissed: false,
  mode: 'follow',
  resolution: null,
  fps: 30,
  codec: 'hevc',
  stabilization: 'standard',
  colorProfile: 'sdr',
  isOpenGate: false,
  photoFileType: 'heif',
  isHighResolutionPhoto: false,
  isRawPhoto: false,
  slowmoFps: 120,
  slowmoAudio: 'slowed',
  timelapseIntervalMs: null,
  selfTimerSec: 0,
  destination: 'internal',
  driveBookmark: null,
  driveName: null,
  savesVideosToPhotoLibrary: true,
  audioInputId: null,
  volumeAction: 'shoot',
  isGlassEnabled: false,
  isGridVisible: false,
  isLevelVisible: false,
  isPeakingEnabled: false,
  isZebraEnabled: false,
  isHistogramEnabled: false,
  shutterUnit: 'fraction',
  isTeleprompterVisible: false,
  activeScriptId: null,
  teleprompterMode: 'fixed',
  teleprompterFontSize: 24,
  countdownSec: 3,
};
