import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';
import type { CameraSession } from '@/workflows/camera-session/camera-session';
import type { DiagnosticsLog } from '@/workflows/diagnostics/diagnostics-log';
import type { LiveTracking } from '@/workflows/live-tracking/live-tracking';
import type { Inset } from '@/workflows/modes/inset';
import type { ReactionClips } from '@/workflows/modes/reaction-clips';
import type { Notices } from '@/workflows/notices/notices';
import type { Processing } from '@/workflows/processing/processing';
import type { SettingsEditor } from '@/workflows/settings/settings-editor';
import type { StorageMonitor } from '@/workflows/storage/storage-monitor';
import type { TakeRepository } from '@/workflows/takes/take-repository';

export interface RecorderDependencies {
  services: Services;
  store: AppStore;
  cameraSession: CameraSession;
  liveTracking: LiveTracking;
  inset: Inset;
  reactionClips: ReactionClips;
  settingsEditor: SettingsEditor;
  storageMonitor: StorageMonitor;
  processing: Processing;
  takeRepository: TakeRepository;
  notices: Notices;
  diagnosticsLog: DiagnosticsLog;
}
