import type { ReactElement } from 'react';

import { ProSheet } from '@/features/pro/pro-sheet';
import { useCloseRoute } from '@/features/root/use-close-route';

export default function ProRoute(): ReactElement {
  const closeRoute = useCloseRoute();
  return <ProSheet onClose={closeRoute} />;
}
