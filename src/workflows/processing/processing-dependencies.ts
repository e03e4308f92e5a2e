import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';
import type { TrackCache } from '@/workflows/analysis/track-cache';
import type { DiagnosticsLog } from '@/workflows/diagnostics/diagnostics-log';
import type { Notices } from '@/workflows/notices/notices';
import type { TakeRepository } from '@/workflows/takes/take-repository';

export interface ProcessingDependencies {
  services: Services;
  store: AppStore;
  trackCache: TrackCache;
  takeRepository: TakeRepository;
  notices: Notices;
  diagnosticsLog: DiagnosticsLog;
}
