import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LibraryScreen } from '@/features/library/library-screen';

export default function LibraryRoute(): ReactElement {
  return (
    <LibraryScreen
      onBack={() => router.back()}
      onOpenCamera={() => router.dismissTo('/')}
      onOpenTake={(takeId) => router.navigate({ pathname: '/takes/[takeId]', params: { takeId } })}
    />
  );
}
