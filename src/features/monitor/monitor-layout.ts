import type { DialKind } from '@/domain/exposure/manual-values';
import type { CameraLayout } from '@/features/camera/layout/camera-layout';

export type CellName = DialKind | 'lens' | 'format' | 'level' | 'grid' | 'microphone' | 'storage';

interface MonitorLayout {
  /** Whether the cells use smaller type and shorter texts. */
  isCompact: boolean;
  /**
   * The cells of each row in order, with their widths in points on the narrowest screen that uses
   * the layout. Widths do not depend on the texts, so a changing value moves no other cell.
   */
  rows: Partial<Record<CellName, number>>[];
}

const MIN_WIDE_STRIP_WIDTH = 660;

const WIDE_LAYOUT: MonitorLayout = {
  isCompact: false,
  rows: [
    {
      lens: 56,
      format: 132,
      shutter: 68,
      iso: 50,
      whiteBalance: 62,
      focus: 54,
      level: 50,
      grid: 46,
      microphone: 64,
      storage: 70,
    },
  ],
};
const COMPACT_LAYOUT: MonitorLayout = {
  isCompact: true,
  rows: [
    {
      lens: 44,
      format: 64,
      shutter: 56,
      iso: 44,
      whiteBalance: 49,
      focus: 44,
      level: 44,
      grid: 44,
      microphone: 44,
      storage: 57,
    },
  ],
};
/** The columns of the two rows line up. */
const PORTRAIT_LAYOUT: MonitorLayout = {
  isCompact: false,
  rows: [
    { lens: 66, format: 160, microphone: 57, storage: 68 },
    { shutter: 66, iso: 48, whiteBalance: 60, focus: 52, level: 57, grid: 68 },
  ],
};

export function selectMonitorLayout({ isLandscape, regions }: CameraLayout): MonitorLayout {
  if (!isLandscape) return PORTRAIT_LAYOUT;
  return regions.monitor.width < MIN_WIDE_STRIP_WIDTH ? COMPACT_LAYOUT : WIDE_LAYOUT;
}
