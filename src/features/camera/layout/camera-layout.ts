import type { Rect, Size } from '@/ui/rect';

export interface CameraLayoutInput {
  screen: Size;
  insets: { top: number; right: number; bottom: number; left: number };
  /** The edge of a landscape screen at which the phone's cameras are. */
  lensSide: 'left' | 'right';
  /** The long edge of the captured frame divided by its short edge. */
  frameAspectRatio: number;
  isTeleprompterVisible: boolean;
  /** An open dial moves the monitor, the teleprompter and the content area clear of itself. */
  isDialOpen?: boolean;
}

/** In screen coordinates. */
export interface CameraRegions {
  /** The whole captured frame. */
  preview: Rect;
  /** Darkens the picture where the portrait mode chips and record button overlap it. */
  controlsBackdrop: Rect;
  recordButton: Rect;
  lastTakeButton: Rect;
  libraryButton: Rect;
  flipButton: Rect;
  settingsButton: Rect;
  scopesButton: Rect;
  teleprompterButton: Rect;
  selfTimerButton: Rect;
  lensSwitcher: Rect;
  modeChips: Rect;
  /** One row of cells in landscape, two in portrait. */
  monitor: Rect;
  teleprompter: Rect;
  /** Replaces the controls nearest to the bottom of the picture. */
  dial: Rect;
  /** Above the picture's middle, or beside the record button while the teleprompter needs the room. */
  recordingTimer: Rect;
  /** The area that no fixed control covers. Badges stack from its top corner on the lens side. */
  content: Rect;
  /** The part of `content` that is centered on the mode chips, for hints and countdowns. */
  centeredContent: Rect;
}

export interface CameraLayout {
  isLandscape: boolean;
  /** Whether the lens side is the right edge of a landscape screen. */
  isMirrored: boolean;
  regions: CameraRegions;
}
