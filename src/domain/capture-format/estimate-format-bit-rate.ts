import { planTimelapseIntervals } from '@/domain/modes/timelapse';

import type { CaptureFormat, LensFormat } from './capture-format';
import { estimateBitRate } from './estimate-bit-rate';

/** Returns the bits that `format` writes in one second of real time. A null interval is Auto. */
export function estimateFormatBitRate(
  format: CaptureFormat,
  timelapseIntervalMs: number | null = null,
): number {
  const { configuration, secondary } = format;
  const estimateFileBitRate = ({ videoFormat: { width, height } }: LensFormat): number =>
    estimateBitRate({ ...configuration, width, height });
  const bitRate = estimateFileBitRate(format);

  if (configuration.pipeline === 'dual' && secondary)
    return bitRate + estimateFileBitRate(secondary);
  if (configuration.pipeline !== 'timelapse') return bitRate;

  const intervals = planTimelapseIntervals(timelapseIntervalMs, null);
  const finalIntervalSec = Math.max(...intervals.map(({ intervalMs }) => intervalMs)) / 1000;
  return bitRate / configuration.fps / finalIntervalSec;
}
