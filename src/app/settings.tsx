import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useCloseRoute } from '@/features/root/use-close-route';
import { SettingsScreen } from '@/features/settings/settings-screen';

export default function SettingsRoute(): ReactElement {
  const { section } = useLocalSearchParams<{ section?: string }>();
  const closeRoute = useCloseRoute();
  return (
    <SettingsScreen
      startsAtStorage={section === 'storage'}
      onBack={closeRoute}
      onOpenScripts={() => router.navigate('/scripts')}
      onOpenPro={() => router.navigate('/pro')}
    />
  );
}
