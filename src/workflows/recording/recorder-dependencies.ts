import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';

import type { CameraSession } from '../camera-session/camera-session';
import type { DiagnosticsLog } from '../diagnostics/diagnostics-log';
import type { LiveTracking } from '../live-tracking/live-tracking';
import type { Inset } from '../modes/inset';
import type { ReactionClips } from '../modes/reaction-clips';
import type { Notices } from '../notices/notices';
import type { Processing } from '../processing/processing';
import type { SettingsEditor } from '../settings/settings-editor';
import type { StorageMonitor } from '../storage/storage-monitor';
import type { TakeRepository } from '../takes/take-repository';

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
