import { useWindowDimensions } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from './theme';

/** Whether the system text size needs a layout with more room for text. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_CONTROL_FONT_SCALE;
}
