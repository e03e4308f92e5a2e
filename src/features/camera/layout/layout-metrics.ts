import { spacing, TOUCH_TARGET_SIZE } from '@/ui/theme';

export const GAP = spacing.sm;
export const BUTTON_SIZE = TOUCH_TARGET_SIZE;
export const RECORD_BUTTON_SIZE = 72;
export const LAST_TAKE_BUTTON_SIZE = 52;
export const MONITOR_ROW_HEIGHT = TOUCH_TARGET_SIZE;
export const DIAL_HEIGHT = 112;
export const TIMER_HEIGHT = 28;
