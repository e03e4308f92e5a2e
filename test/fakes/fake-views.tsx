import {
  type PropsWithChildren,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { StillImageProps, VideoPlayerProps } from '@/services/media-views';
import type { CameraPreviewViewProps } from '@capture-engine/contract';

const TIME_UPDATE_INTERVAL_MS = 40;
const PORTRAIT_INSETS = { top: 59, right: 0, bottom: 34, left: 0 };
const LANDSCAPE_INSETS = { top: 0, right: 59, bottom: 21, left: 59 };

function FakeCameraPreview(props: CameraPreviewViewProps) {
  return <View testID="camera-preview" {...props} />;
}

/** Tests read `uri` and `isPlaying` from the view's props, and can fire its `error` event. */
function FakeVideoPlayer({ ref, onTimeUpdate, ...props }: VideoPlayerProps) {
  const { uri, isPlaying, initialTimeMs = 0 } = props;
  const timeMsRef = useRef(0);
  const seekTo = (tMs: number) => {
    timeMsRef.current = tMs;
  };
  const openSource = useEffectEvent(() => seekTo(initialTimeMs));
  const advancePlayback = useEffectEvent(() => {
    timeMsRef.current += TIME_UPDATE_INTERVAL_MS;
    onTimeUpdate?.(timeMsRef.current);
  });

  useImperativeHandle(ref, () => ({ seekTo }));
  useEffect(() => openSource(), [uri]);
  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(advancePlayback, TIME_UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying]);

  return <View testID="video-player" {...props} />;
}

function FakeStillImage({ uri, ...props }: StillImageProps) {
  return <Image testID="still-image" source={{ uri }} {...props} />;
}

function FakeSafeAreaProvider({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={width > height ? LANDSCAPE_INSETS : PORTRAIT_INSETS}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

export const FAKE_VIEWS = {
  CameraPreview: FakeCameraPreview,
  VideoPlayer: FakeVideoPlayer,
  StillImage: FakeStillImage,
  SafeAreaProvider: FakeSafeAreaProvider,
};
