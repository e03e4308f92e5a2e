import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { LibraryScreen } from '@/features/library/library-screen';
import { useCloseRoute } from '@/features/root/use-close-route';

export default function LibraryRoute(): ReactElement {
  const closeRoute = useCloseRoute();
  const navigation = useNavigation();

  function openTake(takeId: string): void {
    // An import can finish after the user has left, even during a recording.
    if (navigation.isFocused())
      router.navigate({ pathname: '/takes/[takeId]', params: { takeId } });
  }

  return (
    <LibraryScreen
      onBack={closeRoute}
      onOpenCamera={() => router.dismissTo('/')}
      onOpenTake={openTake}
    />
  );
}
