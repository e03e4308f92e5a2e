import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SettingsScreen } from '@/features/settings/settings-screen';

export default function SettingsRoute(): ReactElement {
  return (
    <SettingsScreen
      onBack={() => router.back()}
      onOpenScripts={() => router.navigate('/scripts')}
      onOpenPro={() => router.navigate('/pro')}
    />
  );
}
