import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';
import type { DiagnosticsLog } from '@/workflows/diagnostics/diagnostics-log';
import type { Notices } from '@/workflows/notices/notices';
import type { Permissions } from '@/workflows/permissions/permissions';

export interface CameraSessionDependencies {
  services: Pick<Services, 'camera' | 'files' | 'motion' | 'display' | 'appState'>;
  store: AppStore;
  permissions: Permissions;
  notices: Notices;
  diagnosticsLog: DiagnosticsLog;
}
