import { useStore } from 'zustand';

import { formatDuration } from '@/domain/text/format-duration';

import type { Playback } from './use-playback';

export function usePlaybackTimeLabel(playback: Playback): string {
  return useStore(playback.state, ({ tMs }) => formatDuration(tMs));
}
