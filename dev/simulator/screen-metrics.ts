import type { EdgeInsets, Metrics } from 'react-native-safe-area-context';

import type { ImageSize, Orientation } from '@capture-engine/contract';

const SHORT_EDGE = 393;
const LONG_EDGE = 852;
const MAX_PHONE_SHORT_EDGE = 500;
/** A phone this small has a home button and no cutout. */
const MAX_HOME_BUTTON_LONG_EDGE = 736;
const DESKTOP_MARGIN = 40;
const PANEL_WIDTH_WITH_GAP = 330;

export function isPhoneSized({ width, height }: ImageSize): boolean {
  return Math.min(width, height) <= MAX_PHONE_SHORT_EDGE;
}

function getInsets(isLandscape: boolean, hasCutout: boolean): EdgeInsets {
  if (!hasCutout) return { top: isLandscape ? 0 : 20, right: 0, bottom: 0, left: 0 };
  return isLandscape
    ? { top: 0, right: 59, bottom: 21, left: 59 }
    : { top: 59, right: 0, bottom: 34, left: 0 };
}

/** A phone-sized window is the screen. A larger one holds a screen in `orientation`. */
export function computeScreenMetrics(windowSize: ImageSize, orientation: Orientation): Metrics {
  const { width, height } = windowSize;
  if (isPhoneSized(windowSize)) {
    const hasCutout = Math.max(width, height) > MAX_HOME_BUTTON_LONG_EDGE;
    return { frame: { x: 0, y: 0, width, height }, insets: getInsets(width > height, hasCutout) };
  }
  const isLandscape = orientation !== 'portrait';
  return {
    frame: {
      x: 0,
      y: 0,
      width: Math.min(
        isLandscape ? LONG_EDGE : SHORT_EDGE,
        Math.max(SHORT_EDGE, width - PANEL_WIDTH_WITH_GAP - DESKTOP_MARGIN),
      ),
      height: Math.min(isLandscape ? SHORT_EDGE : LONG_EDGE, height - DESKTOP_MARGIN),
    },
    insets: getInsets(isLandscape, true),
  };
}
