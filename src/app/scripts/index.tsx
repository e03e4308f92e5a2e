import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCloseRoute } from '@/features/root/use-close-route';
import { ScriptsScreen } from '@/features/scripts/list/scripts-screen';

export default function ScriptsRoute(): ReactElement {
  const closeRoute = useCloseRoute();
  return (
    <ScriptsScreen
      onBack={closeRoute}
      onEditScript={(scriptId) =>
        router.navigate({ pathname: '/scripts/[scriptId]', params: { scriptId } })
      }
      onOpenCamera={() => router.dismissTo('/')}
    />
  );
}
