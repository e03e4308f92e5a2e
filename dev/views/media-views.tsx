import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { StillImageProps, VideoPlayerProps } from '@/services/media-views';

import type { GetObjectUrl } from '../storage/object-urls';

const TIME_UPDATE_INTERVAL_MS = 33;

export const COVER_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  pointerEvents: 'none',
};

export function VideoPlayer({
  getObjectUrl,
  ref,
  uri,
  isPlaying,
  isMuted = false,
  initialTimeMs = 0,
  style,
  onTimeUpdate,
  onError,
}: VideoPlayerProps & { getObjectUrl: GetObjectUrl }): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  function seekTo(tMs: number): void {
    if (videoRef.current) videoRef.current.currentTime = tMs / 1000;
  }

  useImperativeHandle(ref, () => ({ seekTo }));
  const seekToInitialTime = useEffectEvent(() => seekTo(initialTimeMs));
  const reportTime = useEffectEvent((tMs: number) => onTimeUpdate?.(tMs));

  useEffect(() => {
    videoRef.current?.setAttribute('src', getObjectUrl(uri));
    seekToInitialTime();
  }, [getObjectUrl, uri]);

  useEffect(() => {
    const video = videoRef.current;
    if (!video || !isPlaying) return;
    // Browsers refuse to play sound before the user's first interaction with the page.
    video.muted = isMuted || !navigator.userActivation.hasBeenActive;
    // A pause rejects a pending play; a real failure reaches the element's error event.
    video.play().catch(() => undefined);
    const timer = setInterval(() => reportTime(video.currentTime * 1000), TIME_UPDATE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      video.pause();
    };
  }, [isMuted, isPlaying, uri]);

  return (
    <View style={[styles.clip, style]}>
      <video ref={videoRef} loop playsInline style={COVER_STYLE} onError={() => onError?.()} />
    </View>
  );
}

export function StillImage({
  getObjectUrl,
  uri,
  blurRadius,
  style,
}: StillImageProps & { getObjectUrl: GetObjectUrl }): ReactElement {
  const filter = blurRadius ? `blur(${blurRadius}px)` : undefined;
  return (
    <View style={[styles.clip, style]}>
      <img src={getObjectUrl(uri)} alt="" style={{ ...COVER_STYLE, filter }} />
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
