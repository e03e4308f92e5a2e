import { createStore, type StoreApi } from 'zustand/vanilla';

import { TAKES_DIRECTORY } from '@/domain/take/take-paths';
import { createSerialQueue } from '@/lib/serial-queue';
import type { PickedVideo } from '@/services/media-exchange';
import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';
import { findTakeIds, getTake } from '@/store/takes';
import type { CameraSession } from '@/workflows/camera-session/camera-session';
import type { DiagnosticsLog } from '@/workflows/diagnostics/diagnostics-log';
import type { Notices } from '@/workflows/notices/notices';
import type { ImageSize } from '@capture-engine/contract';

/** Outside any take's directory, because several takes can react to one clip. */
const CLIPS_DIRECTORY = `${TAKES_DIRECTORY}/reaction-clips`;

export interface ReactionClip extends ImageSize {
  path: string;
  durationMs: number;
}

interface ReactionClipsState {
  clip: ReactionClip | null;
  isLoading: boolean;
}

/** The video that Reaction records over, and the app's copies of such videos. */
export interface ReactionClips {
  state: StoreApi<ReactionClipsState>;
  /** Shows the system picker. A cancellation or a failure keeps the current clip. Never rejects. */
  chooseClip: () => Promise<void>;
  /** Deletes the copies that neither the viewfinder nor an unfinished take needs. Never rejects. */
  deleteUnusedClips: () => Promise<void>;
}

interface ReactionClipsDependencies {
  services: Pick<Services, 'files' | 'videoPicker' | 'mediaProcessor' | 'system'>;
  store: AppStore;
  cameraSession: CameraSession;
  notices: Notices;
  diagnosticsLog: DiagnosticsLog;
}

export function createReactionClips(dependencies: ReactionClipsDependencies): ReactionClips {
  const { services, store, cameraSession, notices, diagnosticsLog } = dependencies;
  const { files } = services;
  const state = createStore<ReactionClipsState>(() => ({ clip: null, isLoading: false }));
  // The order prevents a deletion from removing a clip that is being imported.
  const enqueueFileTask = createSerialQueue();

  async function importClip({ uri, extension }: PickedVideo): Promise<void> {
    const path = `${CLIPS_DIRECTORY}/${services.system.createUuid()}.${extension}`;
    await files.importFile(uri, path);
    const reactionClipUri = files.getUri(path);
    const { width, height, durationMs } =
      await services.mediaProcessor.inspectMedia(reactionClipUri);
    state.setState({ clip: { path, width, height, durationMs } });
    cameraSession.state.setState({ reactionClipUri });
  }

  async function deleteUnreferencedFiles(): Promise<void> {
    // Without the library, it is unknown which clips its takes need.
    if (store.library.state.getState().loadStatus !== 'loaded') return;
    const usedPaths = findTakeIds(store, 'isOriginalReady', false)
      .map((takeId) => getTake(store, takeId)?.reactionClipPath)
      .concat(state.getState().clip?.path);
    for (const fileName of await files.listDirectory(CLIPS_DIRECTORY)) {
      const path = `${CLIPS_DIRECTORY}/${fileName}`;
      if (!usedPaths.includes(path)) await files.deletePath(path);
    }
  }

  function deleteUnusedClips(): Promise<void> {
    return enqueueFileTask(deleteUnreferencedFiles).catch((error: unknown) =>
      diagnosticsLog.logError('deleteUnusedClips', error),
    );
  }

  async function chooseClip(): Promise<void> {
    if (state.getState().isLoading) return;
    state.setState({ isLoading: true });
    notices.dismissTopic('import');
    try {
      const video = await services.videoPicker.pickVideo();
      if (video) await enqueueFileTask(() => importClip(video));
    } catch (error) {
      diagnosticsLog.logError('chooseClip', error);
      notices.showNotice({
        tone: 'warning',
        topic: 'import',
        message: 'Couldn’t open that video. Try another.',
      });
    }
    state.setState({ isLoading: false });
    await deleteUnusedClips();
  }

  return { state, chooseClip, deleteUnusedClips };
}
