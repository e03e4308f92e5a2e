import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useWorkflows } from '@/features/root/workflows-context';
import { isStorageNearlyFull } from '@/workflows/storage/storage-monitor';

import { StatusPill } from './status-pill';

export function StorageHint(): ReactElement | null {
  const isNearlyFull = useStore(useWorkflows().storageMonitor.state, isStorageNearlyFull);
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
