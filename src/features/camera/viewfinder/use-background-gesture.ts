import {
  type ComposedGesture,
  useCompetingGestures,
  useLongPressGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { clampNumber } from '@/domain/clamp-number';
import { useWorkflows } from '@/features/root/workflows-context';
import { useIsTrackingActive } from '@/features/tracking/use-is-tracking-active';
import { useServices } from '@/services/services-context';
import type { NormalizedPoint } from '@capture-engine/contract';

import { RETICLE_SIZE } from './focus-reticle';
import { useCameraLayout } from '../layout/use-camera-layout';
import { useIsPreviewMirrored } from '../use-camera-state';

/** Where nothing covers the picture, a tap focuses and a touch and hold follows an object. */
export function useBackgroundGesture(): ComposedGesture {
  const { haptics } = useServices();
  const { cameraSession, liveTracking } = useWorkflows();
  const { preview } = useCameraLayout().regions;
  const isMirrored = useIsPreviewMirrored();
  const isTrackingActive = useIsTrackingActive();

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

  return useCompetingGestures(objectHold, focusTap);
}
