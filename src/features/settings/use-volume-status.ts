import { useEffect, useState } from 'react';

import { useWorkflows } from '@/features/root/workflows-context';
import { useServices } from '@/services/services-context';
import type { StorageVolumeStatus } from '@capture-engine/contract';

interface VolumeReading {
  bookmark: string | null;
  status: StorageVolumeStatus;
}

/** A null `bookmark` selects internal storage. Returns null until the volume has been read. */
export function useVolumeStatus(bookmark: string | null): StorageVolumeStatus | null {
  const { storage, appState } = useServices();
  const { diagnosticsLog } = useWorkflows();
  const [reading, setReading] = useState<VolumeReading | null>(null);

  useEffect(() => {
    let isCurrent = true;
    function readStatus(): void {
      storage.getStorageVolumeStatus(bookmark).then(
        (status) => isCurrent && setReading({ bookmark, status }),
        (error: unknown) => diagnosticsLog.logError('getStorageVolumeStatus', error),
      );
    }
    readStatus();
    const subscriptions = [
      storage.addListener('onStorageVolumeChange', readStatus),
      appState.addForegroundListener(readStatus),
    ];
    return () => {
      isCurrent = false;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  }, [appState, bookmark, diagnosticsLog, storage]);

  return reading?.bookmark === bookmark ? reading.status : null;
}
