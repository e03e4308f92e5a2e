import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/ui/theme';

import { ControlsBackdrop } from './controls/controls-backdrop';
import { FlipButton } from './controls/flip-button';
import { LensSwitcher } from './controls/lens-switcher';
import { LibraryButton } from './controls/library-button';
import { ModeChips } from './controls/mode-chips';
import { RecordButton } from './controls/record-button';
import { WhileAvailable } from './controls/while-available';
import { WhileIdle } from './controls/while-idle';
import { LastTakeButton } from './last-take/last-take-button';
import { CameraRegion } from './layout/camera-region';
import { CameraStatusMessage } from './status/camera-status-message';
import { FreeFollowPill } from './status/free-follow-pill';
import { PhotosHint } from './status/photos-hint';
import { RecordingTimer } from './status/recording-timer';
import { SoundBadge } from './status/sound-badge';
import { StartingCover } from './status/starting-cover';
import { StorageHint } from './status/storage-hint';
import { UprightHint } from './status/upright-hint';
import { FocusReticle } from './viewfinder/focus-reticle';
import { Viewfinder } from './viewfinder/viewfinder';
import { FlipArea } from '../modes/flip-area';
import { ModeInset } from '../modes/inset/mode-inset';
import { ModeControls } from '../modes/mode-controls';
import { PhotoFlash } from '../modes/photo-flash';
import { ReactionPrompt } from '../modes/reaction-prompt';
import { RecorderCountdown } from '../modes/recorder-countdown';
import { SelfTimerButton } from '../modes/self-timer-button';
import { useWorkflows } from '../root/workflows-context';
import { TrackingHint } from '../tracking/tracking-hint';
import { TrackingOverlay } from '../tracking/tracking-overlay';

interface CameraScreenProps {
  /** False while another screen hides this one, which releases the camera. */
  isVisible: boolean;
  onOpenLibrary: () => void;
  onOpenTake: (takeId: string) => void;
}

export function CameraScreen({
  isVisible,
  onOpenLibrary,
  onOpenTake,
}: CameraScreenProps): ReactElement {
  const { cameraSession } = useWorkflows();

  useEffect(() => {
    cameraSession.setVisible(isVisible);
    return () => cameraSession.setVisible(false);
  }, [cameraSession, isVisible]);

  return (
    <View style={styles.screen}>
      {isVisible && <StatusBar hidden style="light" />}
      <FlipArea />
      <Viewfinder>
        <TrackingOverlay />
        <FocusReticle />
        <ModeInset />
        <PhotoFlash />
        <StartingCover />
        <ReactionPrompt />
        <CameraStatusMessage />
      </Viewfinder>

      <WhileAvailable>
        <CameraRegion name="content" align="topLeft">
          <WhileIdle>
            <FreeFollowPill />
          </WhileIdle>
          <SoundBadge />
        </CameraRegion>
        <CameraRegion name="centeredContent" align="bottom">
          <TrackingHint />
          <WhileIdle>
            <UprightHint />
            <StorageHint />
            <PhotosHint />
          </WhileIdle>
          <ModeControls />
        </CameraRegion>
        <LensSwitcher />
      </WhileAvailable>

      <WhileIdle>
        <ControlsBackdrop />
        <ModeChips />
        <SelfTimerButton />
        <LibraryButton onPress={onOpenLibrary} />
        <LastTakeButton onPress={onOpenTake} />
      </WhileIdle>
      <CameraRegion name="centeredContent" align="top">
        <RecordingTimer />
      </CameraRegion>
      <RecorderCountdown />
      <FlipButton />
      <RecordButton />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
