import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ScriptsScreen } from '@/features/scripts/list/scripts-screen';

export default function ScriptsRoute(): ReactElement {
  return (
    <ScriptsScreen
      onBack={() => router.back()}
      onEditScript={(scriptId) =>
        router.navigate({ pathname: '/scripts/[scriptId]', params: { scriptId } })
      }
      onOpenCamera={() => router.dismissTo('/')}
    />
  );
}
