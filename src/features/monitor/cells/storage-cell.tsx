import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { describeRemainingTime, formatRemainingTime } from '@/domain/text/format-remaining-time';
import { formatSize } from '@/domain/text/format-size';
import { useCameraMode } from '@/features/camera/use-camera-mode';
import { useWorkflows } from '@/features/root/workflows-context';
import { isStorageNearlyFull } from '@/workflows/storage/storage-monitor';

import { MISSING_VALUE, MonitorCell } from './monitor-cell';
import { useRemainingSec } from '../use-remaining-sec';

const LOW_REMAINING_SEC = 300;

interface StorageReading {
  text: string;
  description: string;
  isLow: boolean;
}

function useStorageReading(): StorageReading {
  const { state } = useWorkflows().storageMonitor;
  const isPhotoMode = useCameraMode() === 'photo';
  const remainingSec = useRemainingSec();
  const isConnected = useStore(state, (storage) => storage.isConnected);
  const isNearlyFull = useStore(state, isStorageNearlyFull);
  const freeSize = useStore(state, ({ freeBytes }) =>
    isPhotoMode && freeBytes !== null ? formatSize(freeBytes) : null,
  );

  if (!isConnected)
    return { text: 'No USB', description: 'The drive isn’t connected', isLow: true };
  if (freeSize) return { text: freeSize, description: `${freeSize} free`, isLow: isNearlyFull };
  if (remainingSec === null) return { text: MISSING_VALUE, description: 'Unknown', isLow: false };
  return {
    text: formatRemainingTime(remainingSec),
    description: describeRemainingTime(remainingSec),
    isLow: remainingSec < LOW_REMAINING_SEC,
  };
}

/** The recording time left on the selected destination; in Photo, its free space. */
export function StorageCell({ onPress }: { onPress?: () => void }): ReactElement {
  const { text, description, isLow } = useStorageReading();

  return (
    <MonitorCell
      label="Left"
      value={text}
      valueColor={isLow ? 'warning' : 'text'}
      accessibilityLabel="Storage"
      accessibilityValueText={description}
      accessibilityHint="Opens Settings"
      onPress={onPress}
    />
  );
}
