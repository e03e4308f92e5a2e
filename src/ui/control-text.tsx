import type { ComponentProps, ReactElement } from 'react';

import { AppText } from './app-text';
import { MAX_CONTROL_FONT_SCALE } from './theme';

/** Text whose container cannot grow or scroll. It follows the system text size only up to a limit. */
export function ControlText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} {...props} />;
}
