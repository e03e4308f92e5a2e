import { clampNumber } from '@/domain/clamp-number';

import type { CameraLayoutInput, CameraRegions } from './camera-layout';
import {
  BUTTON_SIZE,
  DIAL_HEIGHT,
  GAP,
  LAST_TAKE_BUTTON_SIZE,
  MONITOR_ROW_HEIGHT,
  RECORD_BUTTON_SIZE,
} from './layout-metrics';
import { createCenteredSquare, createRect, fitSize } from './rect';

const RECORD_COLUMN_WIDTH = 94;
const TOOL_COLUMN_WIDTH = 59;
/** From the screen's middle to the center of the nearer tool buttons; clears a Dynamic Island. */
const INNER_TOOL_OFFSET = 92;
const OUTER_TOOL_OFFSET = INNER_TOOL_OFFSET + BUTTON_SIZE + GAP;
const FLIP_BUTTON_OFFSET = 82;
const LIBRARY_BUTTON_OFFSET = 138;
const LAST_TAKE_BUTTON_OFFSET = 120;
const MAX_TELEPROMPTER_WIDTH = 300;
const MAX_DIAL_WIDTH = 520;

/** Lays out a landscape screen as if its lens side were on the left. */
export function computeLandscapeRegions(input: CameraLayoutInput): CameraRegions {
  const { screen, insets, lensSide } = input;
  const lensInset = insets[lensSide];
  const oppositeInset = insets[lensSide === 'left' ? 'right' : 'left'];

  // An inset as wide as the tool column belongs to a Dynamic Island, which the tools flank.
  const toolsLeft = lensInset >= TOOL_COLUMN_WIDTH ? 0 : lensInset;
  const toolsRight = Math.max(toolsLeft + TOOL_COLUMN_WIDTH, lensInset);
  // iOS repeats the cutout's inset on the opposite edge, where nothing covers the screen.
  const recordRight = screen.width - (oppositeInset === lensInset ? 0 : oppositeInset);
  const recordLeft = recordRight - RECORD_COLUMN_WIDTH;
  const toolsX = (toolsLeft + toolsRight) / 2;
  const recordX = (recordLeft + recordRight) / 2;
  const middleY = screen.height / 2;

  const previewSize = fitSize(screen, input.frameAspectRatio);
  const centeredPreviewLeft = (lensInset + recordLeft - previewSize.width) / 2;

  const left = toolsRight + GAP;
  const right = recordLeft - GAP;
  const top = insets.top + GAP;
  const bottom = screen.height - Math.max(insets.bottom, GAP);
  const monitorBottom = top + MONITOR_ROW_HEIGHT;
  const chipsTop = bottom - BUTTON_SIZE;
  const lensSwitcherLeft = right - BUTTON_SIZE;
  const teleprompterRight = left + Math.min(MAX_TELEPROMPTER_WIDTH, (right - left) * 0.55);
  const contentLeft = input.isTeleprompterVisible ? teleprompterRight + GAP : left;
  const contentTop = monitorBottom + GAP;
  const contentBottom = chipsTop - GAP;
  const lensSwitcherReach = Math.min(middleY - contentTop, contentBottom - middleY);
  const dialMargin = Math.max(right - left - MAX_DIAL_WIDTH, 0) / 2;

  return {
    preview: {
      ...previewSize,
      left: clampNumber(centeredPreviewLeft, 0, screen.width - previewSize.width),
      top: middleY - previewSize.height / 2,
    },
    controlsBackdrop: { left: 0, top: 0, width: 0, height: 0 },
    recordButton: createCenteredSquare(recordX, middleY, RECORD_BUTTON_SIZE),
    lastTakeButton: createCenteredSquare(
      recordX,
      middleY + LAST_TAKE_BUTTON_OFFSET,
      LAST_TAKE_BUTTON_SIZE,
    ),
    libraryButton: createCenteredSquare(recordX, middleY - LIBRARY_BUTTON_OFFSET, BUTTON_SIZE),
    flipButton: createCenteredSquare(recordX, middleY - FLIP_BUTTON_OFFSET, BUTTON_SIZE),
    settingsButton: createCenteredSquare(toolsX, middleY - OUTER_TOOL_OFFSET, BUTTON_SIZE),
    scopesButton: createCenteredSquare(toolsX, middleY - INNER_TOOL_OFFSET, BUTTON_SIZE),
    teleprompterButton: createCenteredSquare(toolsX, middleY + INNER_TOOL_OFFSET, BUTTON_SIZE),
    selfTimerButton: createCenteredSquare(toolsX, middleY + OUTER_TOOL_OFFSET, BUTTON_SIZE),
    lensSwitcher: createRect({
      left: lensSwitcherLeft,
      right,
      top: middleY - lensSwitcherReach,
      bottom: middleY + lensSwitcherReach,
    }),
    modeChips: createRect({ left: contentLeft, right, top: chipsTop, bottom }),
    monitor: createRect({ left, right, top, bottom: monitorBottom }),
    teleprompter: createRect({ left, right: teleprompterRight, top: contentTop, bottom }),
    dial: createRect({
      left: left + dialMargin,
      right: right - dialMargin,
      top: bottom - DIAL_HEIGHT,
      bottom,
    }),
    content: createRect({
      left: contentLeft,
      right: lensSwitcherLeft - GAP,
      top: contentTop,
      bottom: contentBottom,
    }),
  };
}
