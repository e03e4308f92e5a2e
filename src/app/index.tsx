import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';

import type { DialKind } from '@/domain/exposure/manual-values';
import { CameraScreen } from '@/features/camera/camera-screen';
import { HardwareButtonCapture } from '@/features/camera/hardware-button-capture';
import { OnboardingGate } from '@/features/onboarding/onboarding-gate';
import { useIsCameraVisible } from '@/features/root/use-is-camera-visible';

function openDial(kind: DialKind): void {
  router.navigate({ pathname: '/dial', params: { kind } });
}

function openSettings(section?: string): void {
  router.navigate({ pathname: '/settings', params: { section } });
}

function openLibrary(): void {
  router.navigate('/library');
}

function openScripts(): void {
  router.navigate('/scripts');
}

function openTake(takeId: string): void {
  router.navigate({ pathname: '/takes/[takeId]', params: { takeId } });
}

export default function CameraRoute(): ReactElement {
  const isVisible = useIsCameraVisible();
  const isProSheetOpen = usePathname() === '/pro';
  return (
    <OnboardingGate onOpenLibrary={openLibrary}>
      <CameraScreen
        isVisible={isVisible}
        onOpenDial={openDial}
        onOpenSettings={openSettings}
        onOpenLibrary={openLibrary}
        onOpenScripts={openScripts}
        onOpenTake={openTake}
      />
      {isVisible && !isProSheetOpen && <HardwareButtonCapture />}
    </OnboardingGate>
  );
}
