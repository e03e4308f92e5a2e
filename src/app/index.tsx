import { router, usePathname } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { CameraScreen } from '@/features/camera/camera-screen';
import { OnboardingGate } from '@/features/onboarding/onboarding-gate';

/** Routes through which the screen under them stays visible. */
const TRANSPARENT_PATHNAMES = ['/pro', '/dial'];

function useIsCameraVisible(): boolean {
  const pathname = usePathname();
  const [wasVisible, setWasVisible] = useState(true);
  const isVisible = TRANSPARENT_PATHNAMES.includes(pathname) ? wasVisible : pathname === '/';
  if (isVisible !== wasVisible) setWasVisible(isVisible);
  return isVisible;
}

function openLibrary(): void {
  router.navigate('/library');
}

function openTake(takeId: string): void {
  router.navigate({ pathname: '/takes/[takeId]', params: { takeId } });
}

export default function CameraRoute(): ReactElement {
  const isVisible = useIsCameraVisible();
  return (
    <OnboardingGate onOpenLibrary={openLibrary}>
      <CameraScreen isVisible={isVisible} onOpenLibrary={openLibrary} onOpenTake={openTake} />
    </OnboardingGate>
  );
}
