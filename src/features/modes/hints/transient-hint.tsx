import { type ComponentProps, type ReactElement, useEffect, useState } from 'react';

import { StatusPill } from '@/features/camera/status/status-pill';

const VISIBLE_DURATION_MS = 6000;

/** Teaches a mode's gesture, then clears the picture. */
export function TransientHint(props: ComponentProps<typeof StatusPill>): ReactElement | null {
  const [isVisible, setIsVisible] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(false), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  return isVisible ? <StatusPill markColor="accent" {...props} /> : null;
}
