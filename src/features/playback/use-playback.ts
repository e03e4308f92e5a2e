import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { VideoPlayerHandle } from '@/services/media-views';

interface PlaybackState {
  tMs: number;
  isPaused: boolean;
  isScrubbing: boolean;
}

/** The position and commands that a player shares with its controls, outside React state. */
export interface Playback {
  state: StoreApi<PlaybackState>;
  /** A ref callback. Every attached player follows `scrubTo`. */
  attachPlayer: (player: VideoPlayerHandle) => () => void;
  togglePause: () => void;
  /** Suspends playback at `tMs` until `endScrubbing`. */
  scrubTo: (tMs: number) => void;
  endScrubbing: () => void;
  reportTime: (tMs: number) => void;
}

function createPlayback(isPaused: boolean): Playback {
  const state = createStore<PlaybackState>(() => ({ tMs: 0, isPaused, isScrubbing: false }));
  const players = new Set<VideoPlayerHandle>();

  return {
    state,
    attachPlayer(player) {
      players.add(player);
      return () => {
        players.delete(player);
      };
    },
    togglePause: () => state.setState({ isPaused: !state.getState().isPaused }),
    scrubTo(tMs) {
      state.setState({ tMs, isScrubbing: true });
      for (const player of players) player.seekTo(tMs);
    },
    endScrubbing: () => state.setState({ isScrubbing: false }),
    reportTime(tMs) {
      if (!state.getState().isScrubbing) state.setState({ tMs });
    },
  };
}

export function usePlayback({ isInitiallyPaused = false } = {}): Playback {
  const [playback] = useState(() => createPlayback(isInitiallyPaused));
  return playback;
}
