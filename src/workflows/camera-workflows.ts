import { type CameraSession, createCameraSession } from './camera-session/camera-session';
import type { CoreDependencies } from './core-dependencies';
import { createLiveTracking, type LiveTracking } from './live-tracking/live-tracking';
import { createManualControls, type ManualControls } from './manual-controls/manual-controls';
import { reportMicrophoneChanges } from './microphone/report-microphone-changes';
import { createInset, type Inset } from './modes/inset';
import { createReactionClips, type ReactionClips } from './modes/reaction-clips';
import { createMonitor, type Monitor } from './monitor/monitor';
import { createSettingsEditor, type SettingsEditor } from './settings/settings-editor';

/** The camera session, and the workflows that configure or observe it. */
export interface CameraWorkflows {
  cameraSession: CameraSession;
  manualControls: ManualControls;
  monitor: Monitor;
  liveTracking: LiveTracking;
  inset: Inset;
  reactionClips: ReactionClips;
  settingsEditor: SettingsEditor;
}

export function createCameraWorkflows(core: CoreDependencies): CameraWorkflows {
  const cameraSession = createCameraSession(core);
  const dependencies = { ...core, cameraSession };
  reportMicrophoneChanges(dependencies);

  return {
    cameraSession,
    manualControls: createManualControls(dependencies),
    monitor: createMonitor(dependencies),
    liveTracking: createLiveTracking(dependencies),
    inset: createInset(),
    reactionClips: createReactionClips(dependencies),
    settingsEditor: createSettingsEditor(dependencies),
  };
}
