import type { ViewStyle } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCameraLayout } from '@/features/camera/layout/use-camera-layout';
import { useCameraState, useIsCameraAvailable } from '@/features/camera/use-camera-state';
import { useTeleprompterState } from '@/features/teleprompter/use-teleprompter-state';
import { spacing } from '@/ui/theme';

/** Clears the header and the control under it. In landscape a toast fits between the buttons. */
const TOP_OFFSETS = { portrait: 112, landscape: spacing.sm };
/** Clears the timer, which shows that the take continues despite a warning, or the first badge. */
const CAMERA_CONTENT_OFFSET = 36;

export type ToastPosition = 'top' | 'bottom';

/** Returns edges between which a toast clears the monitor, the script and the height of faces. */
export function useToastBounds(position: ToastPosition): ViewStyle {
  const insets = useSafeAreaInsets();
  const screen = useSafeAreaFrame();
  const { isLandscape, regions } = useCameraLayout();
  const isTeleprompterOnScreen = useTeleprompterState(({ isOnScreen }) => isOnScreen);
  const isCameraVisible = useCameraState(({ isVisible }) => isVisible);
  const isCameraAvailable = useIsCameraAvailable();
  const sideMargins = { left: spacing.lg, right: spacing.lg };

  if (position === 'bottom') return { ...sideMargins, bottom: insets.bottom + spacing.md };
  if (!isCameraVisible || !isCameraAvailable) {
    const topOffset = TOP_OFFSETS[isLandscape ? 'landscape' : 'portrait'];
    return { ...sideMargins, top: insets.top + topOffset };
  }
  const { top, height } = regions.content;
  const { left, width } = isLandscape ? regions.modeChips : regions.content;
  return isLandscape || isTeleprompterOnScreen
    ? { left, width, bottom: screen.height - top - height }
    : { left, width, top: top + CAMERA_CONTENT_OFFSET };
}
