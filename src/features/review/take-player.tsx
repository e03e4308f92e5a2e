import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CropPath } from '@/domain/crop/crop-path';
import type { Take, TakeVersion } from '@/domain/take/take';
import { CropWindow } from '@/features/playback/crop-window';
import { FittedFrame } from '@/features/playback/fitted-frame';
import { PlaybackBar } from '@/features/playback/playback-bar';
import { PlaybackVideo } from '@/features/playback/playback-video';
import type { Playback } from '@/features/playback/use-playback';
import { useTakeUri } from '@/features/takes/use-take-uri';
import { useServices } from '@/services/services-context';
import { StateMessage } from '@/ui/state-message';
import { spacing } from '@/ui/theme';

import { MessageFrame } from './message-frame';

interface TakePlayerProps {
  take: Take;
  version: TakeVersion;
  aspectRatio: number;
  /** Shows the file through this moving crop. */
  cropPath?: CropPath;
  playback: Playback;
}

/** Shows the photo or plays the video of one version of a take. */
export function TakePlayer({
  take,
  version,
  aspectRatio,
  cropPath,
  playback,
}: TakePlayerProps): ReactElement {
  const { StillImage } = useServices();
  const file = useTakeUri(take, version);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (file.status === 'loading') return <MessageFrame take={take} aspectRatio={aspectRatio} />;
  if (file.status !== 'available' || file.uri === failedUri) {
    return (
      <MessageFrame take={take} aspectRatio={null}>
        <StateMessage
          icon={FileX}
          title="Can’t play this take"
          text="Its file is missing or can’t be read."
          textColor="textOnScrim"
          action={failedUri ? { label: 'Try again', onPress: () => setFailedUri(null) } : undefined}
        />
      </MessageFrame>
    );
  }

  const { uri } = file;
  if (take.mode === 'photo') {
    return (
      <FittedFrame aspectRatio={aspectRatio}>
        <StillImage uri={uri} style={StyleSheet.absoluteFill} />
      </FittedFrame>
    );
  }

  const video = (
    <PlaybackVideo key={uri} uri={uri} playback={playback} onError={() => setFailedUri(uri)} />
  );
  return (
    <FittedFrame aspectRatio={aspectRatio}>
      {cropPath ? (
        <CropWindow sourceSize={take} cropPath={cropPath} playback={playback}>
          {video}
        </CropWindow>
      ) : (
        video
      )}
      <PlaybackBar playback={playback} durationMs={take.durationSec * 1000} style={styles.bar} />
    </FittedFrame>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', right: spacing.sm, bottom: spacing.sm, left: spacing.sm },
});
