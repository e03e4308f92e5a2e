import { createStore, type StoreApi } from 'zustand/vanilla';

import { getFrameSize } from '@/domain/capture-format/get-frame-size';
import { FRAME_CENTER_X } from '@/domain/crop/crop-path';
import {
  createLiveTracker,
  type LiveTracker,
  type LiveTrackingFrame,
} from '@/domain/tracking/live-tracker';
import type { TargetSelection } from '@/domain/tracking/target-selection';
import { createEmitter } from '@/lib/emitter';
import type { Services } from '@/services/services';
import type { CameraSession } from '@/workflows/camera-session/camera-session';
import type { CameraSessionState } from '@/workflows/camera-session/camera-session-state';
import type { DiagnosticsLog } from '@/workflows/diagnostics/diagnostics-log';
import type { Notices } from '@/workflows/notices/notices';
import type { NormalizedPoint, Subscription } from '@capture-engine/contract';

const EMPTY_FRAME: LiveTrackingFrame = {
  people: [],
  objectBox: null,
  cropCenterX: FRAME_CENTER_X,
  status: 'searching',
};

/** Tracks people and the chosen target in the preview. Selections carry capture-clock times. */
export interface LiveTracking {
  /** Changes at about 10 Hz: copy it to a shared value rather than rendering from it. */
  state: StoreApi<LiveTrackingFrame>;
  selectPerson: (personId: number) => void;
  /** Never rejects. */
  selectObject: (point: NormalizedPoint) => Promise<void>;
  /** Returns the user's choice with its latest box, or null for an automatic target. */
  getCurrentSelection: () => TargetSelection | null;
  addSelectionListener: (listener: (selection: TargetSelection) => void) => Subscription;
}

interface LiveTrackingDependencies {
  services: Pick<Services, 'camera'>;
  cameraSession: CameraSession;
  notices: Notices;
  diagnosticsLog: DiagnosticsLog;
}

/** Tracks stay valid for as long as this key is unchanged. Null while nothing is detected. */
function getViewKey({ status, format, controls }: CameraSessionState): string | null {
  if (status === 'stopped' || !format?.configuration.isDetectionEnabled) return null;
  const { width, height } = getFrameSize(format, controls.orientation);
  return `${format.lens.position} ${controls.orientation} ${width / height}`;
}

function getMagnification({ format, controls }: CameraSessionState): number {
  return (format?.lens.magnification ?? 1) * controls.zoomFactor;
}

export function createLiveTracking({
  services: { camera },
  cameraSession,
  notices,
  diagnosticsLog,
}: LiveTrackingDependencies): LiveTracking {
  const state = createStore(() => EMPTY_FRAME);
  const selectionEmitter = createEmitter<TargetSelection>();
  let tracker: LiveTracker | null = null;
  /** The point of the latest `startObjectTracking` that no other choice has replaced. */
  let objectPoint: NormalizedPoint | null = null;

  function publishSelection(selection: TargetSelection): void {
    state.setState(tracker?.getFrame() ?? EMPTY_FRAME);
    selectionEmitter.emitEvent(selection);
  }

  function stopObjectTracking(): void {
    if (!objectPoint) return;
    objectPoint = null;
    camera
      .stopObjectTracking()
      .catch((error: unknown) => diagnosticsLog.logError('stopObjectTracking', error));
  }

  function selectPerson(personId: number): void {
    const selection = tracker?.selectPerson(personId);
    if (!selection) return;
    stopObjectTracking();
    publishSelection(selection);
  }

  async function selectObject(point: NormalizedPoint): Promise<void> {
    objectPoint = point;
    try {
      const detection = await camera.startObjectTracking(point);
      if (tracker && objectPoint === point)
        publishSelection(tracker.selectObject(detection, point));
    } catch (error) {
      diagnosticsLog.logError('startObjectTracking', error);
      if (objectPoint !== point) return;
      notices.showNotice({
        tone: 'info',
        message: 'Couldn’t follow that. Touch and hold it again.',
      });
    }
  }

  cameraSession.state.subscribe((session, previousSession) => {
    const viewKey = getViewKey(session);
    if (viewKey === getViewKey(previousSession)) return;
    const { format, controls } = session;
    tracker =
      viewKey && format ? createLiveTracker(getFrameSize(format, controls.orientation)) : null;
    stopObjectTracking();
    state.setState(EMPTY_FRAME);
  });
  camera.addListener('onDetections', (frame) => {
    const magnification = getMagnification(cameraSession.state.getState());
    if (tracker) state.setState(tracker.trackFrame(frame, magnification));
  });
  camera.addListener('onRecordingStarted', () => tracker?.reselectAutomaticTarget());

  return {
    state,
    selectPerson,
    selectObject,
    getCurrentSelection: () => tracker?.getCurrentSelection() ?? null,
    addSelectionListener: selectionEmitter.addListener,
  };
}
