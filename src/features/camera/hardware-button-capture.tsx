import { useEffect } from 'react';

import { useWorkflows } from '@/features/root/workflows-context';

/** The camera and volume buttons shoot or zoom for as long as this is mounted. */
export function HardwareButtonCapture(): null {
  const { captureHardwareButtons } = useWorkflows();

  useEffect(() => {
    const subscription = captureHardwareButtons();
    return () => subscription.remove();
  }, [captureHardwareButtons]);

  return null;
}
