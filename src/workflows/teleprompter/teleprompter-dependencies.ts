import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';

import type { CameraSession } from '../camera-session/camera-session';
import type { DiagnosticsLog } from '../diagnostics/diagnostics-log';
import type { Permissions } from '../permissions/permissions';
import type { Recorder } from '../recording/recorder';

export interface TeleprompterDependencies {
  services: Pick<Services, 'appState' | 'display' | 'speechRecognizer' | 'system'>;
  store: AppStore;
  cameraSession: CameraSession;
  permissions: Permissions;
  recorder: Recorder;
  diagnosticsLog: DiagnosticsLog;
}
