import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useWorkflows } from '@/features/root/workflows-context';
import { useServices } from '@/services/services-context';
import type { FeatureListItem } from '@/ui/feature-list';

import { listProFeatures } from './list-pro-features';

export function useProFeatures(): FeatureListItem[] {
  const { speechRecognizer, system } = useServices();
  const { cameraSession, diagnosticsLog } = useWorkflows();
  const capabilities = useStore(cameraSession.state, (state) => state.capabilities);
  const [isVoiceAvailable, setIsVoiceAvailable] = useState(false);

  useEffect(() => {
    const [locale = 'en-US'] = system.getLocales();
    speechRecognizer.getAvailability(locale).then(
      ({ isOnDeviceAvailable }) => setIsVoiceAvailable(isOnDeviceAvailable),
      (error: unknown) => diagnosticsLog.logError('getAvailability', error),
    );
  }, [diagnosticsLog, speechRecognizer, system]);

  return listProFeatures(capabilities, isVoiceAvailable);
}
