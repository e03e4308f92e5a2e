import { useEffect, useState } from 'react';

import { useCameraState } from '@/features/camera/use-camera-state';
import { useWorkflows } from '@/features/root/workflows-context';
import { useServices } from '@/services/services-context';
import type { FeatureListItem } from '@/ui/feature-list';

import { listProFeatures } from './list-pro-features';

export function useProFeatures(): FeatureListItem[] {
  const { speechRecognizer, system } = useServices();
  const { diagnosticsLog } = useWorkflows();
  const capabilities = useCameraState((state) => state.capabilities);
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
