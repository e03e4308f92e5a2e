import { useMemo } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { getFrameSize } from '@/domain/capture-format/get-frame-size';
import { useIsDialOpen } from '@/features/dials/use-is-dial-open';
import { useTeleprompterState } from '@/features/teleprompter/use-teleprompter-state';
import type { CameraSessionState } from '@/workflows/camera-session/camera-session-state';

import type { CameraLayout } from './camera-layout';
import { computeCameraLayout } from './compute-camera-layout';
import { useCameraState } from '../use-camera-state';

function selectFrameAspectRatio({ format }: CameraSessionState): number {
  if (!format) return 16 / 9;
  const { width, height } = getFrameSize(format, 'landscape_left');
  return width / height;
}

/** Also valid in a transparent modal over the Camera screen. */
export function useCameraLayout(): CameraLayout {
  const screen = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const frameAspectRatio = useCameraState(selectFrameAspectRatio);
  const lensSide = useCameraState(({ controls }) =>
    controls.orientation === 'landscape_right' ? 'right' : 'left',
  );
  const isTeleprompterVisible = useTeleprompterState(({ isEnabled }) => isEnabled);
  const isDialOpen = useIsDialOpen();

  return useMemo(
    () =>
      computeCameraLayout({
        screen,
        insets,
        lensSide,
        frameAspectRatio,
        isTeleprompterVisible,
        isDialOpen,
      }),
    [screen, insets, lensSide, frameAspectRatio, isTeleprompterVisible, isDialOpen],
  );
}
