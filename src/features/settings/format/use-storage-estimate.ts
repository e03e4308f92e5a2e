import type { CaptureFormat } from '@/domain/capture-format/capture-format';
import { estimateFormatBitRate } from '@/domain/capture-format/estimate-format-bit-rate';
import { computeRemainingSec } from '@/domain/take/recording-limits';
import { describeRemainingTime } from '@/domain/text/format-remaining-time';
import { formatSize } from '@/domain/text/format-size';
import { useTimelapseSchedule } from '@/features/modes/use-timelapse-schedule';
import { useSettings } from '@/store/settings';
import { getDestinationBookmark } from '@/workflows/storage/storage-monitor';

import { useVolumeStatus } from '../use-volume-status';

/** Returns a text such as `About 190 MB a minute. 214 minutes left.` */
export function useStorageEstimate(format: CaptureFormat): string {
  const settings = useSettings();
  const volume = useVolumeStatus(getDestinationBookmark({ ...settings, mode: format.mode }));
  const bitRate = estimateFormatBitRate(format, useTimelapseSchedule().chosenIntervalMs);
  const sizeText = `About ${formatSize((bitRate / 8) * 60)} a minute.`;

  if (!volume) return sizeText;
  if (!volume.isConnected) return `${sizeText} The drive isn’t connected.`;
  return `${sizeText} ${describeRemainingTime(computeRemainingSec(volume.freeBytes, bitRate))}.`;
}
