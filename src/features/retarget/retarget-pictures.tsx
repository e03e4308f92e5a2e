import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CROP_ASPECT_RATIO } from '@/domain/crop/crop-geometry';
import type { Take } from '@/domain/take/take';
import { CropWindow } from '@/features/playback/crop-window';
import { FittedFrame } from '@/features/playback/fitted-frame';
import { PlaybackVideo } from '@/features/playback/playback-video';
import type { Playback } from '@/features/playback/use-playback';
import { DriveAbsentMessage } from '@/features/takes/drive-absent-message';
import { useTakeUri } from '@/features/takes/use-take-uri';
import { Spinner } from '@/ui/spinner';
import { StateMessage } from '@/ui/state-message';
import { spacing } from '@/ui/theme';
import { useIsLandscape } from '@/ui/use-is-landscape';
import type { RetargetSession } from '@/workflows/retarget/retarget-session';

import { ObjectProgress } from './object-progress';
import { PlayheadMarkers } from './playhead-markers';
import type { TargetChoice } from './use-target-choice';

interface RetargetPicturesProps {
  take: Take;
  session: RetargetSession;
  playback: Playback;
  choice: TargetChoice;
}

/** The horizontal picture with its targets, and the vertical that results from them. */
export function RetargetPictures({
  take,
  session,
  playback,
  choice,
}: RetargetPicturesProps): ReactElement {
  const preview = useStore(session.state, (state) => state.preview);
  const hasLoadFailed = useStore(session.state, (state) => !state.preview && !state.isUpdating);
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);
  const file = useTakeUri(take, 'original');
  const isLandscape = useIsLandscape();

  function retryLoading(): void {
    setHasPlaybackFailed(false);
    void session.previewSelections(session.state.getState().draftSelections);
  }

  if (file.status === 'drive_absent') return <DriveAbsentMessage />;
  if (file.status === 'missing' || hasLoadFailed || hasPlaybackFailed) {
    return (
      <StateMessage
        icon={FileX}
        title="Can’t open this take"
        text="Its vertical hasn’t been changed."
        action={{ label: 'Try again', onPress: retryLoading }}
      />
    );
  }
  if (file.status !== 'available' || !preview) {
    return <Spinner label="Loading" style={styles.pictures} />;
  }

  const aspectRatio = take.width / take.height;
  const videoProps = { uri: file.uri, playback, onError: () => setHasPlaybackFailed(true) };
  return (
    <View style={[styles.pictures, isLandscape && styles.row]}>
      <FittedFrame
        aspectRatio={aspectRatio}
        style={
          isLandscape
            ? { flexGrow: aspectRatio / CROP_ASPECT_RATIO }
            : [styles.fullWidth, { aspectRatio }]
        }
      >
        <PlaybackVideo {...videoProps} />
        <PlayheadMarkers preview={preview} playback={playback} choice={choice} />
        <ObjectProgress session={session} />
      </FittedFrame>
      <FittedFrame aspectRatio={CROP_ASPECT_RATIO}>
        <CropWindow sourceSize={take} cropPath={preview.plan.cropPath} playback={playback}>
          <PlaybackVideo {...videoProps} isSecondary />
        </CropWindow>
      </FittedFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  pictures: { flex: 1, gap: spacing.md },
  row: { flexDirection: 'row' },
  fullWidth: { flexGrow: 0, width: '100%' },
});
