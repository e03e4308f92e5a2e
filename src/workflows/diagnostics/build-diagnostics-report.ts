import { FORMAT_SETTING_KEYS } from '@/domain/capture-format/capture-request';
import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';
import { getEntitlement } from '@/store/entitlement';
import { getSettings } from '@/store/settings';
import type { CameraSession } from '@/workflows/camera-session/camera-session';

import type { DiagnosticsLog } from './diagnostics-log';
import { redactMessage } from './redact-message';

export interface DiagnosticsReportDependencies {
  services: Pick<Services, 'camera' | 'clock' | 'system'>;
  store: AppStore;
  cameraSession: CameraSession;
  diagnosticsLog: DiagnosticsLog;
}

function redactValue(key: string, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  // The id of a microphone contains its name or its hardware address.
  return key === 'audioInputId' ? '<id>' : redactMessage(value);
}

/** Resolves with a JSON text that holds no script, transcript, file name or device name. */
export async function buildDiagnosticsReport(
  dependencies: DiagnosticsReportDependencies,
): Promise<string> {
  const { services, store, cameraSession, diagnosticsLog } = dependencies;
  const { logLines, ...device } = await services.camera.getDiagnostics();
  const { capabilities, format, applied, rejectedFormatKeys } = cameraSession.state.getState();
  const settings = getSettings(store);

  const report = {
    appVersion: services.system.appVersion,
    createdAt: new Date(services.clock.getTimeMs()).toISOString(),
    ...device,
    isPro: getEntitlement(store).isPro,
    settings: Object.fromEntries(FORMAT_SETTING_KEYS.map((key) => [key, settings[key]])),
    requestedConfiguration: format?.configuration ?? null,
    appliedConfiguration: applied,
    rejectedConfigurationCount: rejectedFormatKeys.length,
    ...diagnosticsLog.getEntries(),
    cameraLogLines: logLines,
    capabilities,
  };
  return JSON.stringify(report, redactValue, 2);
}
