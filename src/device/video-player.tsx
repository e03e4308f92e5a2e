import { useEventListener } from 'expo';
import { type VideoPlayer as NativePlayer, useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useImperativeHandle } from 'react';

import type { VideoPlayerProps } from '@/services/media-views';

import { appState } from './app-state';

const TIME_UPDATE_INTERVAL_SEC = 1 / 30;

function seekPlayer(player: NativePlayer, tMs: number): void {
  player.currentTime = tMs / 1000;
}

function SingleSourcePlayer({
  ref,
  uri,
  isPlaying,
  isMuted = false,
  initialTimeMs = 0,
  style,
  onTimeUpdate,
  onError,
}: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.muted = isMuted;
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    // In this mode a paused player never activates the audio session that the camera records with.
    newPlayer.audioMixingMode = 'auto';
    // AirPlay would replace the picture that the crop preview is drawn from.
    newPlayer.allowsExternalPlayback = false;
    seekPlayer(newPlayer, initialTimeMs);
  });

  useImperativeHandle(ref, () => ({ seekTo: (tMs) => seekPlayer(player, tMs) }), [player]);
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    // On Android this event also fires while the player is paused.
    if (isPlaying) onTimeUpdate?.(currentTime * 1000);
  });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError?.();
  });

  useEffect(() => {
    if (!isPlaying) {
      player.pause();
      return;
    }
    player.play();
    // The native player pauses itself in the background.
    const subscription = appState.addForegroundListener((isInForeground) => {
      if (isInForeground) player.play();
    });
    return () => subscription.remove();
  }, [player, isPlaying]);

  return (
    <VideoView
      player={player}
      style={style}
      contentFit="cover"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      pointerEvents="none"
      // Android neither clips nor transforms a SurfaceView.
      surfaceType="textureView"
    />
  );
}

/** Each `uri` gets its own player, so that it opens at `initialTimeMs`. */
export function VideoPlayer(props: VideoPlayerProps): ReactElement {
  return <SingleSourcePlayer key={props.uri} {...props} />;
}
