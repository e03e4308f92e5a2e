import type { Services } from '@/services/services';
import { type AppStore, openAppStore } from '@/store/app-store';

import { createDiagnosticsLog, type DiagnosticsLog } from './diagnostics/diagnostics-log';
import { createNotices, type Notices } from './notices/notices';
import { reportStoreFailures } from './notices/report-store-failures';
import { createPermissions, type Permissions } from './permissions/permissions';
import { createTakeRepository, type TakeRepository } from './takes/take-repository';

/** What every workflow is given. Each declares the subset that it uses. */
export interface CoreDependencies {
  services: Services;
  store: AppStore;
  notices: Notices;
  diagnosticsLog: DiagnosticsLog;
  permissions: Permissions;
  takeRepository: TakeRepository;
}

export async function createCoreDependencies(services: Services): Promise<CoreDependencies> {
  const diagnosticsLog = createDiagnosticsLog(services.clock);
  const notices = createNotices();
  // Created first, so that the permissions are read while the preferences load.
  const permissions = createPermissions({ services, diagnosticsLog });
  const store = await openAppStore(services, diagnosticsLog.logError);
  const takeRepository = createTakeRepository({ services, store, diagnosticsLog });
  reportStoreFailures({ store, notices });

  return { services, store, notices, diagnosticsLog, permissions, takeRepository };
}
