import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCloseRoute } from '@/features/root/use-close-route';
import { SettingsScreen } from '@/features/settings/settings-screen';

export default function SettingsRoute(): ReactElement {
  const closeRoute = useCloseRoute();
  return (
    <SettingsScreen
      onBack={closeRoute}
      onOpenScripts={() => router.navigate('/scripts')}
      onOpenPro={() => router.navigate('/pro')}
    />
  );
}
