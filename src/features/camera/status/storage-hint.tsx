import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useWorkflows } from '@/features/root/workflows-context';
import { useSetting } from '@/store/settings';
import { StatusPill } from '@/ui/status-pill';
import { isStorageNearlyFull } from '@/workflows/storage/storage-monitor';

export function StorageHint(): ReactElement | null {
  const { storageMonitor } = useWorkflows();
  const isConnected = useStore(storageMonitor.state, (state) => state.isConnected);
  const isNearlyFull = useStore(storageMonitor.state, isStorageNearlyFull);
  const driveName = useSetting('driveName') ?? 'the drive';

  if (!isConnected) {
    return (
      <StatusPill
        icon={HardDrive}
        markColor="warning"
        message="No drive"
        detail={`Connect ${driveName}`}
      />
    );
  }
  if (!isNearlyFull) return null;
  return (
    <StatusPill
      icon={HardDrive}
      markColor="warning"
      message="Storage nearly full"
      detail="Free up space to record"
    />
  );
}
