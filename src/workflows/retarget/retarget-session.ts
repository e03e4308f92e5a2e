import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FollowPlan } from '@/domain/crop/plan-follow';
import type { Take } from '@/domain/take/take';
import type { TakeTracks } from '@/domain/tracking/associate-detections';
import type { TargetSelection } from '@/domain/tracking/target-selection';
import type { Services } from '@/services/services';
import { trackSelectedObjects } from '@/workflows/analysis/object-tracks';
import { planTakeFollow } from '@/workflows/analysis/take-tracks';
import type { TrackCache } from '@/workflows/analysis/track-cache';
import type { DiagnosticsLog } from '@/workflows/diagnostics/diagnostics-log';
import type { Notices } from '@/workflows/notices/notices';
import type { Processing } from '@/workflows/processing/processing';
import { runMediaJob, type StartMediaJob } from '@/workflows/processing/run-media-job';
import { readTakeLog, replaceTakeLog } from '@/workflows/takes/take-logs';

export interface RetargetPreview {
  tracks: TakeTracks;
  plan: FollowPlan;
}

interface RetargetState {
  /** Null until the take's tracks are loaded. */
  preview: RetargetPreview | null;
  /** The unsaved choices that `preview` shows, in the order in which they were made. */
  draftSelections: TargetSelection[];
  isUpdating: boolean;
  /** 0 to 1 while an object is being tracked through the file. */
  objectProgress: number | null;
}

/** One visit to the Retarget screen. Nothing changes the take before `saveSelections`. */
export interface RetargetSession {
  state: StoreApi<RetargetState>;
  /** Replaces the draft and any update in progress. After a failure, the earlier preview stays. */
  previewSelections: (draftSelections: TargetSelection[]) => Promise<void>;
  cancelUpdate: () => void;
  /** Stores the draft and starts the render. Resolves with whether it succeeded. */
  saveSelections: () => Promise<boolean>;
}

interface RetargetDependencies {
  services: Services;
  processing: Processing;
  trackCache: TrackCache;
  notices: Notices;
  diagnosticsLog: DiagnosticsLog;
}

const IDLE_FIELDS = { isUpdating: false, objectProgress: null };

export function createRetargetSession(
  dependencies: RetargetDependencies,
  take: Take,
): RetargetSession {
  const { services, processing, trackCache, notices, diagnosticsLog } = dependencies;
  const { files } = services;
  const state = createStore<RetargetState>(() => ({
    preview: null,
    draftSelections: [],
    isUpdating: true,
    objectProgress: null,
  }));
  let updateController = new AbortController();

  function reportFailure(operation: string, error: unknown, message: string): void {
    diagnosticsLog.logError(operation, error);
    notices.showNotice({ tone: 'warning', message });
  }

  function runObjectJob(startJob: StartMediaJob, signal: AbortSignal): Promise<void> {
    const onProgress = (objectProgress: number): void => state.setState({ objectProgress });
    if (!signal.aborted) onProgress(0);
    return runMediaJob(dependencies, { signal, onProgress }, startJob);
  }

  /** Omits the selections of an earlier Retarget that was abandoned before its render finished. */
  async function readSavedSelections(): Promise<TargetSelection[]> {
    const selections = await readTakeLog(files, take.id, 'selections');
    const count = take.verticalStatus === 'ready' ? take.renderedSelectionCount : null;
    return selections.slice(0, count ?? selections.length);
  }

  async function buildPreview(
    draftSelections: TargetSelection[],
    signal: AbortSignal,
  ): Promise<RetargetPreview> {
    const tracks = state.getState().preview?.tracks ?? (await trackCache.loadTracks(take, signal));
    const selections = [...(await readSavedSelections()), ...draftSelections];
    await trackSelectedObjects(
      { services, take, runMediaJob: (startJob) => runObjectJob(startJob, signal) },
      selections,
    );
    return { tracks, plan: await planTakeFollow({ files, take, signal }, tracks, selections) };
  }

  function cancelUpdate(): void {
    updateController.abort();
    state.setState(IDLE_FIELDS);
  }

  async function previewSelections(draftSelections: TargetSelection[]): Promise<void> {
    updateController.abort();
    updateController = new AbortController();
    const { signal } = updateController;
    state.setState({ isUpdating: true, objectProgress: null });
    try {
      const preview = await buildPreview(draftSelections, signal);
      if (!signal.aborted) state.setState({ ...IDLE_FIELDS, preview, draftSelections });
    } catch (error) {
      if (signal.aborted) return;
      state.setState(IDLE_FIELDS);
      reportFailure('previewSelections', error, 'Couldn’t update the preview. Try again.');
    }
  }

  async function saveSelections(): Promise<boolean> {
    const { draftSelections } = state.getState();
    if (draftSelections.length === 0) return true;
    state.setState({ isUpdating: true });
    try {
      const selections = [...(await readSavedSelections()), ...draftSelections];
      await replaceTakeLog(files, take.id, 'selections', selections);
    } catch (error) {
      state.setState(IDLE_FIELDS);
      reportFailure('saveSelections', error, 'Couldn’t save. Free up some space and try again.');
      return false;
    }
    await processing.requestVertical(take.id);
    return true;
  }

  return { state, previewSelections, cancelUpdate, saveSelections };
}
