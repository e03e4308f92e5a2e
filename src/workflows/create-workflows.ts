import { createSingleFlight } from '@/lib/single-flight';
import type { Services } from '@/services/services';
import { type AppStore, openAppStore } from '@/store/app-store';
import type { Subscription } from '@capture-engine/contract';

import { createTrackCache, type TrackCache } from './analysis/track-cache';
import { type CameraSession, createCameraSession } from './camera-session/camera-session';
import { createDiagnosticsLog, type DiagnosticsLog } from './diagnostics/diagnostics-log';
import { shareDiagnostics } from './diagnostics/share-diagnostics';
import { createEntitlement, type EntitlementWorkflow } from './entitlement/entitlement';
import { captureHardwareButtons } from './hardware-buttons/capture-hardware-buttons';
import { createLiveTracking, type LiveTracking } from './live-tracking/live-tracking';
import { createManualControls, type ManualControls } from './manual-controls/manual-controls';
import { reportMicrophoneChanges } from './microphone/report-microphone-changes';
import { createInset, type Inset } from './modes/inset';
import { createReactionClips, type ReactionClips } from './modes/reaction-clips';
import { createMonitor, type Monitor } from './monitor/monitor';
import { createNotices, type Notices } from './notices/notices';
import { reportStoreFailures } from './notices/report-store-failures';
import { createPermissions, type Permissions } from './permissions/permissions';
import { startAutoSave } from './photo-library/auto-save';
import { createPhotoLibrarySaver } from './photo-library/photo-library-saver';
import { createProcessing, type Processing } from './processing/processing';
import { createRecorder, type Recorder } from './recording/recorder';
import { recoverLibrary } from './recovery/recover-library';
import { resumeDeferredWork } from './recovery/resume-deferred-work';
import { createScriptDeleter, type ScriptDeleter } from './scripts/script-deleter';
import { createSettingsEditor, type SettingsEditor } from './settings/settings-editor';
import { createStorageMonitor, type StorageMonitor } from './storage/storage-monitor';
import { createTakeActions, type TakeActions } from './takes/take-actions';
import { createTakeRepository } from './takes/take-repository';
import { createTeleprompter, type Teleprompter } from './teleprompter/teleprompter';
import { createVideoImporter } from './video-import/video-importer';

/** The app's long-running logic. It lives as long as the process, whatever screen is shown. */
export interface Workflows {
  store: AppStore;
  notices: Notices;
  diagnosticsLog: DiagnosticsLog;
  permissions: Permissions;
  entitlement: EntitlementWorkflow;
  cameraSession: CameraSession;
  manualControls: ManualControls;
  monitor: Monitor;
  liveTracking: LiveTracking;
  inset: Inset;
  reactionClips: ReactionClips;
  storageMonitor: StorageMonitor;
  recorder: Recorder;
  captureHardwareButtons: () => Subscription;
  processing: Processing;
  trackCache: TrackCache;
  takeActions: TakeActions;
  importVideo: () => Promise<string | null>;
  settingsEditor: SettingsEditor;
  shareDiagnostics: () => Promise<void>;
  scriptDeleter: ScriptDeleter;
  teleprompter: Teleprompter;
}

/** Resolves when the preferences are loaded. The library loads and recovers in the background. */
export async function createWorkflows(services: Services): Promise<Workflows> {
  const diagnosticsLog = createDiagnosticsLog(services.clock);
  const notices = createNotices();
  const permissions = createPermissions({ services, diagnosticsLog });
  const store = await openAppStore(services, diagnosticsLog.logError);
  const takeRepository = createTakeRepository({ services, store, diagnosticsLog });
  const common = { services, store, notices, diagnosticsLog, permissions, takeRepository };

  const cameraSession = createCameraSession(common);
  const manualControls = createManualControls({ ...common, cameraSession });
  const monitor = createMonitor({ ...common, cameraSession });
  const liveTracking = createLiveTracking({ ...common, cameraSession });
  const inset = createInset();
  const reactionClips = createReactionClips({ ...common, cameraSession });
  const storageMonitor = createStorageMonitor(common);
  const trackCache = createTrackCache(services.files);
  const processing = createProcessing({ ...common, trackCache });
  const settingsEditor = createSettingsEditor({ ...common, cameraSession });
  const recorder = createRecorder({
    ...common,
    settingsEditor,
    cameraSession,
    liveTracking,
    inset,
    reactionClips,
    storageMonitor,
    processing,
  });
  const scriptDeleter = createScriptDeleter(common);
  const teleprompter = createTeleprompter({ ...common, cameraSession, recorder });
  const entitlement = createEntitlement({ ...common, recorder });
  const photoLibrarySaver = createPhotoLibrarySaver(common);
  const takeActions = createTakeActions({
    ...common,
    processing,
    storageMonitor,
    photoLibrarySaver,
  });
  const videoImporter = createVideoImporter({ ...common, processing });

  reportStoreFailures(common);
  reportMicrophoneChanges({ ...common, cameraSession });
  void recoverLibrary({ ...common, processing })
    .then(() => resumeDeferredWork({ ...common, processing }))
    .then(reactionClips.deleteUnusedClips)
    .then(videoImporter.deleteStagedVideo);
  void startAutoSave({ ...common, photoLibrarySaver });

  return {
    store,
    notices,
    diagnosticsLog,
    permissions,
    entitlement,
    cameraSession,
    manualControls,
    monitor,
    liveTracking,
    inset,
    reactionClips,
    storageMonitor,
    recorder,
    captureHardwareButtons: () => captureHardwareButtons({ ...common, cameraSession, recorder }),
    processing,
    trackCache,
    takeActions,
    importVideo: videoImporter.importVideo,
    settingsEditor,
    shareDiagnostics: createSingleFlight(() => shareDiagnostics({ ...common, cameraSession })),
    scriptDeleter,
    teleprompter,
  };
}
