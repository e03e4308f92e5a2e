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
