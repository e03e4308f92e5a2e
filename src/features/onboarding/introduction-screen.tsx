import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import { type ReactElement, useState } from 'react';

import { useWorkflows } from '@/features/root/workflows-context';
import { updateSettings } from '@/store/settings';
import { Button } from '@/ui/button';
import { HeroLayout } from '@/ui/hero-layout';
import { Screen } from '@/ui/screen';

const PERMISSION_REASONS = [
  { icon: Camera, title: 'Camera', text: 'To record your takes' },
  { icon: Mic, title: 'Microphone', text: 'To record their sound' },
  { icon: Images, title: 'Photos', text: 'To save them. The app reads nothing there.' },
];

export function IntroductionScreen(): ReactElement {
  const { permissions, store } = useWorkflows();
  const [isRequesting, setIsRequesting] = useState(false);

  async function completeOnboarding(): Promise<void> {
    setIsRequesting(true);
    await permissions.requestAllPermissions();
    updateSettings(store, { hasCompletedOnboarding: true });
    setIsRequesting(false);
  }

  return (
    <Screen>
      <HeroLayout
        title={'Film wide once.\nGet the vertical too.'}
        text={'Everything happens on your phone.\nNo account, no uploads.'}
        features={PERMISSION_REASONS}
      >
        <Button
          label="Continue"
          isLoading={isRequesting}
          onPress={() => void completeOnboarding()}
        />
      </HeroLayout>
    </Screen>
  );
}
