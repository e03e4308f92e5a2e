import { clampNumber } from '@/domain/clamp-number';
import { createCenteredSquare, createRect, fitSize, type Rect } from '@/ui/rect';

import type { CameraLayoutInput, CameraRegions } from './camera-layout';
import {
  BUTTON_SIZE,
  DIAL_HEIGHT,
  GAP,
  LAST_TAKE_BUTTON_SIZE,
  MONITOR_ROW_HEIGHT,
  RECORD_BUTTON_SIZE,
  TIMER_HEIGHT,
} from './layout-metrics';

/** A larger bottom inset is a bar of navigation buttons. */
const MAX_HOME_INDICATOR_INSET = 34;
/** The home indicator is drawn in the lowest 13 points of its inset. */
const HOME_INDICATOR_CLEARANCE = 22;
const MIN_BOTTOM_MARGIN = 12;
const MODE_CHIPS_HEIGHT = 48;
const TELEPROMPTER_HEIGHT = 180;
/** From a side of the screen to the centers of the buttons beside the record button. */
const OUTER_BUTTON_OFFSET = 50;
const INNER_BUTTON_OFFSET = 106;
const OUTER_TOOL_OFFSET = 2 * GAP + BUTTON_SIZE / 2;
const INNER_TOOL_OFFSET = OUTER_TOOL_OFFSET + BUTTON_SIZE + GAP;

function computeBottomMargin(bottomInset: number): number {
  if (bottomInset > MAX_HOME_INDICATOR_INSET) return bottomInset + GAP;
  return clampNumber(bottomInset, MIN_BOTTOM_MARGIN, HOME_INDICATOR_CLEARANCE);
}

/** The picture ends above the mode chips where it fits, and otherwise continues behind them. */
function computePreview(input: CameraLayoutInput, modeChips: Rect): Rect {
  const { screen, insets } = input;
  const size = fitSize(screen, 1 / input.frameAspectRatio);
  // The top inset ends a little below the camera cutout.
  const minTop = clampNumber(insets.top - GAP, 0, screen.height - size.height);
  const topAboveChips = modeChips.top - size.height;
  const top =
    topAboveChips >= minTop ? topAboveChips : Math.max(topAboveChips + modeChips.height, minTop);
  return { ...size, left: (screen.width - size.width) / 2, top };
}

export function computePortraitRegions(input: CameraLayoutInput): CameraRegions {
  const { screen, insets, isTeleprompterVisible, isDialOpen } = input;
  const { width } = screen;
  const createRow = (top: number, height: number): Rect =>
    createRect({ left: GAP, right: width - GAP, top, bottom: top + height });

  const recordTop = screen.height - computeBottomMargin(insets.bottom) - RECORD_BUTTON_SIZE;
  const recordY = recordTop + RECORD_BUTTON_SIZE / 2;
  const chipsTop = recordTop - GAP - MODE_CHIPS_HEIGHT;
  const modeChips = { left: 0, top: chipsTop, width, height: MODE_CHIPS_HEIGHT };
  const toolsTop = chipsTop - GAP - BUTTON_SIZE;
  const toolsY = toolsTop + BUTTON_SIZE / 2;
  const lensSwitcherMargin = INNER_TOOL_OFFSET + BUTTON_SIZE / 2;
  const preview = computePreview(input, modeChips);

  const dialTop = chipsTop - GAP - DIAL_HEIGHT;
  const controlsTop = isDialOpen ? dialTop : toolsTop;
  const monitorHeight = 2 * MONITOR_ROW_HEIGHT;
  const fitsAbovePreview = insets.top + monitorHeight + 2 * GAP <= preview.top;
  const top = fitsAbovePreview ? insets.top + GAP : Math.max(preview.top + GAP, insets.top);
  const monitorTop = isTeleprompterVisible ? controlsTop - GAP - monitorHeight : top;
  const contentTop = top + (isTeleprompterVisible ? TELEPROMPTER_HEIGHT : monitorHeight) + GAP;
  const contentBottom = (isTeleprompterVisible ? monitorTop : controlsTop) - GAP;
  const content = createRow(contentTop, contentBottom - contentTop);

  return {
    preview,
    controlsBackdrop: { ...modeChips, height: screen.height - chipsTop },
    recordButton: createCenteredSquare(width / 2, recordY, RECORD_BUTTON_SIZE),
    lastTakeButton: createCenteredSquare(OUTER_BUTTON_OFFSET, recordY, LAST_TAKE_BUTTON_SIZE),
    libraryButton: createCenteredSquare(width - OUTER_BUTTON_OFFSET, recordY, BUTTON_SIZE),
    flipButton: createCenteredSquare(width - INNER_BUTTON_OFFSET, recordY, BUTTON_SIZE),
    settingsButton: createCenteredSquare(OUTER_TOOL_OFFSET, toolsY, BUTTON_SIZE),
    scopesButton: createCenteredSquare(INNER_TOOL_OFFSET, toolsY, BUTTON_SIZE),
    teleprompterButton: createCenteredSquare(width - INNER_TOOL_OFFSET, toolsY, BUTTON_SIZE),
    selfTimerButton: createCenteredSquare(width - OUTER_TOOL_OFFSET, toolsY, BUTTON_SIZE),
    lensSwitcher: createRect({
      left: lensSwitcherMargin,
      right: width - lensSwitcherMargin,
      top: toolsTop,
      bottom: toolsTop + BUTTON_SIZE,
    }),
    modeChips,
    monitor: createRow(monitorTop, monitorHeight),
    teleprompter: createRow(top, TELEPROMPTER_HEIGHT),
    dial: createRow(dialTop, DIAL_HEIGHT),
    recordingTimer: isTeleprompterVisible ? modeChips : { ...content, height: TIMER_HEIGHT },
    content,
    centeredContent: content,
  };
}
