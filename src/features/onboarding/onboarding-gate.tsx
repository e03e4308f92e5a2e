import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useWorkflows } from '@/features/root/workflows-context';
import { useSetting } from '@/store/settings';

import { CameraDeniedScreen } from './camera-denied-screen';
import { IntroductionScreen } from './introduction-screen';

interface OnboardingGateProps {
  children: ReactNode;
  /** Keeps earlier takes reachable while camera access is denied. */
  onOpenLibrary: () => void;
}

/** Renders `children` once the introduction is complete and camera access is granted. */
export function OnboardingGate({ children, onOpenLibrary }: OnboardingGateProps): ReactNode {
  const { permissions } = useWorkflows();
  const { isLoaded, camera } = useStore(permissions.state);
  const hasCompletedOnboarding = useSetting('hasCompletedOnboarding');

  if (!isLoaded) return null;
  // A backup restores the settings on a new phone, but not the permissions.
  if (!hasCompletedOnboarding || camera === 'undetermined') return <IntroductionScreen />;
  if (camera === 'denied') return <CameraDeniedScreen onOpenLibrary={onOpenLibrary} />;
  return children;
}
