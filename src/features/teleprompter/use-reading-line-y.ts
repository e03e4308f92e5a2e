import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useCameraLayout } from '@/features/camera/layout/use-camera-layout';
import { useSetting } from '@/store/settings';

import { getLineHeight, HEADER_HEIGHT } from './panel-metrics';
import { useTeleprompterState } from './use-teleprompter-state';

/** As near to the lens as leaves the previous line visible. */
const PORTRAIT_READING_LINE_Y = 52;

/** Returns the distance from the top of the text area to the middle of the line being read. */
export function useReadingLineY(): number {
  const { isLandscape, regions } = useCameraLayout();
  const lensY = useSafeAreaFrame().height / 2;
  const lineHeight = getLineHeight(useSetting('teleprompterFontSize'));
  const mode = useTeleprompterState((state) => state.mode);

  if (isLandscape) return lensY - regions.teleprompter.top - HEADER_HEIGHT;
  // At a fixed pace a line rises by its own height while it is read, and must stay in view.
  return Math.max(PORTRAIT_READING_LINE_Y, mode === 'fixed' ? 1.6 * lineHeight : 0);
}
