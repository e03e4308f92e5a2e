import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ScriptEditorScreen } from '@/features/scripts/editor/script-editor-screen';

export default function ScriptEditorRoute(): ReactElement {
  const { scriptId } = useLocalSearchParams<{ scriptId: string }>();
  return (
    <ScriptEditorScreen
      key={scriptId}
      scriptId={scriptId}
      onBack={() => router.back()}
      onOpenCamera={() => router.dismissTo('/')}
    />
  );
}
