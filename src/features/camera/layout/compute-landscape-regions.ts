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

interface Columns {
  toolsLeft: number;
  toolsRight: number;
  recordLeft: number;
  recordRight: number;
  preview: Rect;
}

/** Divides the width between the tool buttons, the picture and the record button. */
function computeColumns({
  screen,
  insets,
  lensSide,
  frameAspectRatio,
}: CameraLayoutInput): Columns {
  const lensInset = insets[lensSide];
  const oppositeInset = insets[lensSide === 'left' ? 'right' : 'left'];
  // An inset as wide as the tool column belongs to a Dynamic Island, which the tools flank.
  const toolsLeft = lensInset >= TOOL_COLUMN_WIDTH ? 0 : lensInset;
  // iOS repeats the cutout's inset on the opposite edge, where nothing covers the screen.
  const recordRight = screen.width - (oppositeInset === lensInset ? 0 : oppositeInset);

  function fitPicture(aspectRatio: number): Rect {
    const size = fitSize(screen, aspectRatio);
    const centeredLeft = (lensInset + recordRight - RECORD_COLUMN_WIDTH - size.width) / 2;
    const left = clampNumber(centeredLeft, 0, screen.width - size.width);
    return { ...size, left, top: (screen.height - size.height) / 2 };
  }

  // The columns reach a 16:9 picture in every format, so that no control moves with the format.
  const widePicture = fitPicture(16 / 9);
  const wideRight = Math.round(widePicture.left + widePicture.width);
  return {
    toolsLeft,
    toolsRight: Math.max(toolsLeft + TOOL_COLUMN_WIDTH, lensInset, Math.round(widePicture.left)),
    recordLeft: Math.min(recordRight - RECORD_COLUMN_WIDTH, wideRight),
    recordRight,
    preview: fitPicture(frameAspectRatio),
  };
}

/** Lays out a landscape screen as if its lens side were on the left. */
export function computeLandscapeRegions(input: CameraLayoutInput): CameraRegions {
  const { screen, insets, isTeleprompterVisible, isDialOpen } = input;
  const { toolsLeft, toolsRight, recordLeft, recordRight, preview } = computeColumns(input);
  const middleY = screen.height / 2;
  const createToolRect = (offsetY: number): Rect =>
    createCenteredSquare((toolsLeft + toolsRight) / 2, middleY + offsetY, BUTTON_SIZE);
  const createRecordColumnRect = (offsetY: number, size: number): Rect =>
    createCenteredSquare((recordLeft + recordRight) / 2, middleY + offsetY, size);

  const left = toolsRight + GAP;
  const right = recordLeft - GAP;
  const top = insets.top + GAP;
  const bottom = screen.height - Math.max(insets.bottom, GAP);
  const monitorBottom = top + MONITOR_ROW_HEIGHT;
  const chipsTop = bottom - BUTTON_SIZE;
  const lensSwitcherLeft = right - BUTTON_SIZE;
  const teleprompterRight = left + Math.min(MAX_TELEPROMPTER_WIDTH, (right - left) * 0.55);
  const contentLeft = isTeleprompterVisible ? teleprompterRight + GAP : left;
  const contentTop = monitorBottom + GAP;
  const dialTop = bottom - DIAL_HEIGHT;
  const contentBottom = (isDialOpen ? dialTop : chipsTop) - GAP;
  const lensSwitcherHalfHeight = Math.min(middleY - contentTop, contentBottom - middleY);
  const dialMargin = Math.max(right - left - MAX_DIAL_WIDTH, 0) / 2;
  const contentEdges = { right: lensSwitcherLeft - GAP, top: contentTop, bottom: contentBottom };
  const centeredContent = createRect({
    ...contentEdges,
    left: Math.max(contentLeft, left + BUTTON_SIZE + GAP),
  });
  const timerOrigin = isTeleprompterVisible
    ? {
        left: recordLeft,
        top: middleY + RECORD_BUTTON_SIZE / 2 + 2 * GAP,
        width: recordRight - recordLeft,
      }
    : centeredContent;

  return {
    preview,
    controlsBackdrop: { left: 0, top: 0, width: 0, height: 0 },
    recordButton: createRecordColumnRect(0, RECORD_BUTTON_SIZE),
    lastTakeButton: createRecordColumnRect(LAST_TAKE_BUTTON_OFFSET, LAST_TAKE_BUTTON_SIZE),
    libraryButton: createRecordColumnRect(-LIBRARY_BUTTON_OFFSET, BUTTON_SIZE),
    flipButton: createRecordColumnRect(-FLIP_BUTTON_OFFSET, BUTTON_SIZE),
    settingsButton: createToolRect(-OUTER_TOOL_OFFSET),
    scopesButton: createToolRect(-INNER_TOOL_OFFSET),
    teleprompterButton: createToolRect(INNER_TOOL_OFFSET),
    selfTimerButton: createToolRect(OUTER_TOOL_OFFSET),
    lensSwitcher: createRect({
      left: lensSwitcherLeft,
      right,
      top: middleY - lensSwitcherHalfHeight,
      bottom: middleY + lensSwitcherHalfHeight,
    }),
    modeChips: createRect({ left: contentLeft, right, top: chipsTop, bottom }),
    monitor: createRect({ left, right, top, bottom: monitorBottom }),
    teleprompter: createRect({
      left,
      right: teleprompterRight,
      top: contentTop,
      bottom: isDialOpen ? contentBottom : bottom,
    }),
    dial: createRect({
      left: left + dialMargin,
      right: right - dialMargin,
      top: dialTop,
      bottom,
    }),
    recordingTimer: { ...timerOrigin, height: TIMER_HEIGHT },
    content: createRect({ ...contentEdges, left: contentLeft }),
    centeredContent,
  };
}
