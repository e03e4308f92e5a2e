import type { ReactNode } from 'react';

import { useIsDialOpen } from '@/features/dials/use-is-dial-open';

export function WhileDialClosed({ children }: { children: ReactNode }): ReactNode {
  return useIsDialOpen() ? null : children;
}
