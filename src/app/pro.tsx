import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ProSheet } from '@/features/pro/pro-sheet';

export default function ProRoute(): ReactElement {
  return <ProSheet onClose={() => router.back()} />;
}
