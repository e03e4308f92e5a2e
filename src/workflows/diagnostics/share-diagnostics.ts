import type { Services } from '@/services/services';
import type { Notices } from '@/workflows/notices/notices';

import {
  buildDiagnosticsReport,
  type DiagnosticsReportDependencies,
} from './build-diagnostics-report';

const REPORT_PATH = 'diagnostics.json';

interface ShareDiagnosticsDependencies extends DiagnosticsReportDependencies {
  services: Services;
  notices: Notices;
}

/** Writes the report to a local file and shows the share sheet for it. Never rejects. */
export async function shareDiagnostics(dependencies: ShareDiagnosticsDependencies): Promise<void> {
  const { services, notices, diagnosticsLog } = dependencies;
  try {
    await services.files.writeFile(REPORT_PATH, await buildDiagnosticsReport(dependencies));
    await services.sharing.shareFile(services.files.getUri(REPORT_PATH));
  } catch (error) {
    diagnosticsLog.logError('shareDiagnostics', error);
    notices.showNotice({ tone: 'warning', message: 'Couldn’t share the diagnostics; try again' });
  }
}
