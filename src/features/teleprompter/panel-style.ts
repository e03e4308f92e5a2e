import { spacing, TOUCH_TARGET_SIZE } from '@/ui/theme';

export const HEADER_HEIGHT = TOUCH_TARGET_SIZE;
export const FOOTER_HEIGHT = TOUCH_TARGET_SIZE + spacing.xs;
/** An open dial shortens the landscape column to less than this. */
export const MIN_FULL_COLUMN_HEIGHT = 240;
/** From the sides of the panel to the script, its title and the labels of the controls. */
export const TEXT_MARGIN = 20;

export function getLineHeight(fontSize: number): number {
  return Math.round(fontSize * 1.27);
}

/** Added to the scrim, so that the words already read keep their contrast over a white picture. */
export const TEXT_BACKGROUND_COLOR = 'rgba(10,10,12,0.56)';
/** Behind the controls. The text fades into it at both ends. */
export const BAR_COLOR = 'rgba(10,10,12,0.9)';
export const TRANSPARENT_BAR_COLOR = 'rgba(10,10,12,0)';
