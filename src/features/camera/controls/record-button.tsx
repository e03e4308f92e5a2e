import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { MODES } from '@/domain/modes/modes';
import { useWorkflows } from '@/features/root/workflows-context';
import { colors, radii, shadows } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { RecorderPhase } from '@/workflows/recording/recorder-state';
import { isStorageNearlyFull } from '@/workflows/storage/storage-monitor';

import { CameraRegion } from '../layout/camera-region';
import { RECORD_BUTTON_SIZE } from '../layout/layout-metrics';
import { useCameraMode } from '../use-camera-mode';
import { useIsCameraLive } from '../use-camera-state';
import { useRecorderPhase } from '../use-recorder-phase';

const CIRCLE = { size: 58, radius: 29 };
const SQUARE = { size: 28, radius: 7 };
const SHAPE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

const LABELS: Record<RecorderPhase, string> = {
  idle: 'Record',
  countdown: 'Cancel countdown',
  starting: 'Starting take',
  recording: 'Stop recording',
  stopping: 'Finishing take',
};
const PHOTO_LABELS = { ...LABELS, idle: 'Take photo', recording: 'Cancel exposure' };

export function RecordButton(): ReactElement {
  const { recorder, storageMonitor } = useWorkflows();
  const phase = useRecorderPhase();
  const isPhoto = MODES[useCameraMode()].output === 'photo';
  const isLive = useIsCameraLive();
  const isNearlyFull = useStore(storageMonitor.state, isStorageNearlyFull);
  const isDisabled = phase === 'idle' ? !isLive || isNearlyFull : phase === 'stopping';
  const shape = phase === 'idle' ? CIRCLE : SQUARE;

  const shapeStyle = useAnimatedStyle(() => ({
    width: withTiming(shape.size, SHAPE_TIMING),
    height: withTiming(shape.size, SHAPE_TIMING),
    borderRadius: withTiming(shape.radius, SHAPE_TIMING),
    opacity: withTiming(isDisabled ? 0.35 : 1, SHAPE_TIMING),
  }));

  return (
    <CameraRegion name="recordButton">
      <Touchable
        aria-label={(isPhoto ? PHOTO_LABELS : LABELS)[phase]}
        disabled={isDisabled || phase === 'starting'}
        onPress={() => recorder.pressShutter()}
        style={[styles.ring, isDisabled && styles.disabledRing]}
      >
        <Animated.View style={[styles.shape, isPhoto && styles.photoShape, shapeStyle]} />
      </Touchable>
    </CameraRegion>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: RECORD_BUTTON_SIZE,
    height: RECORD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.scrim,
    boxShadow: shadows.recordButton,
  },
  disabledRing: { borderColor: colors.textDisabled },
  shape: { backgroundColor: colors.danger },
  photoShape: { backgroundColor: colors.text },
});
