import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { FlipArea } from '@/features/modes/flip-area';
import { ModeInset } from '@/features/modes/inset/mode-inset';
import { PhotoFlash } from '@/features/modes/photo-flash';
import { ReactionPrompt } from '@/features/modes/reaction-prompt';
import { RecorderCountdown } from '@/features/modes/recorder-countdown';
import { SelfTimerButton } from '@/features/modes/self-timer-button';
import type { MonitorStripProps } from '@/features/monitor/monitor-strip';
import { GridOverlay } from '@/features/monitor/overlays/grid-overlay';
import { LevelOverlay } from '@/features/monitor/overlays/level-overlay';
import { Histogram } from '@/features/monitor/scopes/histogram';
import { useWorkflows } from '@/features/root/workflows-context';
import { TeleprompterButton } from '@/features/teleprompter/teleprompter-button';
import { TeleprompterOverlay } from '@/features/teleprompter/teleprompter-overlay';
import { TrackingOverlay } from '@/features/tracking/tracking-overlay';
import { colors } from '@/ui/theme';

import { ControlsBackdrop } from './controls/controls-backdrop';
import { FlipButton } from './controls/flip-button';
import { LibraryButton } from './controls/library-button';
import { ModeChips } from './controls/mode-chips';
import { SettingsButton } from './controls/settings-button';
import { ShootingControls } from './controls/shooting-controls';
import { WhileAvailable } from './controls/while-available';
import { WhileDialClosed } from './controls/while-dial-closed';
import { WhileIdle } from './controls/while-idle';
import { LastTakeButton } from './last-take/last-take-button';
import { CameraRegion } from './layout/camera-region';
import { useCameraLayout } from './layout/use-camera-layout';
import { RecordingBackGuard } from './recording-back-guard';
import { CameraHints } from './status/camera-hints';
import { CameraStatusMessage } from './status/camera-status-message';
import { FreeFollowPill } from './status/free-follow-pill';
import { MutedBadge } from './status/muted-badge';
import { RecordingTimer } from './status/recording-timer';
import { StartingCover } from './status/starting-cover';
import { FocusReticle } from './viewfinder/focus-reticle';
import { Viewfinder } from './viewfinder/viewfinder';

interface CameraScreenProps extends MonitorStripProps {
  /** False while another screen hides this one, which releases the camera. */
  isVisible: boolean;
  onOpenLibrary: () => void;
  onOpenScripts: () => void;
  onOpenTake: (takeId: string) => void;
}

export function CameraScreen({
  isVisible,
  onOpenDial,
  onOpenLibrary,
  onOpenScripts,
  onOpenSettings,
  onOpenTake,
}: CameraScreenProps): ReactElement {
  const { cameraSession } = useWorkflows();
  const { isMirrored } = useCameraLayout();

  useEffect(() => {
    cameraSession.setVisible(isVisible);
    return () => cameraSession.setVisible(false);
  }, [cameraSession, isVisible]);

  return (
    <View style={styles.screen}>
      {isVisible && <StatusBar hidden style="light" />}
      <RecordingBackGuard />
      <FlipArea />
      <Viewfinder>
        <TrackingOverlay />
        <GridOverlay />
        <LevelOverlay />
        <FocusReticle />
        <ModeInset />
        <PhotoFlash />
        <StartingCover />
        <ReactionPrompt />
        <CameraStatusMessage />
      </Viewfinder>

      <WhileAvailable>
        <CameraRegion name="content" align={isMirrored ? 'topRight' : 'topLeft'}>
          <Histogram />
          <WhileIdle>
            <FreeFollowPill />
          </WhileIdle>
          <MutedBadge />
        </CameraRegion>
        <CameraHints />
      </WhileAvailable>

      <WhileIdle>
        <ControlsBackdrop />
        <ModeChips />
        <TeleprompterButton onOpenScripts={onOpenScripts} />
        <SelfTimerButton />
        <SettingsButton onPress={onOpenSettings} />
        <LibraryButton onPress={onOpenLibrary} />
        <LastTakeButton onPress={onOpenTake} />
      </WhileIdle>
      <CameraRegion name="recordingTimer">
        <RecordingTimer />
      </CameraRegion>
      <WhileAvailable>
        <TeleprompterOverlay onOpenScripts={onOpenScripts} />
      </WhileAvailable>
      <RecorderCountdown />
      <FlipButton />
      <WhileDialClosed>
        <ShootingControls onOpenDial={onOpenDial} onOpenSettings={onOpenSettings} />
      </WhileDialClosed>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
