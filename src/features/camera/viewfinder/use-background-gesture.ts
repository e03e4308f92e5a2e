import {
  type ComposedGesture,
  useCompetingGestures,
  useExclusiveGestures,
  useLongPressGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { clampNumber } from '@/domain/clamp-number';
import { useFlipGesture } from '@/features/modes/use-flip-gesture';
import { useWorkflows } from '@/features/root/workflows-context';
import { useIsTrackingActive } from '@/features/tracking/use-is-tracking-active';
import { useServices } from '@/services/services-context';
import type { CameraSessionState } from '@/workflows/camera-session/camera-session-state';
import type { NormalizedPoint } from '@capture-engine/contract';

import { RETICLE_SIZE } from './focus-reticle';
import { useCameraLayout } from '../layout/use-camera-layout';
import { useCameraState, useIsPreviewMirrored } from '../use-camera-state';

/** The background of Reaction is not the camera, and a timelapse locks its focus. */
function selectCanFocus({ format, isRecording }: CameraSessionState): boolean {
  const pipeline = format?.configuration.pipeline;
  return pipeline !== 'reaction' && !(pipeline === 'timelapse' && isRecording);
}

/** Where nothing covers the picture, a tap focuses and a touch and hold follows an object. */
export function useBackgroundGesture(): ComposedGesture {
  const { haptics } = useServices();
  const { cameraSession, liveTracking } = useWorkflows();
  const { preview } = useCameraLayout().regions;
  const isMirrored = useIsPreviewMirrored();
  const isTrackingActive = useIsTrackingActive();
  const canFocus = useCameraState(selectCanFocus);

  function normalizeTouch(touch: { x: number; y: number }): NormalizedPoint {
    const x = clampNumber(touch.x / preview.width, 0, 1);
    return { x: isMirrored ? 1 - x : x, y: clampNumber(touch.y / preview.height, 0, 1) };
  }

  /** A tap inside the reticle returns to metering the whole scene. */
  function toggleFocusPoint(point: NormalizedPoint): void {
    const { focusPoint } = cameraSession.state.getState().controls;
    const isInsideReticle =
      focusPoint !== null &&
      Math.abs(point.x - focusPoint.x) * preview.width < RETICLE_SIZE / 2 &&
      Math.abs(point.y - focusPoint.y) * preview.height < RETICLE_SIZE / 2;
    cameraSession.updateControls({ focusPoint: isInsideReticle ? null : point });
  }

  const focusTap = useTapGesture({
    testID: 'focus-tap',
    runOnJS: true,
    enabled: canFocus,
    maxDistance: 16,
    onActivate: (touch) => toggleFocusPoint(normalizeTouch(touch)),
  });
  const objectHold = useLongPressGesture({
    testID: 'object-hold',
    runOnJS: true,
    enabled: isTrackingActive,
    onActivate: (touch) => {
      haptics.playHaptic('impact');
      void liveTracking.selectObject(normalizeTouch(touch));
    },
  });

  const taps = useExclusiveGestures(useFlipGesture('flip-double-tap'), focusTap);
  return useCompetingGestures(objectHold, taps);
}
