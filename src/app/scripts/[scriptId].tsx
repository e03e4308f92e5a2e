import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useCloseRoute } from '@/features/root/use-close-route';
import { ScriptEditorScreen } from '@/features/scripts/editor/script-editor-screen';

export default function ScriptEditorRoute(): ReactElement {
  const { scriptId } = useLocalSearchParams<{ scriptId: string }>();
  const closeRoute = useCloseRoute();
  return (
    <ScriptEditorScreen
      key={scriptId}
      scriptId={scriptId}
      onBack={closeRoute}
      onOpenCamera={() => router.dismissTo('/')}
    />
  );
}
