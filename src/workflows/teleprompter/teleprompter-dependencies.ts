import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';
import type { CameraSession } from '@/workflows/camera-session/camera-session';
import type { DiagnosticsLog } from '@/workflows/diagnostics/diagnostics-log';
import type { Permissions } from '@/workflows/permissions/permissions';
import type { Recorder } from '@/workflows/recording/recorder';

export interface TeleprompterDependencies {
  services: Pick<Services, 'appState' | 'display' | 'speechRecognizer' | 'system'>;
  store: AppStore;
  cameraSession: CameraSession;
  permissions: Permissions;
  recorder: Recorder;
  diagnosticsLog: DiagnosticsLog;
}
