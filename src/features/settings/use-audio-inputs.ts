import { useEffect, useState } from 'react';

import { useWorkflows } from '@/features/root/workflows-context';
import { useServices } from '@/services/services-context';
import type { AudioInput } from '@capture-engine/contract';

/** Returns the connected microphones, or null until they have been listed. */
export function useAudioInputs(): AudioInput[] | null {
  const { camera } = useServices();
  const { diagnosticsLog } = useWorkflows();
  const [inputs, setInputs] = useState<AudioInput[] | null>(null);

  useEffect(() => {
    camera
      .listAudioInputs()
      .then(setInputs, (error: unknown) => diagnosticsLog.logError('listAudioInputs', error));
    const subscription = camera.addListener('onAudioRouteChange', (route) =>
      setInputs(route.inputs),
    );
    return () => subscription.remove();
  }, [camera, diagnosticsLog]);

  return inputs;
}
