import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useIsInForeground } from '@/features/root/use-is-in-foreground';
import { useServices } from '@/services/services-context';

import type { Playback } from './use-playback';

interface PlaybackVideoProps {
  /** Give the component a new `key` with each `uri`, so that it opens at the current position. */
  uri: string;
  playback: Playback;
  /** A second picture of the same playback is silent and does not report its time. */
  isSecondary?: boolean;
  onError: () => void;
}

/** Fills its parent with a video that `playback` controls. */
export function PlaybackVideo({
  uri,
  playback,
  isSecondary,
  onError,
}: PlaybackVideoProps): ReactElement {
  const { VideoPlayer } = useServices();
  const [initialTimeMs] = useState(() => playback.state.getState().tMs);
  const isSuspended = useStore(
    playback.state,
    ({ isPaused, isScrubbing }) => isPaused || isScrubbing,
  );
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const { attachPlayer, reportTime } = playback;

  return (
    <VideoPlayer
      ref={attachPlayer}
      uri={uri}
      initialTimeMs={initialTimeMs}
      isPlaying={isFocused && isInForeground && !isSuspended}
      isMuted={isSecondary}
      onTimeUpdate={isSecondary ? undefined : reportTime}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
