import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraPreviewViewProps, PreviewSource } from '@capture-engine/contract';

import { COVER_STYLE, VideoPlayer } from './media-views';
import { runPreview } from './run-preview';
import type { FakeCamera } from '../../test/fakes/camera/fake-camera';
import type { FeedPlayer } from '../camera/feed-player';
import type { GetObjectUrl } from '../storage/object-urls';

interface LivePictureProps {
  camera: FakeCamera;
  feedPlayer: FeedPlayer;
  source: PreviewSource;
}

interface ReactionClipProps {
  camera: FakeCamera;
  getObjectUrl: GetObjectUrl;
}

function LivePicture({ camera, feedPlayer, source }: LivePictureProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    if (!canvasRef.current) return;
    const controller = new AbortController();
    void runPreview(canvasRef.current, { camera, feedPlayer, source }, controller.signal);
    return () => controller.abort();
  }, [camera, feedPlayer, source]);

  return <canvas ref={canvasRef} style={COVER_STYLE} />;
}

function ReactionClip({ camera, getObjectUrl }: ReactionClipProps): ReactElement | null {
  const [uri, setUri] = useState<string | null>();
  const [isRecording, setIsRecording] = useState(false);

  useEffect(() => {
    const subscriptions = [
      // No event reports a new configuration, so it is read with each monitor sample.
      camera.addListener('onMonitorValues', () =>
        setUri(camera.getConfiguration()?.reactionClipUri),
      ),
      camera.addListener('onRecordingStarted', () => setIsRecording(true)),
      camera.addListener('onRecordingFinished', () => setIsRecording(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [camera]);

  if (!uri) return null;
  // The key returns the clip to its first frame when a recording ends.
  return (
    <VideoPlayer
      key={String(isRecording)}
      getObjectUrl={getObjectUrl}
      uri={uri}
      isPlaying={isRecording}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function CameraPreview({
  camera,
  feedPlayer,
  getObjectUrl,
  source,
  cornerRadius,
  style,
  ...viewProps
}: CameraPreviewViewProps & LivePictureProps & ReactionClipProps): ReactElement {
  return (
    <View {...viewProps} style={[style, { overflow: 'hidden', borderRadius: cornerRadius }]}>
      {source === 'reaction_clip' ? (
        <ReactionClip camera={camera} getObjectUrl={getObjectUrl} />
      ) : (
        <LivePicture camera={camera} feedPlayer={feedPlayer} source={source} />
      )}
    </View>
  );
}
